import { readFileText } from '@dinbahi/dev-app/src/fakes/memoryFile';

import { createOwner, createStaff, getServer, inviteStaff, setTime, startPhone } from './test';
import { startPhoneOnTab } from './test/navigation';
import { tapOnlyNotification } from './test/notifications';
import { syncFullDays } from './test/syncFullDays';
import { waitForOnlyItem } from './test/waitForOnlyItem';

const PDF_NAME = 'Payslip 2026-09 Ravi Kumar.pdf';

/** Ravi Kumar earns ₹2,000 in September. `invitedFields` adds a person who has not joined the app. */
async function createDraft(invitedFields) {
  await setTime('2026-09-29T08:00:00+05:30');
  const owner = await createOwner();
  const staff = await createStaff(owner);
  const invited =
    invitedFields && (await inviteStaff(owner, { name: 'Zoya Khan', ...invitedFields }));
  await syncFullDays(owner, staff, ['2026-09-29', '2026-09-30']);
  await setTime('2026-10-01T10:00:00+05:30');

  return { owner, staff, invited, runPath: `/outlets/${owner.outletId}/payroll-runs/2026-09` };
}

async function createSentRun(invitedFields) {
  const draft = await createDraft(invitedFields);
  await draft.owner.api.post(`${draft.runPath}/finalise`, { expectedTotalNetPaise: 2_000_00 });
  await draft.owner.api.post(`${draft.runPath}/send`);

  return draft;
}

async function openSentRun(owner) {
  const phone = await startPhoneOnTab(owner, 'Payroll');
  await phone.press('September 2026: ₹2,000 still unpaid');

  return phone;
}

async function finaliseAndSend(owner) {
  const phone = await startPhoneOnTab(owner, 'Payroll');
  await phone.press('Finalise');
  await phone.press('Finalise ₹2,000');
  await phone.press('Send payslips');

  return phone;
}

describe('acceptance check 11', () => {
  it('puts a payslip in the Inbox that can be saved as a PDF', async () => {
    const { owner, staff } = await createDraft();
    const staffPhone = await startPhoneOnTab(staff, 'Inbox');

    const ownerPhone = await finaliseAndSend(owner);
    await staffPhone.press(/September 2026 · ₹2,000/);
    await staffPhone.press('Save PDF');

    const file = await waitForOnlyItem(staffPhone.device.files.saved);
    expect(file.name).toBe(PDF_NAME);
    expect(readFileText(file)).toMatch(/^%PDF-/);
    expect(await ownerPhone.findByText('Sent to everyone · 1 opened')).toBeOnTheScreen();
  });

  it('delivers the PDF to the SMTP server', async () => {
    const { owner, staff } = await createDraft();

    const phone = await finaliseAndSend(owner);
    await phone.findByText('Sent to everyone · 0 opened');

    expect((await getServer().listEmails()).at(-1)).toMatchObject({
      to: staff.email,
      subject: 'Payslip for September 2026 from Sharma Sweets',
      attachments: [{ filename: PDF_NAME, contentType: 'application/pdf' }],
    });
  });
});

