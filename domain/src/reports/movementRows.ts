import { sumBy } from '../collections';
import type { DayTrail } from '../locations';
import { countMinutesBetween, type LocalDate } from '../time';
import type { RowCells } from './attendanceRows';

/** Returns null for a person with no trail on any of `dates`. */
export function buildMovementCells(
  trails: readonly DayTrail[],
  dates: readonly LocalDate[],
): RowCells | null {
  if (trails.length === 0) {
    return null;
  }

  const stops = trails
    .flatMap(({ points }) => points)
    .filter((point) => point.lastAtMs > point.firstAtMs);
  const gaps = trails.flatMap((trail) => trail.gaps);

  return {
    days: dates.map((date) => trails.find((trail) => trail.date === date)?.distanceM ?? null),
    trackedDayCount: trails.length,
    stopCount: stops.length,
    gapMin: sumBy(gaps, ({ startMs, endMs }) => countMinutesBetween(startMs, endMs)),
    distanceM: sumBy(trails, ({ distanceM }) => distanceM),
  };
}
