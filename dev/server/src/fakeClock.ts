import type { Clock } from '@dinbahi/domain/time';

/** Tuesday, in a 30-day month. Test servers start at this instant. */
export const DEFAULT_TEST_TIME = '2026-09-22T09:00:00+05:30';

export interface FakeClock extends Clock {
  /** Freezes the clock at an ISO instant, a Date or epoch milliseconds. */
  setTime(time: string | number | Date): void;
  advanceMinutes(minutes: number): void;
  followSystemTime(): void;
}

export function createFakeClock(): FakeClock {
  let frozenTimeMs: number | undefined = Date.parse(DEFAULT_TEST_TIME);

  return {
    now: () => new Date(frozenTimeMs ?? Date.now()),
    setTime(time) {
      frozenTimeMs = new Date(time).getTime();
    },
    advanceMinutes(minutes) {
      frozenTimeMs = (frozenTimeMs ?? Date.now()) + minutes * 60_000;
    },
    followSystemTime() {
      frozenTimeMs = undefined;
    },
  };
}
