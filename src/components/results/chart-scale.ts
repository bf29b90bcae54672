const INTERVAL_COUNT = 3;

/** Returns 0 and three round, whole values at equal steps, the last of which is at least `maximum`. */
export function getAxisTicks(maximum: number): number[] {
  const minimumStep = Math.max(maximum / INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10]
    .map((factor) => Math.round(factor * magnitude))
    .find((candidate) => candidate >= minimumStep);
  return Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => index * (step ?? minimumStep));
}
