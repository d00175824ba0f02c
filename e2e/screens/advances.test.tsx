import { createOwner, createStaff, startPhone } from './test';
import { startPhoneOnTab } from './test/navigation';
import { recordAdvance } from './test/recordAdvance';

async function openLedger(supervisor) {
  const phone = await startPhoneOnTab(supervisor, 'Staff');
  await phone.press(/^Ravi Kumar/);
  await phone.press('Advances');

  return phone;
}

async function openLedgerWithAdvance() {
  const owner = await createOwner();
  await recordAdvance(owner, await createStaff(owner));

  return openLedger(owner);
}

async function submitRepayment(phone, amount) {
  await phone.press('Cash repayment');
  await phone.fillField('Amount repaid', amount);
  await phone.press('Save');
}

it('lets a manager record an advance', async () => {
  const owner = await createOwner();
  await createStaff(owner);
  const phone = await openLedger(await createStaff(owner, { name: 'Kavita', role: 'manager' }));

  await phone.press('Record an advance');
  await phone.fillField('Amount given', '12,500');
  await phone.fillField('Cut from pay each month', '₹2500.50');
  await phone.press('Save');

  expect(await phone.findByLabelText('Advance left to repay, ₹12,500')).toBeOnTheScreen();
  expect(phone.getByText('₹2,500.50 cut each month')).toBeOnTheScreen();
});

it('lowers the balance by a cash repayment', async () => {
  const phone = await openLedgerWithAdvance();

  await submitRepayment(phone, '1500');

  expect(await phone.findByLabelText('Advance left to repay, ₹3,500')).toBeOnTheScreen();
});

it('shows a field error for a repayment above the balance', async () => {
  const phone = await openLedgerWithAdvance();

  await submitRepayment(phone, '5001');

  expect(await phone.findByText('This is more than the balance. Enter less')).toBeOnTheScreen();
});

it('removes a mistaken repayment after a confirmation', async () => {
  const phone = await openLedgerWithAdvance();
  await submitRepayment(phone, '1500');

  await phone.press(/^Repaid in cash/);
  await phone.press('Remove');

  expect(await phone.findByLabelText('Advance left to repay, ₹5,000')).toBeOnTheScreen();
});

it('voids a mistaken advance after a confirmation', async () => {
  const phone = await openLedgerWithAdvance();

  await phone.press('Cancel advance');
  await phone.press('Yes, cancel it');

  expect(await phone.findByLabelText('Advance left to repay, ₹0')).toBeOnTheScreen();
});

it('shows staff their own ledger without its actions', async () => {
  const owner = await createOwner();
  const staff = await createStaff(owner);
  await recordAdvance(owner, staff);
  const phone = await startPhone(staff);

  await phone.openTab('Me');
  await phone.press('My advances');

  expect(await phone.findByLabelText('Advance left to repay, ₹5,000')).toBeOnTheScreen();
  expect(phone.queryByText('Cash repayment')).toBeNull();
});
