import type { Clock, Instant } from '@yonkoma/domain/common/instants';

export interface AdjustableClock extends Clock {
  /** Jumps to `instant` and keeps ticking from there. */
  setTime(instant: Instant): void;
}

const SystemDate = Date;

/** The clock also replaces `Date` in this process, because graphile-worker reads `Date`. */
export function installAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  const getTime = () => SystemDate.now() + offsetMs;
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, parameters, newTarget) =>
      Reflect.construct(
        target,
        parameters.length > 0 ? parameters : [getTime()],
        newTarget,
      ) as Date,
    get: (target, property): unknown =>
      property === 'now' ? getTime : Reflect.get(target, property),
  });
  return {
    now: () => new Date().toISOString(),
    setTime(instant) {
      offsetMs = Date.parse(instant) - SystemDate.now();
    },
  };
}
