import {
  createBusiness,
  createCheckpoint,
  createOutlet,
  createOwner,
  createStaff,
  inviteStaff,
  startPhone,
} from './test';
import { sendCasualLeave } from './test/leave';
import { buildQrPayload, scanCode } from './test/scanning';
import { syncScan } from './test/syncScan';

it('asks an owner with no outlet to create one', async () => {
  const phone = await startPhone(await createBusiness());

  expect(await phone.findByText('Create your first outlet')).toBeOnTheScreen();
});

it('asks an owner with no staff to invite some', async () => {
  const phone = await startPhone(await createOwner());

  expect(await phone.findByText('Invite staff')).toBeOnTheScreen();
});

it('shows a check-in as it happens', async () => {
  const owner = await createOwner();
  const staff = await createStaff(owner);
  const phone = await startPhone(owner);
  await phone.findByText('Not in yet');

  await syncScan(staff, await createCheckpoint(owner), '2026-09-22T09:24:00+05:30');

  expect(await phone.findByLabelText('Ravi Kumar, Front door, Late, 09:24')).toBeOnTheScreen();
});

it('counts the present, absent, late and on-leave staff', async () => {
  const owner = await createOwner();
  await inviteStaff(owner);
  await inviteStaff(owner);
  await sendCasualLeave(owner, await createStaff(owner), '2026-09-22');
  await syncScan(
    await createStaff(owner),
    await createCheckpoint(owner),
    '2026-09-22T09:24:00+05:30',
  );

  const phone = await startPhone(owner);

  expect(await phone.findByLabelText(/^1,? present/)).toBeOnTheScreen();
  expect(phone.getByLabelText('Absent, 2')).toBeOnTheScreen();
  expect(phone.getByLabelText('Late, 1')).toBeOnTheScreen();
  expect(phone.getByLabelText('On leave, 1')).toBeOnTheScreen();
});

it('lists only the absent staff after their count is pressed', async () => {
  const owner = await createOwner();
  await inviteStaff(owner, { name: 'Pooja Verma' });
  await syncScan(
    await createStaff(owner),
    await createCheckpoint(owner),
    '2026-09-22T09:24:00+05:30',
  );
  const phone = await startPhone(owner);

  await phone.press('Absent, 1');

  await phone.waitForRemoval('Ravi Kumar');
  expect(phone.getByText('Pooja Verma')).toBeOnTheScreen();
});

it("shows the picked outlet's staff", async () => {
  const owner = await createOwner();
  const otherOutlet = await createOutlet(owner, { name: 'Yeshwant Road' });
  await inviteStaff(owner, { name: 'Pooja Verma', outletId: otherOutlet.id });
  const phone = await startPhone(owner);

  await phone.press(/^Outlet/);
  await phone.press('Yeshwant Road');

  expect(await phone.findByText('Pooja Verma')).toBeOnTheScreen();
});

it("switches to the owner's other business from the outlet picker", async () => {
  const owner = await createOwner();
  await createOutlet(await createBusiness({ name: 'Tandoor House' }, owner), { name: 'Sarafa' });
  const phone = await startPhone(owner);

  await phone.press(/^Outlet/);
  await phone.press('Tandoor House');

  expect(await phone.findByText('Sarafa')).toBeOnTheScreen();
});

it('leads to the checkpoints of an outlet that has no QR code', async () => {
  const phone = await startPhone(await createOwner());

  await phone.press('This outlet has no QR code yet');

  expect(await phone.findByText('Add your first checkpoint')).toBeOnTheScreen();
});

it('lets a manager scan without leaving the tab', async () => {
  const owner = await createOwner();
  const checkpoint = await createCheckpoint(owner);
  const phone = await startPhone(await createStaff(owner, { role: 'manager' }));

  await scanCode(phone, buildQrPayload(checkpoint));
  await phone.press('Done');

  expect(await phone.findByText('Scan to check out')).toBeOnTheScreen();
});
