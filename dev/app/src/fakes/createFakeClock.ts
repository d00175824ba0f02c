import type { Clock } from '@dinbahi/domain/time';

const INITIAL_TIME = '2026-06-10T09:00:00+05:30';

export interface FakeClock extends Clock {
  setTime(time: string | number | Date): void;
}

/** Advances only through `setTime`. */
export function createFakeClock(): FakeClock {
  let nowMs = Date.parse(INITIAL_TIME);

  return {
    now: () => new Date(nowMs),
    setTime(time) {
      nowMs = new Date(time).getTime();
    },
  };
}
