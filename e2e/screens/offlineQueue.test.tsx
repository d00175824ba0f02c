import { recordScan } from '@dinbahi/app/src/pages/scan/recordScan';
import { enqueueItem } from '@dinbahi/app/src/redux/queue/queueThunks';
import { syncQueue } from '@dinbahi/app/src/redux/queue/syncQueue';
import { registerBackgroundTasks } from '@dinbahi/app/src/tasks/registerBackgroundTasks';
import { createAppRuntime } from '@dinbahi/app/src/redux/createAppRuntime';
import { act } from '@testing-library/react-native';

import { createStaff, getServer, OUTLET_POSITION, setTime } from './test';
import { fetchAttendanceDay } from './test/attendance';
import { readDisk } from './test/readDisk';
import { completeScanAt, scanCode, startStaffPhone } from './test/scanning';

const PENDING_BANNER = '1 scan saved on this phone, not sent yet';
const REJECTED_BANNER = '1 scan was not accepted. See why';
const SYNC_REQUEST = /^POST \/punches\/sync$/;

/** Returns a phone on Home that scanned at 09:00 under the network `condition`. */
async function startWithScan(condition) {
  const fixture = await startStaffPhone();
  await fixture.phone.setNetwork(condition);
  await completeScanAt(fixture.phone, fixture.qrPayload, '2026-09-22T09:00:00+05:30');

  return fixture;
}

/** Like `startWithScan('offline')`, without the time that the scanner and result take to render. */
async function startWithQueuedScan() {
  const fixture = await startStaffPhone();
  const { phone, checkpoint, staff } = fixture;
  const scan = {
    staffId: staff.staffId,
    code: { checkpointId: checkpoint.id, secret: checkpoint.secret },
    atMs: Date.parse('2026-09-22T09:00:00+05:30'),
    fix: { ...OUTLET_POSITION, accuracyM: 10, isMocked: false },
  };

  await phone.setNetwork('offline');
  await act(() => phone.getRuntime().store.dispatch(recordScan(scan)));

  return fixture;
}

describe('network faults', () => {
  it.each([
    ['a response lost after the commit', 'losingResponses'],
    ['a Wi-Fi login page', 'wifiLoginPage'],
    ['a 408', { status: 408, code: 'internal_error' }],
    ['a 429', { status: 429, code: 'rate_limited' }],
    ['a 500', { status: 500, code: 'internal_error' }],
  ])('stores a scan once after %s', async (_description, condition) => {
    const { phone, staff } = await startWithScan(condition);
    await phone.press(PENDING_BANNER);

    await phone.setNetwork('online');
    await phone.leaveAndReturn();
    await phone.findByText('Everything is sent');

    expect((await fetchAttendanceDay(staff)).punches).toMatchObject([{ kind: 'in' }]);
  });

  it('holds a scan after a 401, and sends it at the next sign-in', async () => {
    const { phone, owner, staff } = await startWithQueuedScan();
    await staff.api.post('/auth/sign-out');
    await phone.setNetwork('online');

    await phone.signIn(staff.email);
    await phone.findByLabelText('Checked in, Front door, 09:00');

    const day = await fetchAttendanceDay({ ...staff, api: owner.api });
    expect(day.punches).toMatchObject([{ kind: 'in' }]);
  });

  it('says that the scan is still saved when Send now fails', async () => {
    const { phone } = await startWithQueuedScan();
    await phone.press(PENDING_BANNER);

    await phone.press('Send now');

    expect(await phone.findToast(/Everything is still saved on this phone/)).toBeOnTheScreen();
  });

  it('warns about a scan that is unsent for 24 hours', async () => {
    const { phone } = await startWithQueuedScan();
    await setTime('2026-09-23T08:59:00+05:30');
    expect(phone.queryByText('A scan has not been sent for over a day')).toBeNull();

    await setTime('2026-09-23T09:00:00+05:30');

    expect(await phone.findByText('A scan has not been sent for over a day')).toBeVisible();
  });
});

describe('after the app is killed', () => {
  it.each(['offline', 'losingResponses'])(
    'stores a scan made while %s once, at launch',
    async (condition) => {
      const { phone, staff } = await startWithScan(condition);
      await phone.closeApp();
      await phone.setNetwork('online');

      await phone.restartApp();
      await phone.findByText('Scan to check out');
      await phone.waitForRemoval(PENDING_BANNER);

      expect((await fetchAttendanceDay(staff)).punches).toMatchObject([{ kind: 'in' }]);
    },
  );

  it('sends from the periodic background task with no screen mounted', async () => {
    const { phone, staff } = await startWithQueuedScan();
    await phone.closeApp();
    await phone.setNetwork('online');
    const runtime = createAppRuntime(phone.device, getServer().url);
    registerBackgroundTasks(runtime);

    await phone.device.periodicTask.run();
    await runtime.stop();

    expect((await fetchAttendanceDay(staff)).punches).toMatchObject([{ kind: 'in' }]);
  });
});

