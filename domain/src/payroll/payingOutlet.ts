import type { OutletAssignment } from '../staff';
import { addDays, type DateRange, getEffectiveEntry, isDateInRange, type Month } from '../time';

/** An outlet that has not been deleted. Its final months are consecutive. */
export interface PayrollOutlet {
  id: string;
  name: string;
  firstFinalMonth: Month | null;
  latestFinalMonth: Month | null;
}

/**
 * Lists the outlets that may pay a person for `period`, in order of preference: those they were
 * assigned to in it or on the day before, latest first. So a transfer into a final run leaves the
 * draft at the old outlet. If all of those are deleted, it is the one they moved to next.
 */
export function listPayingOutlets(
  assignments: readonly OutletAssignment[],
  period: DateRange,
  outletsById: ReadonlyMap<string, PayrollOutlet>,
): PayrollOutlet[] {
  const listOutlets = (entries: readonly OutletAssignment[]): PayrollOutlet[] =>
    entries.flatMap(({ outletId }) => outletsById.get(outletId) ?? []);

  const outletsInPeriod = listOutlets([
    getEffectiveEntry(assignments, addDays(period.from, -1)),
    ...assignments.filter(({ effectiveFrom }) => isDateInRange(effectiveFrom, period)),
  ]);

  return outletsInPeriod.length > 0
    ? outletsInPeriod.reverse()
    : listOutlets(assignments.filter(({ effectiveFrom }) => effectiveFrom > period.to)).slice(0, 1);
}

/** Returns whether the outlet can still finalise `month`, now or after the months before it. */
export function isMonthOpen(
  outlet: Pick<PayrollOutlet, 'latestFinalMonth'>,
  month: Month,
): boolean {
  return outlet.latestFinalMonth === null || outlet.latestFinalMonth < month;
}

function isMonthFinal(outlet: PayrollOutlet, month: Month): boolean {
  const hasStarted = outlet.firstFinalMonth !== null && outlet.firstFinalMonth <= month;

  return hasStarted && !isMonthOpen(outlet, month);
}

/**
 * Returns the outlet whose draft lists a person who has no payslip for `month`, or null if the
 * month became final without them, so that the next month owes them its pay.
 */
export function findDraftOutlet(
  payingOutlets: readonly PayrollOutlet[],
  month: Month,
): PayrollOutlet | null {
  const openOutlet = payingOutlets.find((outlet) => isMonthOpen(outlet, month));
  if (openOutlet) {
    return openOutlet;
  }

  // A month before an outlet's first final run stays readable as a draft.
  const isFinal = payingOutlets.some((outlet) => isMonthFinal(outlet, month));

  return isFinal ? null : (payingOutlets[0] ?? null);
}
