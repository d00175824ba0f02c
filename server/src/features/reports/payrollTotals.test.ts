import { describe, expect, it } from 'vitest';

import { createOutlet, insertRow, startTestServer } from '../../../test';
import { createReportFixture, getReport, listNames, SEPTEMBER } from './test/createReportFixture';

const server = await startTestServer();

/** Moves Ravi to a new outlet from 16 September, and returns that outlet's id. */
async function transferRavi({ owner, ravi }) {
  const { outletId } = await createOutlet(server, owner, { name: 'Palasia' });
  await insertRow(server, 'outletAssignments', {
    staffId: ravi.staffId,
    effectiveFrom: '2026-09-16',
    outletId,
  });

  return outletId;
}

describe('wage register', () => {
  it('lists each line of a payslip', async () => {
    const { owner, postAdvance, postAdjustment } = await createReportFixture(server);
    await postAdvance().expect(201);
    await postAdjustment('2026-09', { label: 'Breakage', amountPaise: -500_00 }).expect(201);

    const { rows } = await getReport(owner, 'wage-register', SEPTEMBER);

    expect(rows).toMatchObject([
      { name: 'Meena Joshi', payType: 'daily', grossDays: 2, netPaise: 1_200_00 },
      {
        name: 'Ravi Kumar',
        status: 'draft',
        payType: 'monthly',
        ratePaise: 30_000_00,
        grossDays: 27.25,
        grossPaise: 27_250_00,
        otPayPaise: 90_00,
        unpaidLeaveDeductionPaise: 1_000_00,
        advanceDeductionPaise: 2_000_00,
        adjustmentsPaise: -500_00,
        netPaise: 23_840_00,
      },
    ]);
  });

  it('has the net total of the payroll run and the minutes of the muster roll', async () => {
    const { owner, getRun } = await createReportFixture(server);

    const { totals } = await getReport(owner, 'wage-register', SEPTEMBER);

    expect(totals).toMatchObject({ netPaise: 27_540_00, workedMin: 13_239, overtimeMin: 115 });
    expect((await getRun('2026-09')).totalNetPaise).toBe(27_540_00);
  });

  it('keeps the amounts of a final run after attendance changes', async () => {
    const { owner, finaliseRun, correctDay } = await createReportFixture(server);
    await finaliseRun('2026-09');
    await correctDay('2026-09-07', 'full');

    const { rows } = await getReport(owner, 'wage-register', SEPTEMBER);

    expect(rows[1]).toMatchObject({ status: 'final', netPaise: 26_340_00 });
  });
});

describe.each(['muster-roll', 'overtime', 'wage-register'])('%s', (kind) => {
  it('covers the pay period of a month', async () => {
    const { owner } = await createReportFixture(server, { business: { payCycleDay: 7 } });

    const { range, totals } = await getReport(owner, kind, SEPTEMBER);

    expect(range).toEqual({ from: '2026-09-07', to: '2026-10-06' });
    expect(totals.overtimeMin).toBe(70);
  });

  it('puts the whole month of a transferred person under the outlet that pays it', async () => {
    const fixture = await createReportFixture(server);
    const outletId = await transferRavi(fixture);

    const { rows } = await getReport(fixture.owner, kind, { ...SEPTEMBER, outletId });

    expect(rows).toMatchObject([{ name: 'Ravi Kumar', outletName: 'Palasia', overtimeMin: 45 }]);
  });

  it('lists a transferred person once across all outlets', async () => {
    const fixture = await createReportFixture(server);
    await transferRavi(fixture);

    const report = await getReport(fixture.owner, kind, SEPTEMBER);

    expect(listNames(report).sort()).toEqual(['Meena Joshi', 'Ravi Kumar']);
  });

  it('keeps a transferred person under the outlet whose final run paid them', async () => {
    const fixture = await createReportFixture(server);
    const { owner } = fixture;
    await fixture.finaliseRun('2026-09');
    await transferRavi(fixture);

    const report = await getReport(owner, kind, { ...SEPTEMBER, outletId: owner.outletId });

    expect(listNames(report)).toEqual(['Meena Joshi', 'Ravi Kumar']);
  });
});
