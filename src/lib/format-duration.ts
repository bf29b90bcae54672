const padNumber = (value: number) => String(value).padStart(2, '0');

/** 84 seconds is "1:24", and 3,684 "1:01:24". */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.max(0, Math.round(durationSeconds));
  const hours = Math.floor(totalSeconds / 3_600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
