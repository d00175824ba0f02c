import {
  assignPunchKinds,
  classifyAttendanceDay,
  summarisePunches,
  type AttendanceDay,
  type PunchKind,
  type ScanContext,
  type TimedPunch,
} from '@dinbahi/domain/attendance';
import { getWorkday, getWorkdayDate, type Workday } from '@dinbahi/domain/schedule';
import { countMinutesBetween } from '@dinbahi/domain/time';

import type { PunchItem } from '../redux/queue/queueItem';

interface NamedPunch extends TimedPunch {
  checkpointName: string | null;
  isPending: boolean;
}

export interface DayPunch extends NamedPunch {
  kind: PunchKind;
}

/** A workday as the phone knows it, with or without a connection. */
export interface ScanDay {
  workday: Workday;
  /** Oldest first, without rejected punches. */
  punches: DayPunch[];
  attendance: AttendanceDay;
  /** Includes the time since a check-in that has no check-out yet. */
  workedMin: number;
}

/** A pending punch counts unless it failed offline validation. */
function isCounted({ status, payload }: PunchItem): boolean {
  return status === 'received' || (status === 'pending' && payload.offlineRejection === null);
}

function mergePunches(context: ScanContext, items: readonly PunchItem[]): NamedPunch[] {
  const fetchedIds = new Set(context.punches.map((punch) => punch.id));
  const checkpointNames = new Map(context.checkpoints.map(({ id, name }) => [id, name]));

  const fetchedPunches = context.punches
    .filter((punch) => punch.status === 'valid')
    .map(({ id, at, checkpointName }) => ({
      id,
      atMs: Date.parse(at),
      checkpointName,
      isPending: false,
    }));
  const queuedPunches = items
    .filter((item) => isCounted(item) && !fetchedIds.has(item.id))
    .map(({ id, atMs, status, payload }) => ({
      id,
      atMs,
      checkpointName: checkpointNames.get(payload.checkpointId) ?? null,
      isPending: status === 'pending',
    }));

  return [...fetchedPunches, ...queuedPunches];
}

/** Builds the workday that contains `nowMs`. `context` and `items` belong to one staff record. */
export function buildScanDay(
  context: ScanContext,
  items: readonly PunchItem[],
  nowMs: number,
): ScanDay {
  const workday = getWorkday(context.calendar, getWorkdayDate(context.calendar, nowMs));
  const fetchedDay = context.today?.date === workday.date ? context.today : null;

  const punches = assignPunchKinds(
    mergePunches(context, items).filter(
      ({ atMs }) => workday.startMs <= atMs && atMs < workday.endMs,
    ),
  );
  const attendance = classifyAttendanceDay({
    workday,
    summary: summarisePunches(punches),
    punchFlags: [],
    isHoliday: fetchedDay?.isDayOff ?? false,
    leave: fetchedDay?.leave ?? null,
    correction: null,
    nowMs,
  });

  const openMin = Math.max(0, countMinutesBetween(attendance.openInMs ?? nowMs, nowMs));
  const workedMin = fetchedDay?.correction ? fetchedDay.workedMin : attendance.workedMin + openMin;

  return { workday, punches, attendance, workedMin };
}
