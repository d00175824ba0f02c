import { createCheckpoint, setTime } from './test';
import { fetchAttendanceDay } from './test/attendance';
import {
  buildQrPayload,
  completeScanAt,
  POSITION_2_KM_AWAY,
  scanCode,
  startStaffPhone,
} from './test/scanning';

describe('confirming a scan without the server', () => {
  it('acceptance check 6: shows a pending badge of 1, which clears after reconnecting', async () => {
    const { phone, qrPayload, staff } = await startStaffPhone();
    await phone.setNetwork('offline');
    await completeScanAt(phone, qrPayload, '2026-09-22T09:02:00+05:30');
    expect(phone.getByRole('tab', { name: 'Home' })).toHaveTextContent('1Home');
    expect(phone.getByText('1 scan saved on this phone, not sent yet')).toBeVisible();
    await setTime('2026-09-22T11:00:00+05:30');

    await phone.setNetwork('online');
    await phone.waitForRemoval(/not sent yet/);

    expect(phone.getByRole('tab', { name: 'Home' })).toHaveTextContent('Home');
    expect(await fetchAttendanceDay(staff)).toMatchObject({ firstIn: '2026-09-22T03:32:00.000Z' });
  });

  it.each(['offline', 'hanging'])('starts and scans while the network is %s', async (condition) => {
    const { phone, qrPayload } = await startStaffPhone();
    await phone.setNetwork(condition);
    await phone.restartApp();

    await scanCode(phone, qrPayload);

    // Shorter than the request timeout, so that waiting for a hanging request fails the test.
    expect(await phone.findByText('Saved on this phone', {}, { timeout: 10_000 })).toBeVisible();
    expect(phone.getByRole('heading', { name: 'Checked in 09:00' })).toBeVisible();
  });

  it('saves a scan when no checkpoints are cached', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    await phone.setNetwork('offline');
    await phone.closeApp();
    await phone.device.storage.removeItem('persist:scanContext');
    await phone.restartApp();

    await scanCode(phone, qrPayload);

    expect(await phone.findByText('Scan saved 09:00')).toBeVisible();
  });

  it('changes to Received when the server answers', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    await phone.setNetwork('offline');
    await scanCode(phone, qrPayload);
    await phone.findByText('Saved on this phone');

    await phone.setNetwork('online');

    expect(await phone.findByText('Received')).toBeVisible();
  });

  it('withdraws the confirmation when the server then rejects the scan', async () => {
    const { phone, qrPayload, owner, checkpoint } = await startStaffPhone();
    await phone.setNetwork('offline');
    await owner.api.post(`/checkpoints/${checkpoint.id}/revoke`);
    await setTime('2026-09-22T09:05:00+05:30');
    await scanCode(phone, qrPayload);
    await phone.findByRole('heading', { name: 'Checked in 09:05' });

    await phone.setNetwork('online');

    expect(await phone.findByText('Scan not accepted')).toBeVisible();
    expect(phone.getByText(/This is an old code/)).toBeVisible();
  });
});

describe('offline validation', () => {
  it('does not confirm a secret that matches no cached hash', async () => {
    const { phone, checkpoint } = await startStaffPhone();
    await phone.setNetwork('offline');

    await scanCode(phone, buildQrPayload({ id: checkpoint.id, secret: 'another-secret' }));

    expect(await phone.findByText('Scan not confirmed')).toBeVisible();
    expect(phone.getByText(/This is an old code/)).toBeVisible();
  });

  it('queues a scan that is too far away, without checking the person in', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    await phone.setNetwork('offline');
    phone.device.location.setPosition(POSITION_2_KM_AWAY);

    await completeScanAt(phone, qrPayload, '2026-09-22T09:00:00+05:30');

    expect(phone.getByText('Not checked in yet')).toBeVisible();
    expect(phone.getByText('1 scan saved on this phone, not sent yet')).toBeVisible();
  });

  it('is overruled by the server for a checkpoint newer than the cache', async () => {
    const { phone, owner } = await startStaffPhone();
    await phone.setNetwork('offline');
    await scanCode(phone, buildQrPayload(await createCheckpoint(owner, { name: 'Store room' })));
    await phone.findByText('Scan not confirmed');

    await phone.setNetwork('online');

    expect(await phone.findByRole('heading', { name: 'Checked in 09:00' })).toBeVisible();
  });
});

describe('in or out while offline', () => {
  it.each(['online', 'offline'])(
    'checks out after a restart that follows an %s check-in',
    async (condition) => {
      const { phone, qrPayload } = await startStaffPhone();
      await phone.setNetwork(condition);
      await completeScanAt(phone, qrPayload, '2026-09-22T09:00:00+05:30');
      await phone.setNetwork('offline');
      await phone.restartApp();
      await setTime('2026-09-22T18:00:00+05:30');

      await scanCode(phone, qrPayload);

      expect(await phone.findByRole('heading', { name: 'Checked out' })).toBeVisible();
    },
  );

  it('counts a received check-in that the cache predates', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    await phone.restartApp();
    const staleCache = await phone.device.storage.getItem('persist:scanContext');
    await scanCode(phone, qrPayload);
    await phone.findByText('Received');
    await phone.setNetwork('offline');
    await phone.closeApp();
    await phone.device.storage.setItem('persist:scanContext', staleCache);

    await phone.restartApp();

    expect(await phone.findByText('Scan to check out')).toBeVisible();
  });

  it('checks out of a night shift on the next date', async () => {
    const { phone, qrPayload } = await startStaffPhone({
      outlet: { shiftStart: '22:00', shiftEnd: '06:00' },
    });
    await phone.setNetwork('offline');
    await completeScanAt(phone, qrPayload, '2026-09-22T22:00:00+05:30');
    await setTime('2026-09-23T06:00:00+05:30');

    await scanCode(phone, qrPayload);

    expect(await phone.findByRole('heading', { name: 'Checked out' })).toBeVisible();
    expect(phone.getByText('Worked 8 h today')).toBeVisible();
  });

  it('checks in days after a check-in that had no check-out', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    await phone.setNetwork('offline');
    await completeScanAt(phone, qrPayload, '2026-09-22T09:00:00+05:30');
    await setTime('2026-09-26T09:10:00+05:30');

    await scanCode(phone, qrPayload);

    expect(await phone.findByRole('heading', { name: 'Checked in 09:10' })).toBeVisible();
  });
});
