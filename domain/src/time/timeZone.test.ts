import { expect, it } from 'vitest';

import { formatTimeOfDay, toInstantMs, toLocalDate } from './timeZone';

const INSTANT_MS = Date.parse('2026-06-09T23:30:00Z');

it("returns an instant's date in the given time zone", () => {
  expect(toLocalDate(INSTANT_MS, 'Asia/Kolkata')).toBe('2026-06-10');
});

it("formats an instant's time in the given time zone", () => {
  expect(formatTimeOfDay(INSTANT_MS, 'Asia/Kolkata')).toBe('05:00');
});

it('converts a minute past 1440 to an instant on the next date', () => {
  expect(toInstantMs('2026-06-09', 29 * 60, 'Asia/Kolkata')).toBe(INSTANT_MS);
});

it('converts a wall-clock time after a daylight-saving change', () => {
  expect(toInstantMs('2026-03-29', 9 * 60, 'Europe/London')).toBe(Date.parse('2026-03-29T08:00Z'));
});

it.each(['1970', '2100'])('keeps the offset of India in %s', (year) => {
  expect(formatTimeOfDay(Date.parse(`${year}-07-01T00:00Z`), 'Asia/Kolkata')).toBe('05:30');
});