describe('the owner', () => {
  it('closes a clean month in five taps from the Payroll tab', async () => {
    const { owner } = await createDraft();
    const phone = await startPhoneOnTab(owner, 'Payroll');

    for (const label of ['Finalise', 'Finalise ₹2,000', 'Send payslips', 'Mark all paid', 'Cash']) {
      await phone.press(label);
    }

    expect(await phone.findByText('All payslips are sent and paid')).toBeOnTheScreen();
  });

  it('shares the payslip of a person with no app and no address', async () => {
    const { owner } = await createSentRun({});
    const phone = await openSentRun(owner);

    await phone.press('Payslips, Some did not arrive. See who');
    await phone.press('Zoya Khan, No app · No e-mail address, Share it');
    await phone.press('Share');

    const file = await waitForOnlyItem(phone.device.files.shared);
    expect(file.name).toBe('Payslip 2026-09 Zoya Khan.pdf');
  });

  it('retries a failed e-mail after correcting the address', async () => {
    const { owner, invited } = await createSentRun({ email: 'zoya@mail.invalid' });
    const phone = await openSentRun(owner);
    await phone.press(/^Payslips, /);
    await phone.findByText('No app · E-mail failed');
    await owner.api.patch(`/staff/${invited.id}`, { email: 'zoya@example.com' });

    await phone.press('Send 1 missing e-mail');

    expect(await phone.findByLabelText('E-mails sent, 2 of 2')).toBeOnTheScreen();
  });

  it('prints all payslips as one PDF', async () => {
    const { owner } = await createSentRun();
    const phone = await openSentRun(owner);

    await phone.press('Print all payslips');

    const file = await waitForOnlyItem(phone.device.pdf.printedFiles);
    expect(file.name).toBe('Payslip 2026-09 Vijay Nagar.pdf');
  });

  it('prints a run of over 200 payslips in parts', async () => {
    const { owner, runPath } = await createDraft();
    for (let count = 0; count < 202; count += 1) {
      await inviteStaff(owner, { name: 'Zoya Khan', joinDate: '2026-09-30' });
    }
    await owner.api.post(`${runPath}/finalise`, { expectedTotalNetPaise: 2_000_00 });
    await owner.api.post(`${runPath}/send`);
    const phone = await openSentRun(owner);

    await phone.press('Print all payslips');
    await phone.press(/201.*203/);

    const file = await waitForOnlyItem(phone.device.pdf.printedFiles);
    expect(readFileText(file).match(/\/Type \/Page\b/g)).toHaveLength(3);
  });

  async function markPaidByUpi() {
    const { owner } = await createSentRun();
    const phone = await openSentRun(owner);
    await phone.press('Payments, Still unpaid · ₹2,000');
    await phone.press('Ravi Kumar, Tap to mark paid, ₹2,000');
    await phone.press('UPI');

    return phone;
  }

  it('marks one payslip paid', async () => {
    const phone = await markPaidByUpi();

    expect(await phone.findByLabelText('Still unpaid, ₹0')).toBeOnTheScreen();
  });

  it('marks a paid payslip unpaid', async () => {
    const phone = await markPaidByUpi();
    await phone.findByLabelText('Still unpaid, ₹0');

    await phone.press('Ravi Kumar, Paid by UPI, ₹2,000');
    await phone.press('Mark unpaid');

    expect(await phone.findByLabelText('Still unpaid, ₹2,000')).toBeOnTheScreen();
  });

  it('undoes marking all paid', async () => {
    const { owner } = await createSentRun();
    const phone = await openSentRun(owner);
    await phone.press('Mark all paid');
    await phone.press('Bank transfer');

    await phone.press('Payments, Everyone is paid');
    await phone.press('Undo “Mark all paid”');

    expect(await phone.findByLabelText('Still unpaid, ₹2,000')).toBeOnTheScreen();
  });
});

describe('a staff member', () => {
  async function openOwnPayslip(staff) {
    const phone = await startPhoneOnTab(staff, 'Me');
    await phone.press('My payslips');
    await phone.press('September 2026, Not marked paid yet, New, ₹2,000');
    await phone.findByLabelText('Net pay · 1–30 September, ₹2,000');

    return phone;
  }

  it('reads a payslip from My payslips down to each day', async () => {
    const { staff } = await createSentRun();

    const phone = await openOwnPayslip(staff);

    expect(phone.getByLabelText('Tue, 29 September, Full day · 9 h, ₹1,000')).toBeOnTheScreen();
  });

  it('opens a payslip from its notification', async () => {
    const { staff } = await createSentRun();
    const phone = await startPhone(staff);

    await tapOnlyNotification(phone);

    expect(await phone.findByLabelText('Salary, 2 days, ₹2,000')).toBeOnTheScreen();
  });

  it('is told that saving the PDF needs the internet', async () => {
    const { staff } = await createSentRun();
    const phone = await openOwnPayslip(staff);
    await phone.setNetwork('offline');

    await phone.press('Save PDF');

    expect(await phone.findToast(/needs.* internet/)).toBeOnTheScreen();
  });
});