describe('disk faults', () => {
  it('shows a failed write as a failure, and does not check the person in', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    const { setItem } = phone.device.storage;
    phone.device.storage.setItem = (key, value) =>
      key.startsWith('queue:') ? Promise.reject(new Error('SQLITE_FULL')) : setItem(key, value);

    await scanCode(phone, qrPayload);

    expect(await phone.findByText('Your scan is not saved')).toBeVisible();
    await phone.press('Back');
    expect(phone.getByText('Not checked in yet')).toBeVisible();
  });

  it('loses no earlier scan when a new one follows a failed read', async () => {
    const { phone, qrPayload, staff } = await startWithQueuedScan();
    const multiGet = jest
      .spyOn(phone.device.storage, 'multiGet')
      .mockRejectedValue(new Error('EIO'));
    await phone.restartApp();
    await completeScanAt(phone, qrPayload, '2026-09-22T18:00:00+05:30');
    multiGet.mockRestore();

    await phone.setNetwork('online');
    await phone.waitForRemoval(/not sent yet/);

    expect((await fetchAttendanceDay(staff)).punches).toMatchObject([
      { kind: 'in' },
      { kind: 'out' },
    ]);
  });
});

describe('a change of user', () => {
  it('warns about unsent items before signing out', async () => {
    const { phone } = await startWithQueuedScan();
    await phone.openTab('Me');

    await phone.press('Sign out');

    expect(await phone.findByText(/1 item is not sent yet/)).toBeOnTheScreen();
  });

  it('sends a scan only when its own user is signed in again', async () => {
    const { phone, owner, staff } = await startWithQueuedScan();
    const colleague = await createStaff(owner, { name: 'Pooja Verma' });
    await phone.signOut();
    await phone.setNetwork('online');

    await phone.signIn(colleague.email);
    await phone.findByText('Not checked in yet');
    expect(phone.queryByText(PENDING_BANNER)).toBeNull();
    await phone.signOut();
    expect(phone.countRequests(SYNC_REQUEST)).toBe(0);

    await phone.signIn(staff.email);
    await phone.findByLabelText('Checked in, Front door, 09:00');
    const day = await fetchAttendanceDay({ ...staff, api: owner.api });
    expect(day.punches).toMatchObject([{ kind: 'in' }]);
  });
});

describe('answered items', () => {
  it('keeps a refused scan and its reason across a restart', async () => {
    const { phone } = await startWithQueuedScan();
    await setTime('2026-09-24T09:01:00+05:30');
    await phone.setNetwork('online');
    await phone.findByText(REJECTED_BANNER);
    await phone.setNetwork('offline');

    await phone.restartApp();
    await phone.press(REJECTED_BANNER);

    expect(await phone.findByText(/more than 2 days late/)).toBeVisible();
  });

  it('deletes a scan that a 4xx refused once it is dismissed', async () => {
    const { phone } = await startWithScan({ status: 400, code: 'invalid_input' });
    await phone.press(REJECTED_BANNER);

    await phone.press(/^Dismiss Scan/);
    await phone.setNetwork('offline');
    await phone.restartApp();

    expect(await phone.findByText('Not checked in yet')).toBeVisible();
    expect(phone.queryByText(REJECTED_BANNER)).toBeNull();
  });

  it('keeps no checkpoint secret on disk after the server has answered', async () => {
    const { phone, checkpoint } = await startWithScan('online');
    await phone.waitForRemoval(PENDING_BANNER);
    await phone.closeApp();

    expect(await readDisk(phone.device)).not.toContain(checkpoint.secret);
  });
});

it('sends 500 punches in 5 requests, however many syncs are started', async () => {
  const { phone, checkpoint, staff } = await startStaffPhone();
  const { dispatch } = phone.getRuntime().store;
  const payload = {
    ...OUTLET_POSITION,
    accuracyM: 10,
    checkpointId: checkpoint.id,
    secret: checkpoint.secret,
  };
  const firstAtMs = Date.parse('2026-09-22T08:50:00+05:30');
  await phone.setNetwork('offline');
  await act(async () => {
    for (let index = 0; index < 500; index += 1) {
      const atMs = firstAtMs + index * 1000;
      await dispatch(
        enqueueItem({
          id: crypto.randomUUID(),
          staffId: staff.staffId,
          atMs,
          kind: 'punch',
          payload,
        }),
      );
    }
  });

  await phone.setNetwork('online');
  await Promise.all([dispatch(syncQueue()), dispatch(syncQueue())]);

  expect(phone.countRequests(SYNC_REQUEST)).toBe(5);
  expect((await fetchAttendanceDay(staff)).punches).toHaveLength(500);
});
