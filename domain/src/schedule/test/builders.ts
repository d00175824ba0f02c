export const TIME_ZONE = 'Asia/Kolkata';

/** Parses `YYYY-MM-DD HH:mm` or `YYYY-MM-DD HH:mm:ss` in Indian Standard Time. */
export function parseIstMs(dateTime) {
  return Date.parse(`${dateTime.replace(' ', 'T')}+05:30`);
}

export function buildSchedule(overrides = {}) {
  return {
    shiftStart: '09:00',
    shiftEnd: '18:00',
    graceMin: 15,
    breakMin: 0,
    weeklyOff: [],
    ...overrides,
  };
}

export function buildCalendar(scheduleOverrides = {}) {
  return {
    timeZone: TIME_ZONE,
    schedules: [{ effectiveFrom: '2026-01-01', schedule: buildSchedule(scheduleOverrides) }],
  };
}
