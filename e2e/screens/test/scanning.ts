import { encodeCheckpointCode } from '@dinbahi/domain/attendance';

import { createCheckpoint, createOwner, createStaff, OUTLET_POSITION } from './builders';
import { setTime, startPhone } from './phone';

export const SCAN_BUTTON = /^Scan( to check (in|out))?$/;
export const POSITION_2_KM_AWAY = { ...OUTLET_POSITION, lat: OUTLET_POSITION.lat + 0.018 };

export function buildQrPayload({ id, secret }) {
  return encodeCheckpointCode({ checkpointId: id, secret });
}

/** Starts a staff member's phone on Home, at an outlet with one checkpoint. */
export async function startStaffPhone({ outlet = {} } = {}) {
  const owner = await createOwner({ outlet });
  const checkpoint = await createCheckpoint(owner);
  const staff = await createStaff(owner);
  const phone = await startPhone(staff);
  await phone.findByText('Scan to check in');

  return { owner, checkpoint, staff, phone, qrPayload: buildQrPayload(checkpoint) };
}

/** Opens the scanner from Home and scans, leaving the result on screen. */
export async function scanCode(phone, qrPayload: string) {
  await phone.press(SCAN_BUTTON);
  await phone.scanQrCode(qrPayload);
}

/** Scans at the ISO instant `time`, and returns to Home. */
export async function completeScanAt(phone, qrPayload: string, time: string) {
  await setTime(time);
  await scanCode(phone, qrPayload);
  await phone.press('Done');
}
