import { Row } from '@dinbahi/app/src/components/lists/Row';
import { enqueueItem } from '@dinbahi/app/src/redux/queue/queueThunks';
import { pendingPunch } from '@dinbahi/app/src/redux/queue/test/launchQueue';
import { act } from '@testing-library/react-native';

import { createCheckpoint, createOwner, createStaff, getServer, startPhone } from './test';
import { syncScan } from './test/syncScan';

// Every list draws its items with `Row`, so its calls are the row renders.
jest.mock('@dinbahi/app/src/components/lists/Row', () => {
  const rowModule = jest.requireActual('@dinbahi/app/src/components/lists/Row');
  return { ...rowModule, Row: jest.fn(rowModule.Row) };
});

/** Fifth by name, so that the row is mounted and a check-in moves it past others. */
const NAME = 'Worker 0005';

/** Creates an outlet of 1,000 people, of whom the one called `NAME` has the app. */
async function createLargeOutlet() {
  const owner = await createOwner();
  const staff = await createStaff(owner, { name: NAME });

  const names = Array.from({ length: 1000 }, (_, index) => formatName(index + 1));
  const rows = names.filter((name) => name !== NAME).map((name) => `${name},15000`);
  const body = new FormData();
  body.append('file', new Blob([['Name,Salary', ...rows].join('\n')]), 'staff.csv');
  const response = await fetch(`${getServer().url}/outlets/${owner.outletId}/staff-imports`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${owner.token}` },
    body,
  });
  expect(response.status).toBe(201);

  const checkpoint = await createCheckpoint(owner);
  const phone = await startPhone(owner);
  await phone.findByText(NAME);

  return { owner, staff, checkpoint, phone };
}

function formatName(staffNumber) {
  return `Worker ${String(staffNumber).padStart(4, '0')}`;
}

function listRenderedTitles(pattern = /^Worker/) {
  return Row.mock.calls.map(([{ title }]) => title).filter((title) => pattern.test(title));
}

async function openMusterRoll(phone) {
  await phone.openTab('More');
  await phone.press('Reports');
  await phone.press(/^Muster roll/);
}

it('renders one row of Today for a check-in', async () => {
  const { staff, checkpoint, phone } = await createLargeOutlet();
  Row.mockClear();

  await syncScan(staff, checkpoint, '2026-09-22T09:01:00+05:30');
  await phone.findByText('09:01');

  expect(listRenderedTitles()).toEqual([NAME]);
});

it.each([
  ['Staff', (phone) => phone.openTab('Staff')],
  ['Payroll', (phone) => phone.openTab('Payroll')],
  ['a report', openMusterRoll],
])('renders one row of %s when one person changes', async (_listName, openList) => {
  const { owner, staff, phone } = await createLargeOutlet();
  await openList(phone);
  await phone.findByText(NAME);
  Row.mockClear();

  await owner.api.patch(`/staff/${staff.staffId}`, { name: 'Worker 0005 Kumar' });
  await phone.findByText('Worker 0005 Kumar');

  expect(listRenderedTitles()).toEqual(['Worker 0005 Kumar']);
});

it('renders one row of Mark attendance for a mark', async () => {
  const { phone } = await createLargeOutlet();
  await phone.press('Mark attendance');
  await phone.findByLabelText(`${NAME}: Absent`);
  Row.mockClear();

  await phone.press(`${NAME}: Absent`);

  expect(listRenderedTitles()).toEqual([NAME]);
});

it('renders one row for a new item in a queue of 500', async () => {
  const { staffId, ...user } = await createStaff(await createOwner());
  const phone = await startPhone(user);
  await phone.findByText('Scan to check in');
  await phone.setNetwork('offline');
  const enqueuePunch = (atMs) =>
    phone
      .getRuntime()
      .store.dispatch(enqueueItem({ ...pendingPunch, id: `${atMs}`, staffId, atMs }));
  await act(() => Promise.all(Array.from({ length: 500 }, (_, index) => enqueuePunch(index + 1))));
  await phone.press(/^500 /);
  await phone.findByText('Send now');
  Row.mockClear();

  await act(() => enqueuePunch(0));

  expect(listRenderedTitles(/^Scan$/)).toHaveLength(1);
});

it('fits Today, Payroll and a report of 1,000 people in the read cache', async () => {
  const { phone } = await createLargeOutlet();

  await phone.openTab('Payroll');
  await phone.findByText(NAME);
  await openMusterRoll(phone);
  await phone.findByText(NAME);

  const storageKeys = await phone.device.storage.getAllKeys();
  expect(storageKeys.filter((key) => /:get(Today|PayrollRun|Report)\(/.test(key))).toHaveLength(3);
});
