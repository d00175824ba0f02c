import { randomUUID } from 'node:crypto';

import { startPhoneOnTab } from './navigation';

/** Sends paid casual leave for `staff`. It is pending if they send it, else approved. */
export async function sendCasualLeave(sender, staff, from, to = from) {
  const { leaveTypes } = await sender.api.get(`/businesses/${staff.businessId}/leave-types`);
  const { id: leaveTypeId } = leaveTypes.find(({ name, paid }) => name === 'casual' && paid);

  return sender.api.post('/leave-requests', {
    id: randomUUID(),
    staffId: staff.staffId,
    leaveTypeId,
    from,
    to,
  });
}

/** Uses 5 of the 6 casual days. */
export function recordFiveCasualDays({ owner, staff }) {
  return sendCasualLeave(owner, staff, '2026-08-03', '2026-08-07');
}

export async function listStoredLeave(staff) {
  const { leaveRequests } = await staff.api.get(`/staff/${staff.staffId}/leave-requests`);
  return leaveRequests;
}

export async function openLeaveTab(staff) {
  const phone = await startPhoneOnTab(staff, 'Leave');
  await phone.findByText(/Days left in 2026|Leave is without pay/);

  return phone;
}

export async function pickLeaveDates(phone, from, to = from) {
  await phone.pickDateOrTime('First day', from);
  await phone.pickDateOrTime('Last day', to);
}

export async function applyForLeave(phone, from, to = from) {
  await phone.press('Apply for leave');
  await pickLeaveDates(phone, from, to);
  await phone.press('Send request');
  await phone.waitForRemoval('Send request');
}
