import { describe, expect, it } from 'vitest';

import { readPdfPages } from '../../../../test/readPdf';
import renderPdf from '../../../pdf/worker';
import { buildPrintablePayslip } from '../test/buildPrintablePayslip';

async function renderPages(overrides) {
  return readPdfPages(
    await renderPdf({ kind: 'payslips', data: [buildPrintablePayslip(overrides)] }),
  );
}

describe('a payslip with unpaid leave and an advance', async () => {
  const pages = await renderPages();

  it.each([
    ['business', /Agrawal Stores/],
    ['person', /Meena Joshi/],
    ['period', /1 September 2026 – 30 September 2026/],
    ['days by class', /24\sFull days/],
    ['rate', /₹30,000 a month/],
    ['overtime rate', /₹100 an hour/],
    ['salary', /Salary .*\(30 days\) ₹30,000\.00/],
    ['unpaid leave', /Unpaid leave [^₹]*\(2 days\) ₹2,000\.00/],
    ['advance recovery', /Advance recovery [^₹]*₹2,000\.00/],
    ['totals', /Total [^₹]*₹30,000\.00 ₹4,000\.00/],
    ['net pay', /Net pay [^₹]*₹26,000\.00\sRupees Twenty Six Thousand Only/],
    ['advance balance', /Advance left to repay [^₹]*₹3,000\.00/],
    ['Hindi labels', /कटौती/],
  ])('shows the %s on one page', (_name, pattern) => {
    expect(pages).toEqual([expect.stringMatching(pattern)]);
  });
});

it('subtracts a deduction that is carried forward from the total of deductions', async () => {
  const [page] = await renderPages({
    advanceDeductionPaise: 0,
    netPaise: 0,
    breakdown: {
      adjustments: [{ kind: 'one_time', label: 'Damage', amountPaise: -29_000_00 }],
      carriedForwardPaise: 1_000_00,
    },
  });

  expect(page).toMatch(/Total [^₹]*₹30,000\.00 ₹30,000\.00/);
});

it('continues 60 adjustments on further pages, each with the name and the column titles', async () => {
  const adjustments = Array(60).fill({ kind: 'one_time', label: 'Bonus', amountPaise: 100_00 });

  const pages = await renderPages({ breakdown: { adjustments } });

  expect(pages.join('\n').match(/Bonus ₹100\.00/g)).toHaveLength(60);
  expect(pages).toEqual(Array(3).fill(expect.stringMatching(/Meena Joshi.*Description/s)));
});

it('says that remaining days were counted when the run became final early', async () => {
  const [page] = await renderPages({ includeRemainingDays: true, issueDate: '2026-09-25' });

  expect(page).toContain('Days that had not ended at issue are counted as worked');
});
