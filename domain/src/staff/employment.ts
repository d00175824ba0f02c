import { type DateRange, type EffectiveDated, isDateInRange, type LocalDate } from '../time';

export interface Employment {
  joinDate: LocalDate;
  endDate: LocalDate | null;
  /** The days between a deactivation and a later reactivation. */
  gaps: readonly DateRange[];
}

export interface OutletAssignment extends EffectiveDated {
  outletId: string;
}

export function isEmployedOnDate(employment: Employment, date: LocalDate): boolean {
  const hasJoined = employment.joinDate <= date;
  const hasLeft = employment.endDate !== null && employment.endDate < date;

  return hasJoined && !hasLeft && !employment.gaps.some((gap) => isDateInRange(date, gap));
}

/** A change applies from today, or from the join date of someone who has not started yet. */
export function getDefaultEffectiveFrom(joinDate: LocalDate, today: LocalDate): LocalDate {
  return today < joinDate ? joinDate : today;
}
