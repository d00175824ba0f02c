import { act } from '@testing-library/react-native';

import { createStaff, setTime, startPhone } from './test';
import { completeScanAt, startStaffPhone } from './test/scanning';
import { syncScan } from './test/syncScan';
import {
  createFieldWorkplace,
  emitFixes,
  fetchPingCount,
  startFieldPhone,
  startTrackedPhone,
  startTracking,
  toTestInstant,
  TRACKING_BANNER,
  waitForTracker,
} from './test/tracking';

describe('starting', () => {
  it('shows the disclosure before the permission prompt, then a banner and a notification', async () => {
    const { phone, qrPayload } = await startFieldPhone(({ location }) =>
      location.setBackgroundPermission('undetermined'),
    );
    await completeScanAt(phone, qrPayload, toTestInstant('09:00'));
    await phone.findByText(/even when the app is closed or not in use/);
    expect(await phone.device.location.getBackgroundPermission()).toBe('undetermined');

    await phone.press('Agree and turn on');

    expect(await phone.findByText(TRACKING_BANNER)).toBeVisible();
    expect(phone.device.locationTracker.getNotification()).toEqual({
      title: TRACKING_BANNER,
      body: 'Every 10 minutes, until you check out',
    });
  });

  it('links to the privacy policy from the disclosure', async () => {
    const { phone, qrPayload } = await startFieldPhone();
    await completeScanAt(phone, qrPayload, toTestInstant('09:00'));

    await phone.press('Privacy policy');

    expect(phone.device.linking.opened).toEqual([
      { type: 'webPage', url: expect.stringContaining('/privacy?lang=en') },
    ]);
  });

  it('does not track after "Not now", although the system grants the permission', async () => {
    const { phone, qrPayload } = await startFieldPhone();
    await completeScanAt(phone, qrPayload, toTestInstant('09:00'));

    await phone.press('Not now');

    expect(await phone.findByText('Location sharing is off')).toBeVisible();
    expect(await phone.device.locationTracker.isRunning()).toBe(false);
  });

  it('neither asks nor tracks someone who is not field staff', async () => {
    const { phone, qrPayload } = await startStaffPhone();

    await completeScanAt(phone, qrPayload, toTestInstant('09:00'));

    expect(await phone.findByText('Scan to check out')).toBeVisible();
    expect(await phone.device.locationTracker.isRunning()).toBe(false);
  });

  it('is offered on Today to a manager who signs in while checked in', async () => {
    const { owner, checkpoint } = await createFieldWorkplace();
    const manager = await createStaff(owner, { role: 'manager', isField: true });
    await syncScan(manager, checkpoint, toTestInstant('09:00'));
    const phone = await startPhone(manager);

    await phone.press('Location sharing is off');
    await phone.press('Agree and turn on');

    expect(await phone.findByText(TRACKING_BANNER)).toBeVisible();
  });

  it('resumes on an offline launch after the system ended the task', async () => {
    const workplace = await startFieldPhone();
    const { phone } = workplace;
    await phone.setNetwork('offline');
    await startTracking(workplace);
    await phone.device.locationTracker.stop();

    await phone.restartApp();

    await waitForTracker(phone, 'running');
  });
});

describe('with background location denied', () => {
  async function denyBackgroundLocation() {
    const workplace = await startFieldPhone(({ location }) =>
      location.setBackgroundPermission('undetermined', 'blocked'),
    );
    await completeScanAt(workplace.phone, workplace.qrPayload, toTestInstant('09:00'));
    await workplace.phone.press('Agree and turn on');

    return workplace;
  }

  it("shows the owner the reason and the scan's position", async () => {
    const { owner } = await denyBackgroundLocation();
    const ownerPhone = await startPhone(owner);

    await ownerPhone.openTab('More');
    await ownerPhone.press('Field map');

    expect(await ownerPhone.findByText(/You see only scans and selfies/)).toBeVisible();
    expect(ownerPhone.getByTestId('map-marker')).toHaveAccessibleName('Arif Sheikh');
  });

  it('starts on the return from Settings', async () => {
    const { phone } = await denyBackgroundLocation();
    await phone.press('Open Settings');

    phone.device.location.setBackgroundPermission('granted');
    await phone.leaveAndReturn();

    await waitForTracker(phone, 'running');
  });
});

it('reports no location setting before check-in', async () => {
  const { phone } = await startFieldPhone();

  await act(() => phone.device.periodicTask.run());

  expect(phone.requests).not.toContainEqual(expect.stringContaining('/tracking-status'));
});

describe('pings', () => {
  it('are sent once in 10 minutes, however often the system delivers a fix', async () => {
    const workplace = await startTrackedPhone();

    await emitFixes(workplace.phone, ['09:01', '09:02', '09:10', '09:11', '09:12']);

    expect(await fetchPingCount(workplace)).toBe(3);
  });

  it('wait in one row of the queue, and add nothing to the badge', async () => {
    const { phone } = await startTrackedPhone();
    await phone.setNetwork('offline');
    await emitFixes(phone, ['09:10', '09:20', '09:30']);
    expect(phone.getByRole('tab', { name: 'Home' })).toHaveTextContent('Home');

    await phone.press(TRACKING_BANNER);

    expect(await phone.findByLabelText('3 locations, Since 22 September, 09:10')).toBeVisible();
  });

  it('of an offline check-in arrive after a restart and a reconnection', async () => {
    const workplace = await startFieldPhone();
    const { phone } = workplace;
    await phone.setNetwork('offline');
    await startTracking(workplace);
    await emitFixes(phone, ['09:10', '09:20']);
    await phone.restartApp();
    await phone.findByText('2 locations are waiting for internet');

    await phone.setNetwork('online');
    await phone.waitForRemoval(/waiting for internet/);

    expect(await fetchPingCount(workplace)).toBe(3);
  });
});

describe('stopping', () => {
  it.each([
    [
      'at check-out',
      ({ phone, qrPayload }) => completeScanAt(phone, qrPayload, toTestInstant('18:00')),
    ],
    ["at the workday's end", () => setTime('2026-09-23T00:00:00+05:30')],
    [
      'when the field flag is removed',
      ({ owner, staff }) => owner.api.patch(`/staff/${staff.staffId}`, { isField: false }),
    ],
    ['at sign-out', ({ phone }) => phone.signOut()],
  ])('happens %s', async (_case, endDuty) => {
    const workplace = await startTrackedPhone();

    await endDuty(workplace);

    await waitForTracker(workplace.phone, 'stopped');
  });
});
