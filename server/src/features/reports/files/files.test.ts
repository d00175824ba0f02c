import { REPORT_KINDS } from '@dinbahi/domain/reports';
import { beforeEach, describe, expect, it } from 'vitest';

import { createWorkplace, startTestServer } from '../../../../test';
import { readPdfPages } from '../../../../test/readPdf';
import {
  createLargeBusiness,
  createReportFixture,
  OCTOBER_FIRST,
  requestReport,
  SEPTEMBER,
} from '../test/createReportFixture';

const server = await startTestServer();
const { owner, postAdjustment } = await createReportFixture(server);
await postAdjustment('2026-09', { label: 'Breakage', amountPaise: -500_50 }).expect(201);

beforeEach(() => server.clock.setTime(OCTOBER_FIRST));

async function getCsvLines(user, kind, query) {
  const { text } = await requestReport(user, kind, { ...query, format: 'csv' }).expect(200);

  return text.trim().split('\r\n');
}

async function getPdfPages(user, kind, query) {
  const { body } = await requestReport(user, kind, { ...query, format: 'pdf' }).expect(200);

  return readPdfPages(body);
}

describe('CSV', () => {
  it('writes amounts as rupees and ends with the totals', async () => {
    const lines = await getCsvLines(owner, 'wage-register', SEPTEMBER);

    expect(lines).toEqual([
      'Name,Outlet,Status,Pay type,Rate (₹),Salary days,Worked (min),Overtime (min),Salary (₹),Overtime pay (₹),Unpaid leave cut (₹),Advance cut (₹),Adjustments (₹),Net pay (₹)',
      'Meena Joshi,Vijay Nagar,Draft,Daily,600,2,1164,70,1200,0,0,0,0,1200',
      'Ravi Kumar,Vijay Nagar,Draft,Monthly,30000,27.25,12075,45,27250,90,1000,0,-500.5,25839.5',
      'Total,,,,,29.25,13239,115,28450,90,1000,0,-500.5,27039.5',
    ]);
  });

  it('has a column for each date, and none for the outlet if one is chosen', async () => {
    const query = { from: '2026-09-02', to: '2026-09-03', outletId: owner.outletId };

    expect(await getCsvLines(owner, 'late-arrivals', query)).toEqual([
      'Name,2026-09-02 (min),2026-09-03 (min),Came late,Late by (min)',
      'Ravi Kumar,24,,1,24',
      'Total,24,0,1,24',
    ]);
  });

  it('translates the header and the cells', async () => {
    const query = { date: '2026-09-10', language: 'hi' };

    expect(await getCsvLines(owner, 'daily-attendance', query)).toEqual([
      'नाम,आउटलेट,स्थिति,आए,गए,नोट,काम किया (मिनट),देरी (मिनट),ओवरटाइम (मिनट)',
      'Ravi Kumar,Vijay Nagar,आधा दिन,09:00,,जाने का स्कैन नहीं,270,0,0',
      'कुल,,,,,,270,0,0',
    ]);
  });

  it('keeps a name that looks like a formula as text', async () => {
    const workplace = await createWorkplace(server, { staff: { name: '=1+1' } });

    const lines = await getCsvLines(workplace.owner, 'daily-attendance', { date: '2026-09-10' });

    expect(lines[1]).toBe("'=1+1,Vijay Nagar,Absent,,,,0,0,0");
  });

  it('names the file after the report, the business and the dates', async () => {
    const { headers } = await requestReport(owner, 'overtime', { ...SEPTEMBER, format: 'csv' });

    expect(headers['content-disposition']).toContain(
      'overtime 2026-09-01_2026-09-30 Agrawal Namkeen.csv',
    );
  });
});

describe('PDF', () => {
  it('prints the dates, the rows and the totals', async () => {
    const [page] = await getPdfPages(owner, 'wage-register', SEPTEMBER);

    expect(page).toContain('1 – 30 September 2026');
    expect(page).toContain(
      'Ravi Kumar Vijay Nagar Draft Monthly ₹30,000.00 27.25 201:15 0:45 ₹27,250.00 ₹90.00 ₹1,000.00 ₹0.00 −₹500.50 ₹25,839.50',
    );
    expect(page).toContain(
      'Total 29.25 220:39 1:55 ₹28,450.00 ₹90.00 ₹1,000.00 ₹0.00 −₹500.50 ₹27,039.50',
    );
  });

  it('says so when a report has no rows', async () => {
    const [page] = await getPdfPages(owner, 'late-arrivals', { month: '2026-08' });

    expect(page).toContain('Nobody came late');
  });

  it('refuses more than 2,000 people', async () => {
    const largeOwner = await createLargeBusiness(server, 2001);
    const query = { date: '2026-09-28', format: 'pdf' };

    const { body } = await requestReport(largeOwner, 'daily-attendance', query).expect(400);

    expect(body.error.code).toBe('report_too_long_for_pdf');
  });

  it.each(REPORT_KINDS)('prints %s in Hindi', async (kind) => {
    const query = { ...SEPTEMBER, date: '2026-09-28', language: 'hi' };

    expect(await getPdfPages(owner, kind, query)).toEqual([expect.stringContaining('नाम')]);
  });
});

describe('PDF of 60 people', async () => {
  const names = Array.from({ length: 60 }, (_, index) => `Worker ${index + 1001}`);
  const pages = await getPdfPages(await createLargeBusiness(server, 60), 'muster-roll', SEPTEMBER);

  it('numbers its pages', () => {
    expect(pages.map((page) => page.match(/Page \d+ of \d+/)[0])).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });

  it('repeats the header row on each page', () => {
    expect(pages.map((page) => page.includes('Name Outlet 1'))).toEqual([true, true, true]);
  });

  it('prints each person once', () => {
    expect(pages.join(' ').match(/Worker \d+/g)).toEqual(names);
  });

  it('prints the total row on the last page only', () => {
    expect(pages.map((page) => page.includes('Total'))).toEqual([false, false, true]);
  });
});
