import { createOutlet, createOwner, createStaff } from './test';
import { startPhoneOnTab } from './test/navigation';
import { openManageStaff } from './test/staffSteps';

async function openRecord(fields = {}) {
  const owner = await createOwner();
  await createOutlet(owner, { name: 'Palasia' });
  const { staffId } = await createStaff(owner, { joinDate: '2026-09-01', ...fields });
  const phone = await startPhoneOnTab(owner, 'Staff');
  await openManageStaff(phone);

  async function fetchSavedRecord() {
    await phone.findToast('Saved');
    return owner.api.get(`/staff/${staffId}`);
  }
  return { phone, fetchSavedRecord };
}

describe('changing a staff record', () => {
  it('saves the name and the field flag', async () => {
    const { phone, fetchSavedRecord } = await openRecord();
    await phone.press(/^Edit details/);

    await phone.fillField('Name', 'Ravi Sharma');
    await phone.press('Field staff');
    await phone.press('Save');

    expect(await fetchSavedRecord()).toMatchObject({ name: 'Ravi Sharma', isField: true });
  });

  it('refers a manager to the owner for the phone number of a person who has joined', async () => {
    const owner = await createOwner();
    await createStaff(owner);
    const phone = await startPhoneOnTab(
      await createStaff(owner, { name: 'Meena', role: 'manager' }),
      'Staff',
    );
    await openManageStaff(phone);

    await phone.press(/^Edit details/);

    expect(await phone.findByText(/phone number or e-mail, ask the owner/)).toBeOnTheScreen();
  });

  it('starts a raise today', async () => {
    const { phone, fetchSavedRecord } = await openRecord();
    await phone.press(/^Pay,/);

    await phone.fillField('Salary for a month', '36000');
    await phone.press('Save');

    expect((await fetchSavedRecord()).payHistory).toMatchObject([
      { effectiveFrom: '2026-09-01', ratePaise: 30_000_00 },
      { effectiveFrom: '2026-09-22', ratePaise: 36_000_00 },
    ]);
  });

  it('corrects a mistyped rate from the join date', async () => {
    const { phone, fetchSavedRecord } = await openRecord({ ratePaise: 3_000_00 });
    await phone.press(/^Pay,/);

    await phone.press('₹3,000 a month, From 1 Sep 2026');
    await phone.fillField('Salary for a month', '30000');
    await phone.press('Save');

    expect((await fetchSavedRecord()).payHistory).toMatchObject([
      { effectiveFrom: '2026-09-01', ratePaise: 30_000_00 },
    ]);
  });

  it("bases a person's own shift on the outlet's", async () => {
    const { phone } = await openRecord();
    await phone.press(/^Shift and weekly off/);

    await phone.press('Own shift');
    await phone.pickDateOrTime('Shift starts', '11:00');
    await phone.press('Save');

    expect(await phone.findByText('11:00–18:00 · Off: Sun')).toBeOnTheScreen();
  });

  it('shows the date of a later transfer', async () => {
    const { phone } = await openRecord();
    await phone.press(/^Transfer to another outlet/);

    await phone.press('New outlet');
    await phone.press('Palasia');
    await phone.pickDateOrTime('Starting from', '2026-10-01');
    await phone.press('Transfer');

    expect(await phone.findByText(/^Vijay Nagar\sChanges on 1 October$/)).toBeOnTheScreen();
  });

  it('makes a person a manager after a confirmation', async () => {
    const { phone, fetchSavedRecord } = await openRecord();

    await phone.press('Manager');
    await phone.press('Make manager');

    expect(await fetchSavedRecord()).toMatchObject({ role: 'manager' });
  });

  it('offers a manager no change to their own pay', async () => {
    const phone = await startPhoneOnTab(
      await createStaff(await createOwner(), { role: 'manager' }),
      'Staff',
    );

    await openManageStaff(phone);

    expect(await phone.findByText('₹30,000 a month')).toBeOnTheScreen();
    expect(phone.queryByRole('button', { name: /^Pay,/ })).toBeNull();
  });
});

describe('leaving and rejoining', () => {
  it('deactivates with the chosen end date', async () => {
    const { phone } = await openRecord();
    await phone.press('Deactivate');

    await phone.pickDateOrTime('Last working day', '2026-09-18');
    await phone.press('Deactivate');
    await phone.press('Yes, deactivate');

    expect(await phone.findByText('Left on 18 Sep 2026')).toBeOnTheScreen();
  });

  it('opens one of the last two days from the deactivate form', async () => {
    const { phone } = await openRecord();
    await phone.press('Deactivate');

    await phone.press(/^Monday, 21 September/);

    expect(await phone.findByText('Monday, 21 September · Absent')).toBeOnTheScreen();
  });

  it('reactivates someone who left', async () => {
    const owner = await createOwner();
    const { staffId } = await createStaff(owner);
    await owner.api.post(`/staff/${staffId}/deactivate`, {});
    const phone = await startPhoneOnTab(owner, 'Staff');
    await phone.press('Left');
    await openManageStaff(phone);

    await phone.press('Reactivate');
    await phone.findByText('Back at work from');
    await phone.press('Reactivate');

    expect(await phone.findByRole('button', { name: 'Deactivate' })).toBeOnTheScreen();
  });
});
