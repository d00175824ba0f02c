import type { Membership } from '@dinbahi/domain/auth';
import type { TimeSpan } from '@dinbahi/domain/schedule';

import { buildScanDay } from '../../services/buildScanDay';
import { selectAccount } from '../authSlice';
import { selectPunchItems } from '../queue/queueSelectors';
import type { RootState } from '../rootReducer';
import { selectScanContext } from '../scanContextSlice';

/** From a check-in that has no check-out yet to the time at which tracking ends without one. */
export interface FieldSpan extends TimeSpan {
  staffId: string;
}

/** Covers every business of the user, not only the selected one. */
export function selectFieldMemberships(state: RootState): Membership[] {
  return selectAccount(state)?.memberships.filter(({ isField }) => isField) ?? [];
}

function selectOpenSpan(state: RootState, staffId: string, nowMs: number): FieldSpan | null {
  const context = selectScanContext(state, staffId);
  if (!context) {
    return null;
  }

  const items = selectPunchItems(state).filter((item) => item.staffId === staffId);
  const { attendance, workday } = buildScanDay(context, items, nowMs);
  const { today } = context;
  const isClosedByCorrection =
    today?.date === workday.date && today.correction && !today.isCheckedIn;
  const correctedEndMs = today?.lastOut ? Date.parse(today.lastOut) : workday.startMs;
  const endMs = isClosedByCorrection ? Math.min(correctedEndMs, workday.endMs) : workday.endMs;

  return attendance.openInMs !== null && nowMs < endMs
    ? { staffId, startMs: attendance.openInMs, endMs }
    : null;
}

/** Selects the field staff records that are checked in at `nowMs`, counting unsent scans. */
export function selectFieldSpans(state: RootState, nowMs: number): FieldSpan[] {
  return selectFieldMemberships(state).flatMap(
    ({ staffId }) => selectOpenSpan(state, staffId, nowMs) ?? [],
  );
}

export function selectIsOnFieldDuty(state: RootState, nowMs: number): boolean {
  return selectFieldSpans(state, nowMs).length > 0;
}
