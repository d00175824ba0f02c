import { getHalfShiftMin, type Workday } from '../schedule';
import { countMinutesBetween } from '../time';
import type {
  AttendanceDay,
  CorrectedClass,
  DayClass,
  DayCorrection,
  DayFlag,
  DayLeave,
  WorkdayPhase,
} from './attendanceDay';
import type { PunchSummary } from './summarisePunches';
import type { PunchFlag } from './validatePunch';

const OVERTIME_THRESHOLD_MIN = 15;

interface AttendanceDayInput {
  workday: Workday;
  summary: PunchSummary;
  punchFlags: readonly PunchFlag[];
  isHoliday: boolean;
  leave: DayLeave | null;
  correction: DayCorrection | null;
  nowMs: number;
}

/** Classifies one workday. A correction takes precedence over the punches and clears their flags. */
export function classifyAttendanceDay(input: AttendanceDayInput): AttendanceDay {
  const { correction } = input;
  if (!correction) {
    return classifyPunches(input);
  }
  if ('class' in correction) {
    return applyCorrectedClass(classifyPunches(input), correction.class, input.workday);
  }

  const { inMs, outMs, breakMin } = correction;
  const summary: PunchSummary = {
    firstInMs: inMs,
    lastOutMs: outMs,
    openInMs: null,
    workedMin: countMinutesBetween(inMs, outMs) - breakMin,
    gapMin: breakMin,
  };

  return { ...classifyPunches({ ...input, summary }), isCorrected: true, flags: [] };
}

function classifyPunches(input: AttendanceDayInput): AttendanceDay {
  const { workday, summary } = input;
  const phase = getWorkdayPhase(workday, input.nowMs);
  const isDayOff = workday.isWeeklyOff || input.isHoliday;
  const leave = isDayOff ? null : input.leave;

  const shiftMin = workday.shiftMin - Math.min(summary.gapMin, workday.schedule.breakMin);
  const isCheckOutMissing = summary.openInMs !== null && phase === 'ended';
  const workedMin = isCheckOutMissing
    ? Math.max(summary.workedMin, getHalfShiftMin(shiftMin))
    : summary.workedMin;

  const flags: DayFlag[] = [...input.punchFlags];
  if (isCheckOutMissing) {
    flags.push('missing_check_out');
  }
  if (workedMin > 0 && leave && !leave.halfDay) {
    flags.push('worked_on_leave');
  }

  return {
    date: workday.date,
    phase,
    class:
      workedMin > 0
        ? classifyWorkedTime(workedMin, shiftMin, workday.schedule.graceMin)
        : classifyUnworkedDay(input, phase, isDayOff),
    firstInMs: summary.firstInMs,
    lastOutMs: summary.lastOutMs,
    openInMs: isCheckOutMissing ? null : summary.openInMs,
    workedMin,
    shiftMin,
    overtimeMin: workedMin - shiftMin >= OVERTIME_THRESHOLD_MIN ? workedMin - shiftMin : 0,
    lateMin: summary.firstInMs === null ? 0 : getLateMin(workday, summary.firstInMs),
    isDayOff,
    leave,
    isCorrected: false,
    flags,
  };
}

function classifyWorkedTime(workedMin: number, shiftMin: number, graceMin: number): DayClass {
  if (workedMin >= shiftMin - graceMin) {
    return 'full';
  }

  return workedMin >= getHalfShiftMin(shiftMin) ? 'half' : 'part';
}

function classifyUnworkedDay(
  { workday, summary, leave, nowMs }: AttendanceDayInput,
  phase: WorkdayPhase,
  isDayOff: boolean,
): DayClass | null {
  if (phase === 'future') {
    return null;
  }
  if (isDayOff) {
    return 'off';
  }
  if (leave) {
    return 'leave';
  }

  const hasGracePassed = phase === 'ended' || getLateMin(workday, nowMs) > 0;

  return hasGracePassed && summary.openInMs === null ? 'absent' : null;
}

function applyCorrectedClass(
  day: AttendanceDay,
  correctedClass: CorrectedClass,
  { shiftMin }: Workday,
): AttendanceDay {
  const correctedDay: AttendanceDay = {
    ...day,
    class: correctedClass,
    shiftMin,
    overtimeMin: 0,
    isCorrected: true,
    flags: [],
  };

  switch (correctedClass) {
    case 'full':
      return { ...correctedDay, workedMin: shiftMin };
    case 'half':
      return { ...correctedDay, workedMin: getHalfShiftMin(shiftMin) };
    case 'absent':
    case 'off':
      return {
        ...correctedDay,
        firstInMs: null,
        lastOutMs: null,
        openInMs: null,
        workedMin: 0,
        lateMin: 0,
        isDayOff: correctedClass === 'off',
        leave: null,
      };
  }
}

function getWorkdayPhase(workday: Workday, nowMs: number): WorkdayPhase {
  if (nowMs < workday.startMs) {
    return 'future';
  }

  return nowMs < workday.endMs ? 'running' : 'ended';
}

function getLateMin(workday: Workday, arrivalMs: number): number {
  const delayMin = countMinutesBetween(workday.shiftStartMs, arrivalMs);

  return delayMin > workday.schedule.graceMin ? delayMin : 0;
}
