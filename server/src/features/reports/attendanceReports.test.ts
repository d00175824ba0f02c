import { beforeEach, describe, expect, it } from 'vitest';

import { createWorkplace, startTestServer } from '../../../test';
import {
  createReportFixture,
  getReport,
  listNames,
  OCTOBER_FIRST,
  scanDays,
  SEPTEMBER,
} from './test/createReportFixture';

const server = await startTestServer();
const { owner } = await createReportFixture(server);

beforeEach(() => server.clock.setTime(OCTOBER_FIRST));

/** Returns the cells that are neither null nor 0, keyed by day of the month. */
function pickFilledDays(cells) {
  return Object.fromEntries(cells.flatMap((cell, index) => (cell ? [[index + 1, cell]] : [])));
}

describe('daily attendance', () => {
  it('lists times, class and minutes in name order', async () => {
    const { rows } = await getReport(owner, 'daily-attendance', { date: '2026-09-28' });

    expect(rows).toMatchObject([
      {
        name: 'Meena Joshi',
        status: 'full',
        inTime: '09:16',
        outTime: '18:30',
        workedMin: 554,
        lateMin: 16,
        overtimeMin: 0,
      },
      { name: 'Ravi Kumar', status: 'full', inTime: '09:00', outTime: '18:00', workedMin: 540 },
    ]);
  });

  it('counts the people present and absent', async () => {
    const { totals } = await getReport(owner, 'daily-attendance', { date: '2026-09-30' });

    expect(totals).toMatchObject({ presentCount: 1, absentCount: 1, lateCount: 0, leaveCount: 0 });
  });

  it('leaves out someone who has not joined yet', async () => {
    const report = await getReport(owner, 'daily-attendance', { date: '2026-09-26' });

    expect(listNames(report)).toEqual(['Ravi Kumar']);
  });

  it('notes a missing check-out', async () => {
    const { rows } = await getReport(owner, 'daily-attendance', { date: '2026-09-10' });

    expect(rows).toMatchObject([{ status: 'half', outTime: null, note: 'missing_check_out' }]);
  });

  it('shows a correction in place of the scans', async () => {
    const fixture = await createReportFixture(server);
    await fixture.correctDay('2026-09-07', 'full');

    const { rows } = await getReport(fixture.owner, 'daily-attendance', { date: '2026-09-07' });

    expect(rows).toMatchObject([{ status: 'full', workedMin: 540, note: 'corrected' }]);
  });

  it('shows someone who is back from a break as checked in, with no out time', async () => {
    const workplace = await createWorkplace(server);
    await scanDays(server, workplace, { '2026-09-22': ['09:00', '13:00', '14:00'] });

    const { rows } = await getReport(workplace.owner, 'daily-attendance', { date: '2026-09-22' });

    expect(rows).toMatchObject([{ status: 'checked_in', outTime: null, presentCount: 1 }]);
  });

  it('puts a night shift on the date of its start', async () => {
    const schedule = { shiftStart: '22:00', shiftEnd: '06:00' };
    const workplace = await createWorkplace(server, { schedule });
    await scanDays(server, workplace, { '2026-09-22': ['22:00'], '2026-09-23': ['06:00'] });

    const { rows } = await getReport(workplace.owner, 'daily-attendance', { date: '2026-09-22' });

    expect(rows).toMatchObject([{ inTime: '22:00', outTime: '06:00', workedMin: 480 }]);
  });
});

describe('muster roll', () => {
  it('marks each day with its class', async () => {
    const { rows } = await getReport(owner, 'muster-roll', {
      from: '2026-09-03',
      to: '2026-09-09',
    });

    expect(rows[0].days).toEqual(['full', 'half', 'full', 'off', 'absent', 'part', 'leave']);
  });

  it('leaves the days before joining blank', async () => {
    const { rows } = await getReport(owner, 'muster-roll', SEPTEMBER);

    expect(pickFilledDays(rows[0].days)).toEqual({ 28: 'full', 29: 'full', 30: 'absent' });
  });

  it('leaves future days blank', async () => {
    const { rows } = await getReport(owner, 'muster-roll', { month: '2026-10' });

    expect(pickFilledDays(rows[1].days)).toEqual({ 1: 'absent' });
  });

  it('totals the month', async () => {
    const { totals } = await getReport(owner, 'muster-roll', SEPTEMBER);

    expect(totals).toEqual({
      presentCount: 26,
      fullCount: 23,
      halfCount: 2,
      partCount: 1,
      absentCount: 2,
      leaveCount: 1,
      offCount: 4,
      workedMin: 13_239,
      overtimeMin: 115,
    });
  });

  it('counts the people present on each day', async () => {
    const report = await getReport(owner, 'muster-roll', { from: '2026-09-26', to: '2026-09-30' });

    expect(report.dayTotals).toEqual([1, 0, 2, 2, 1]);
  });
});

describe('late arrivals', () => {
  it('ranks people by their minutes late', async () => {
    const { rows, totals } = await getReport(owner, 'late-arrivals', SEPTEMBER);

    expect(rows).toMatchObject([
      { name: 'Ravi Kumar', lateCount: 2, lateMin: 64 },
      { name: 'Meena Joshi', lateCount: 1, lateMin: 16 },
    ]);
    expect(totals).toEqual({ lateCount: 3, lateMin: 80 });
  });

  it('gives the minutes of each arrival after the grace period', async () => {
    const { dayTotals } = await getReport(owner, 'late-arrivals', SEPTEMBER);

    expect(pickFilledDays(dayTotals)).toEqual({ 2: 24, 8: 40, 28: 16 });
  });

  it('leaves out someone who was never late', async () => {
    const report = await getReport(owner, 'late-arrivals', {
      from: '2026-09-09',
      to: '2026-09-30',
    });

    expect(listNames(report)).toEqual(['Meena Joshi']);
  });
});

describe('overtime', () => {
  it('ranks people by their minutes of overtime', async () => {
    const { rows, totals } = await getReport(owner, 'overtime', SEPTEMBER);

    expect(rows).toMatchObject([
      { name: 'Meena Joshi', overtimeDayCount: 1, overtimeMin: 70 },
      { name: 'Ravi Kumar', overtimeDayCount: 1, overtimeMin: 45 },
    ]);
    expect(totals).toEqual({ overtimeDayCount: 2, overtimeMin: 115 });
  });

  it('gives the minutes of each day with 15 or more', async () => {
    const { dayTotals } = await getReport(owner, 'overtime', SEPTEMBER);

    expect(pickFilledDays(dayTotals)).toEqual({ 3: 45, 29: 70 });
  });
});
