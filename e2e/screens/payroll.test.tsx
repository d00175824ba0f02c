import { randomUUID } from 'node:crypto';

import { getWeekday, listDates } from '@dinbahi/domain/time';

import { createOwner, createStaff, setTime, startPhone } from './test';
import { startPhoneOnTab } from './test/navigation';
import { recordAdvance } from './test/recordAdvance';
import { syncFullDays } from './test/syncFullDays';

const OCTOBER_FIRST = '2026-10-01T10:00:00+05:30';

/** Ravi Kumar, on ₹30,000 a month, joins on the first of `workedDates` and works each of them. */
async function createPayroll({
  workedDates = ['2026-09-29', '2026-09-30'],
  now = OCTOBER_FIRST,
  ...staffFields
} = {}) {
  await setTime(`${workedDates[0]}T08:00:00+05:30`);
  const owner = await createOwner();
  const staff = await createStaff(owner, staffFields);
  await syncFullDays(owner, staff, workedDates);
  await setTime(now);

  return { owner, staff };
}

function openPayroll(owner) {
  return startPhoneOnTab(owner, 'Payroll');
}

async function approveUnpaidLeave(owner, staff, dates) {
  const { leaveTypes } = await owner.api.get(`/businesses/${owner.businessId}/leave-types`);
  const leaveTypeId = leaveTypes.find((type) => !type.paid).id;
  const id = randomUUID();

  await staff.api.post('/leave-requests', { id, staffId: staff.staffId, leaveTypeId, ...dates });
  await owner.api.post(`/leave-requests/${id}/decision`, { status: 'approved' });
}

function finaliseSeptember(owner) {
  return owner.api.post(`/outlets/${owner.outletId}/payroll-runs/2026-09/finalise`, {
    expectedTotalNetPaise: 2_000_00,
  });
}

it('acceptance check 8: nets ₹26,000 and leaves ₹3,000 after two unpaid days and an instalment', async () => {
  const workedDates = listDates({ from: '2026-09-01', to: '2026-09-28' }).filter(
    (date) => getWeekday(date) !== 0,
  );
  const { owner, staff } = await createPayroll({ workedDates });
  await approveUnpaidLeave(owner, staff, { from: '2026-09-29', to: '2026-09-30' });
  await recordAdvance(owner, staff);
  const phone = await openPayroll(owner);

  await phone.press('Ravi Kumar, ₹30,000 a month, ₹26,000');

  expect(await phone.findByLabelText('Salary, 30 days, ₹30,000')).toBeOnTheScreen();
  expect(phone.getByLabelText('Unpaid leave, 2 days, −₹2,000')).toBeOnTheScreen();
  expect(phone.getByLabelText('Advance, ₹3,000 left, −₹2,000')).toBeOnTheScreen();

  await phone.press('Finalise');
  await phone.press('Finalise ₹26,000');
  await phone.findByText('1–30 September · Final');
  await phone.openTab('Staff');
  await phone.press(/^Ravi Kumar/);
  await phone.press('Advances');

  expect(await phone.findByLabelText('Advance left to repay, ₹3,000')).toBeOnTheScreen();
});

