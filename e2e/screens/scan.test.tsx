import { createCheckpoint, createOwner, createStaff, setTime, startPhone } from './test';
import { fetchAttendanceDay } from './test/attendance';
import { openMoreScreen } from './test/navigation';
import {
  buildQrPayload,
  completeScanAt,
  POSITION_2_KM_AWAY,
  scanCode,
  startStaffPhone,
} from './test/scanning';

describe('Home', () => {
  it('tells a staff member with no scans what to do', async () => {
    const { phone } = await startStaffPhone();

    expect(phone.getByText('Vijay Nagar · Shift 09:00–18:00')).toBeVisible();
    expect(phone.getByText('Scan the code at your workplace')).toBeVisible();
  });

  it('counts the time since the check-in', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    await completeScanAt(phone, qrPayload, '2026-09-22T09:02:00+05:30');

    await setTime('2026-09-22T14:37:00+05:30');

    expect(await phone.findByLabelText('5:35 of 9 hours')).toBeVisible();
    expect(phone.getByText('Scan to check out')).toBeVisible();
    expect(phone.getByLabelText('Checked in, Front door, 09:02')).toBeVisible();
  });

  it('opens from More for a manager', async () => {
    const owner = await createOwner();
    const checkpoint = await createCheckpoint(owner);
    const phone = await startPhone(await createStaff(owner, { role: 'manager' }));
    await phone.openTab(/More/);
    await phone.press('Scan in or out');

    await scanCode(phone, buildQrPayload(checkpoint));

    expect(await phone.findByRole('heading', { name: 'Checked in 09:00' })).toBeVisible();
  });
});

describe('scanning online', () => {
  it('acceptance check 3: records a scan at 09:05 as a check-in that is not late', async () => {
    const { phone, qrPayload, staff } = await startStaffPhone();
    await setTime('2026-09-22T09:05:00+05:30');

    await scanCode(phone, qrPayload);

    expect(await phone.findByText('Received')).toBeVisible();
    expect(phone.getByRole('heading', { name: 'Checked in 09:05' })).toBeVisible();
    expect(phone.getByText('On time')).toBeVisible();
    expect(await fetchAttendanceDay(staff)).toMatchObject({
      late: false,
      punches: [{ kind: 'in' }],
    });
  });

  it('shows how late a check-in is', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    await setTime('2026-09-22T09:16:00+05:30');

    await scanCode(phone, qrPayload);

    expect(await phone.findByText('Late by 16 min')).toBeVisible();
  });

  it('acceptance check 5: classifies 09:00 to 13:45 as a half day', async () => {
    const { phone, qrPayload, staff } = await startStaffPhone();
    await completeScanAt(phone, qrPayload, '2026-09-22T09:00:00+05:30');
    await setTime('2026-09-22T13:45:00+05:30');

    await scanCode(phone, qrPayload);

    expect(await phone.findByText('Received')).toBeVisible();
    expect(phone.getByRole('heading', { name: 'Checked out' })).toBeVisible();
    expect(phone.getByText('Worked 4 h 45 min today')).toBeVisible();
    expect(await fetchAttendanceDay(staff)).toMatchObject({ class: 'half', workedMin: 285 });
  });

  it('reports a repeat within 2 minutes as already scanned', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    await completeScanAt(phone, qrPayload, '2026-09-22T09:00:00+05:30');
    await setTime('2026-09-22T09:01:30+05:30');

    await scanCode(phone, qrPayload);

    expect(await phone.findByText('Already scanned')).toBeVisible();
    expect(phone.getByText('You came in at 09:00')).toBeVisible();
  });

  it('acceptance check 4: rejects a scan 2 km from the checkpoint as moved', async () => {
    const { phone, qrPayload, staff } = await startStaffPhone();
    phone.device.location.setPosition(POSITION_2_KM_AWAY);

    await scanCode(phone, qrPayload);

    expect(await phone.findByText('Scan not accepted')).toBeVisible();
    expect(phone.getByText(/too far from where this code belongs/)).toBeVisible();
    expect((await fetchAttendanceDay(staff)).punches).toMatchObject([{ reason: 'moved' }]);
  });

  it('points to a weak signal when an inaccurate fix is too far away', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    phone.device.location.setPosition({ ...POSITION_2_KM_AWAY, accuracyM: 2500 });

    await scanCode(phone, qrPayload);

    expect(await phone.findByText('Your location signal is weak')).toBeVisible();
  });

  it('acceptance check 4: accepts a scan 2 km away after Allow relocation, and fixes the checkpoint there', async () => {
    const { phone, qrPayload, owner } = await startStaffPhone();
    phone.device.location.setPosition(POSITION_2_KM_AWAY);
    await scanCode(phone, qrPayload);
    await phone.findByText('Scan not accepted');
    const ownerPhone = await openMoreScreen(owner, 'Checkpoints');
    await ownerPhone.press(/^Front door/);
    await ownerPhone.press(/^Allow relocation/);
    await ownerPhone.press('Allow for 30 minutes');
    await ownerPhone.findByText('Unlocked for 30:00');

    await phone.press('Scan again');
    await phone.scanQrCode(qrPayload);

    expect(await phone.findByText('Received')).toBeVisible();
    expect(await ownerPhone.findByText('Fixed where it was last moved')).toBeVisible();
    expect(await owner.api.get(`/outlets/${owner.outletId}/checkpoints`)).toMatchObject({
      checkpoints: [{ ...POSITION_2_KM_AWAY, relocateUntil: null }],
    });
  });
});

describe('announcing the result', () => {
  it('speaks a check-in once, with the success haptic', async () => {
    const { phone, qrPayload } = await startStaffPhone();

    await completeScanAt(phone, qrPayload, '2026-09-22T09:02:00+05:30');

    expect(phone.device.speech.utterances).toEqual([
      { text: 'Checked in 09:02', languageCode: 'en' },
    ]);
    expect(phone.device.haptics.played).toEqual(['success']);
  });

  it('speaks the reason of a rejection, with the error haptic', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    phone.device.location.setPosition({ isMocked: true });

    await completeScanAt(phone, qrPayload, '2026-09-22T09:02:00+05:30');

    expect(phone.device.speech.utterances[0].text).toContain('fake location');
    expect(phone.device.haptics.played[0]).toBe('error');
  });

  it('speaks Hindi when the app is in Hindi', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    phone.device.locale.setLanguageCodes(['hi']);
    await phone.restartApp();

    await phone.press('आते समय स्कैन करें');
    await phone.scanQrCode(qrPayload);
    await phone.press('हो गया');

    expect(phone.device.speech.utterances).toEqual([
      { text: 'आप 09:00 बजे आए', languageCode: 'hi' },
    ]);
  });

  it('stays silent after speech is switched off in Me', async () => {
    const { phone, qrPayload } = await startStaffPhone();
    await phone.openTab('Me');
    await phone.press(/^Speak/);
    await phone.openTab('Home');

    await completeScanAt(phone, qrPayload, '2026-09-22T09:02:00+05:30');

    expect(phone.device.speech.utterances).toEqual([]);
  });
});
