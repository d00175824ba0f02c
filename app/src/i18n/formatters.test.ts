import {
  createI18n,
  formatAge,
  formatDateRange,
  formatDateTime,
  formatDateWithWeekday,
  formatDistance,
  formatDuration,
  formatRelativeDate,
} from '.';

const { t } = createI18n('en');

it('formats a Hindi date with Latin digits', () => {
  expect(formatDateWithWeekday(createI18n('hi').t, '2026-09-22')).toBe('मंगलवार, 22 सितंबर');
});

it('formats an instant in the given time zone', () => {
  expect(formatDateTime(t, '2026-06-09T23:30:00Z', 'Asia/Kolkata')).toBe('10 June, 05:00');
});

it.each([
  ['2026-07-03', '2026-07-03', '3 July'],
  ['2026-07-03', '2026-07-04', '3–4 July'],
  ['2026-09-07', '2026-10-06', '7 September – 6 October'],
  ['2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan 2027'],
])('formats the range %s to %s as %s', (from, to, expected) => {
  expect(formatDateRange(t, { from, to })).toBe(expected);
});

it.each([
  ['2027-01-03', 'Today'],
  ['2027-01-02', 'Yesterday'],
  ['2027-01-01', '1 January'],
  ['2026-12-31', '31 Dec 2026'],
])('formats %s relative to 2027-01-03 as %s', (date, expected) => {
  expect(formatRelativeDate(t, date, '2027-01-03')).toBe(expected);
});

it.each([
  [0, '0 min'],
  [540, '9 h'],
  [285, '4 h 45 min'],
])('formats %d minutes as %s', (durationMin, expected) => {
  expect(formatDuration(t, durationMin)).toBe(expected);
});

it.each([
  ['2026-09-22T12:03:00Z', 'Just now'],
  ['2026-09-22T11:54:30Z', '5 min ago'],
  ['2026-09-22T11:00:00Z', '1 h ago'],
  ['2026-09-21T12:00:00Z', '1 day ago'],
])('formats the age of %s at 12:00 on 22 September as %s', (instant, expected) => {
  expect(formatAge(t, instant, Date.parse('2026-09-22T12:00:00Z'))).toBe(expected);
});

it.each([
  [850.4, '850 m'],
  [999.6, '1 km'],
  [2440, '2.4 km'],
])('formats %d metres as %s', (distanceM, expected) => {
  expect(formatDistance(t, distanceM)).toBe(expected);
});

it.each([
  [60, '1 घंटा'],
  [285, '4 घंटे 45 मिनट'],
])('formats %i minutes in Hindi as %s', (durationMin, expected) => {
  expect(formatDuration(createI18n('hi').t, durationMin)).toBe(expected);
});
