import { registerBackgroundTasks } from '@dinbahi/app/src/tasks/registerBackgroundTasks';
import { act, waitFor } from '@testing-library/react-native';

import { createCheckpoint, createOwner, createStaff } from './builders';
import { setTime, startPhone } from './phone';
import { buildQrPayload, completeScanAt } from './scanning';

export const TRACKING_BANNER = 'Your location is being shared';

/** Converts `HH:mm` on the test date, in Indian Standard Time, to an ISO instant. */
export function toTestInstant(time: string) {
  return `2026-09-22T${time}:00+05:30`;
}

export async function createFieldWorkplace() {
  const owner = await createOwner();
  const checkpoint = await createCheckpoint(owner);
  const staff = await createStaff(owner, { name: 'Arif Sheikh', isField: true });

  return { owner, checkpoint, staff, qrPayload: buildQrPayload(checkpoint) };
}

export async function startFieldPhone(prepareDevice = undefined) {
  const workplace = await createFieldWorkplace();
  const phone = await startPhone(workplace.staff, prepareDevice);
  registerBackgroundTasks(phone.getRuntime());
  await phone.findByText('Scan to check in');

  return { ...workplace, phone };
}

/** Checks in at 09:00 and accepts the disclosure. */
export async function startTracking({ phone, qrPayload }) {
  await completeScanAt(phone, qrPayload, toTestInstant('09:00'));
  await phone.press('Agree and turn on');
  await phone.findByText(TRACKING_BANNER);
}

export async function startTrackedPhone() {
  const workplace = await startFieldPhone();
  await startTracking(workplace);

  return workplace;
}

export async function emitFixes({ device }, times: string[]) {
  for (const time of times) {
    await setTime(toTestInstant(time));
    await act(() => device.locationTracker.emitFix());
  }
}

export function waitForTracker({ device }, expectedState: 'running' | 'stopped') {
  return waitFor(() =>
    expect(device.locationTracker.getNotification() ? 'running' : 'stopped').toBe(expectedState),
  );
}

/** The count includes the position of each scan. */
export async function fetchPingCount({ owner, staff }) {
  const { pingCount } = await owner.api.get(`/staff/${staff.staffId}/trails/2026-09-22`);

  return pingCount;
}
