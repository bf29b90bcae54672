import { type Clock, SECOND_MS } from '@yonkoma/domain/common/instants';

/** The browser's time, shifted to match the dev console's clock whenever the console answers. */
export function createConsoleClock(consoleUrl: string | undefined) {
  let offsetMs = 0;

  async function synchronize(): Promise<void> {
    if (!consoleUrl || !navigator.onLine) return;
    try {
      const response = await fetch(`${consoleUrl}/clock`, {
        signal: AbortSignal.timeout(5 * SECOND_MS),
      });
      const { now } = (await response.json()) as { now: string };
      offsetMs = Date.parse(now) - Date.now();
    } catch {
      // The demo runs with the server stopped.
    }
  }

  setInterval(() => void synchronize(), 2 * SECOND_MS);
  const clock: Clock = { now: () => new Date(Date.now() + offsetMs).toISOString() };
  return { clock, synchronize };
}
