import { createOwner, createStaff, inviteStaff, setTime, startPhone } from './test';
import { createStaffWithMondayScans, listDays, MONDAY } from './test/attendance';

async function openMonday(supervisor) {
  const phone = await startPhone(supervisor);
  await phone.press('Ravi Kumar');
  await phone.press(/^21 September/);

  return phone;
}

async function openOwnMonday(staff) {
  const phone = await startPhone(staff);
  await phone.press('Forgot to scan?');
  await phone.press(/^21 September/);

  return phone;
}

async function createCorrectedMonday() {
  const { owner, staff } = await createStaffWithMondayScans();
  await owner.api.put(`/staff/${staff.staffId}/attendance/${MONDAY}/correction`, {
    class: 'full',
    reason: 'Phone was broken',
  });

  return { owner, staff };
}

describe('correcting a day', () => {
  it('sets its class with a quick reason', async () => {
    const { owner } = await createStaffWithMondayScans();
    const phone = await openMonday(owner);
    await phone.press('Correct this day');

    await phone.press('Half day');
    await phone.press('No phone');
    await phone.press('Save');

    expect(
      await phone.findByLabelText('21 September, Half day, Set by Anil Sharma'),
    ).toBeOnTheScreen();
  });

  it("sets a night shift's times across midnight", async () => {
    await setTime('2026-09-22T12:00:00+05:30');
    const owner = await createOwner({ outlet: { shiftStart: '22:00', shiftEnd: '06:00' } });
    await inviteStaff(owner, { joinDate: '2026-09-01' });
    const phone = await openMonday(owner);
    await phone.press('Correct this day');

    await phone.press('In and out times');
    await phone.pickDateOrTime(/^Left at/, '06:30');
    await phone.press('Forgot to scan');
    await phone.press('Save');

    await phone.waitForRemoval('Count this day as');
    expect(await phone.findByLabelText('Worked, 22:00–06:30, 8 h 30 min')).toBeOnTheScreen();
  });

  it('keeps the form and says why when offline', async () => {
    const { owner } = await createStaffWithMondayScans();
    const phone = await openMonday(owner);
    await phone.setNetwork('offline');
    await phone.press('Correct this day');

    await phone.fillField('Reason', 'At the bank');
    await phone.press('Save');

    expect(await phone.findByText(/^This needs the internet/)).toBeOnTheScreen();
    expect(phone.getByDisplayValue('At the bank')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const phone = await openMonday((await createCorrectedMonday()).owner);

    await phone.press('Undo correction');
    await phone.press('Undo');

    expect(await phone.findByLabelText('21 September, Absent')).toBeOnTheScreen();
  });

  it('shows staff who corrected it and why', async () => {
    const phone = await openOwnMonday((await createCorrectedMonday()).staff);

    expect(
      await phone.findByLabelText('Set by Anil Sharma, Phone was broken · 22 September, 09:00'),
    ).toBeOnTheScreen();
  });

  it('is not offered to a manager for their own days', async () => {
    const manager = await createStaff(await createOwner(), {
      role: 'manager',
      joinDate: '2026-09-01',
    });

    const phone = await openMonday(manager);

    expect(phone.queryAllByText(/Correct this day|Mark several days/)).toHaveLength(0);
  });
});

describe('"I forgot to scan"', () => {
  it.each([
    ['Approve', 'Approved'],
    ['Reject', 'Rejected'],
  ])('shows staff the answer when the owner presses %s', async (decision, expectedStatus) => {
    const { owner, staff } = await createStaffWithMondayScans();
    const staffPhone = await openOwnMonday(staff);
    await staffPhone.press('I forgot to scan');
    await staffPhone.pickDateOrTime(/^Came at/, '09:10');
    await staffPhone.press('Send request');
    await staffPhone.findByText('Your request for 09:10–18:00 is waiting');

    const ownerPhone = await startPhone(owner);
    await ownerPhone.press('1 attendance request');
    await ownerPhone.press('Yesterday · 09:10–18:00');
    await ownerPhone.press(decision);

    expect(
      await staffPhone.findByLabelText(`21 September, 09:10–18:00, ${expectedStatus}`),
    ).toBeOnTheScreen();
  });
});

describe('marking attendance', () => {
  it('marks everyone present except the person marked absent', async () => {
    const owner = await createOwner();
    for (const name of ['Gopal', 'Kamla', 'Mohan']) {
      await inviteStaff(owner, { name, phone: undefined });
    }
    const phone = await startPhone(owner);
    await phone.press('Mark attendance');

    await phone.press('Kamla: Absent');
    await phone.press('Mark the rest present (2)');
    await phone.press('Save for 3 people');

    await phone.findToast('Attendance saved');
    const { entries } = await owner.api.get(`/outlets/${owner.outletId}/attendance/2026-09-22`);
    expect(entries.map((entry) => entry.class)).toEqual(['full', 'absent', 'full']);
  });

  it('leaves a person who scanned out of the rest', async () => {
    const { owner, staff } = await createStaffWithMondayScans(['09:00', '19:00']);
    await inviteStaff(owner, { name: 'Kamla', joinDate: '2026-09-01' });
    const phone = await startPhone(owner);
    await phone.press('Mark attendance');

    await phone.press('Previous day');
    await phone.press('Mark the rest present (1)');
    await phone.press('Save for 1 person');

    await phone.findToast('Attendance saved');
    expect(await listDays(owner, staff.staffId, MONDAY)).toMatchObject([{ overtimeMin: 60 }]);
  });

  it('marks one person for a range without its weekly off', async () => {
    const { owner } = await createStaffWithMondayScans();
    const phone = await openMonday(owner);
    await phone.press('Mark several days');

    await phone.pickDateOrTime(/^From/, '2026-09-18');
    await phone.press('Save');

    expect(await phone.findToast('4 days marked')).toBeOnTheScreen();
  });
});