describe('a payroll line', () => {
  it("opens down to each day's class and amount", async () => {
    const { owner } = await createPayroll({
      workedDates: ['2026-09-29'],
      payType: 'hourly',
      ratePaise: 60_00,
    });
    const phone = await openPayroll(owner);

    await phone.press('Ravi Kumar, ₹60 an hour · 9 h, ₹540');
    await phone.press('Day by day');

    expect(
      await phone.findByLabelText('Tue, 29 September, Full day · 9 h, ₹540'),
    ).toBeOnTheScreen();
    expect(phone.getByLabelText('Wed, 30 September, Absent, ₹0')).toBeOnTheScreen();
  });

  it('shows the rounding that makes its days add up to the total', async () => {
    const { owner } = await createPayroll({ ratePaise: 10_000_00 });
    const phone = await openPayroll(owner);

    await phone.press(/^Ravi Kumar, ₹/);
    await phone.press('Day by day');

    expect(await phone.findByText(/₹333\.33 a day in a 30-day month/)).toBeOnTheScreen();
    expect(phone.getByLabelText('Rounding of paise, +₹0.01')).toBeOnTheScreen();
    expect(phone.getByLabelText('Total, ₹666.67')).toBeOnTheScreen();
  });

  it('takes a labelled deduction typed in Devanagari digits', async () => {
    const { owner } = await createPayroll();
    const phone = await openPayroll(owner);
    await phone.press(/^Ravi Kumar, ₹/);
    await phone.press('Adjust');

    await phone.press('Add extra pay or a cut');
    await phone.press('Cut');
    await phone.fillField('Amount', '३५०.५०');
    await phone.fillField('What is it for?', 'Uniform');
    await phone.press('Save');

    expect(await phone.findByLabelText('To pay, ₹1,649.50')).toBeOnTheScreen();
  });

  it('lowers the advance recovery to half the wages in one tap', async () => {
    const { owner, staff } = await createPayroll();
    await recordAdvance(owner, staff);
    const phone = await openPayroll(owner);
    await phone.press(/^Ravi Kumar, .*Over half cut, ₹0$/);

    await phone.press('Lower advance cut to ₹1,000');

    expect(await phone.findByLabelText('Ravi Kumar, ₹30,000 a month, ₹1,000')).toBeOnTheScreen();
  });

  it("skips this month's advance recovery", async () => {
    const { owner, staff } = await createPayroll();
    await recordAdvance(owner, staff);
    const phone = await openPayroll(owner);
    await phone.press(/^Ravi Kumar, ₹/);
    await phone.press('Adjust');

    await phone.press(/^Advance cut this month/);
    await phone.fillField('Amount', '0');
    await phone.press('Save');

    expect(await phone.findByLabelText('To pay, ₹2,000')).toBeOnTheScreen();
  });

  async function openProposedAdjustment() {
    const { owner, staff } = await createPayroll();
    await finaliseSeptember(owner);
    await owner.api.put(`/staff/${staff.staffId}/pay-terms`, {
      payType: 'monthly',
      ratePaise: 36_000_00,
      effectiveFrom: '2026-09-30',
    });
    const phone = await openPayroll(owner);
    await phone.press(/^Ravi Kumar, .*Past change, ₹200$/);
    await phone.press('Adjust');

    return phone;
  }

  it('explains a proposed adjustment by the days that changed', async () => {
    const phone = await openProposedAdjustment();

    expect(
      await phone.findByLabelText(
        'Wed, 30 September, Before: ₹1,000 · Full day · 9 h Now: ₹1,200 · Full day · 9 h, +₹200',
      ),
    ).toBeOnTheScreen();
  });

  it('leaves out a proposed adjustment that the owner turns off', async () => {
    const phone = await openProposedAdjustment();

    await phone.press('Change in September 2026 pay');

    expect(await phone.findByLabelText('To pay, ₹0')).toBeOnTheScreen();
  });
});

describe('Finalise', () => {
  it('shows the total with the remaining days counted as worked', async () => {
    const { owner } = await createPayroll({
      workedDates: ['2026-09-21'],
      now: '2026-09-22T08:00:00+05:30',
    });
    const phone = await openPayroll(owner);
    await phone.press('Finalise');

    await phone.press('Count the remaining days as worked');
    await phone.press('Finalise ₹10,000');

    expect(await phone.findByText('1–30 September · Final')).toBeOnTheScreen();
    expect(phone.getByLabelText('Ravi Kumar, ₹30,000 a month, ₹10,000')).toBeOnTheScreen();
  });

  it("says that an outlet's first run closes the earlier months", async () => {
    const { owner } = await createPayroll();
    const phone = await openPayroll(owner);

    await phone.press('Finalise');

    expect(await phone.findByText(/Earlier months cannot be finalised/)).toBeOnTheScreen();
  });

  it('lists the days before a person was added', async () => {
    const { owner } = await createPayroll({ joinDate: '2026-09-25' });
    const phone = await openPayroll(owner);

    await phone.press('Finalise');

    expect(
      await phone.findByText('3 days before being added to the app are unpaid'),
    ).toBeOnTheScreen();
  });

  it('shows the new total when a scan changes it during the confirmation', async () => {
    const { owner, staff } = await createPayroll({
      workedDates: ['2026-09-26'],
      now: '2026-09-27T08:00:00+05:30',
    });
    const phone = await openPayroll(owner);
    await phone.press('Finalise');
    await phone.press('Count the remaining days as worked');
    await phone.findByText('Finalise ₹5,000');

    await syncFullDays(owner, staff, ['2026-09-27']);
    await phone.press('Finalise ₹5,000');

    expect(await phone.findByText(/^The total has just changed/)).toBeOnTheScreen();
    expect(await phone.findByText('Finalise ₹6,000')).toBeOnTheScreen();
  });

  it('points to the month that is due before a later one', async () => {
    const { owner } = await createPayroll({ now: '2026-11-02T10:00:00+05:30' });
    await finaliseSeptember(owner);
    const phone = await openPayroll(owner);

    await phone.press('Next month');

    expect(await phone.findByText('Finalise October 2026 first')).toBeOnTheScreen();
  });
});

it('shows staff what they have earned this month, day by day', async () => {
  const { staff } = await createPayroll({
    workedDates: ['2026-09-21', '2026-09-22'],
    now: '2026-09-22T19:00:00+05:30',
  });
  const phone = await startPhone(staff);

  await phone.press('Earned this month, ₹2,000');

  expect(
    await phone.findByLabelText('Mon, 21 September, Full day · 9 h, ₹1,000'),
  ).toBeOnTheScreen();
});
