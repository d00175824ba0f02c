import { randomUUID } from 'node:crypto';

import { listLeaveBalances } from '@dinbahi/domain/leave';

import { createWorkplace, insertRow } from '../../../../test';

/** Creates a workplace whose business has casual leave, paid (6 days unless set) and unpaid. */
export async function createLeaveWorkplace(server, { yearlyQuota = 6, ...options } = {}) {
  const workplace = await createWorkplace(server, options);
  const columns = { businessId: workplace.owner.businessId, name: 'casual' };

  return {
    ...workplace,
    paidType: await insertRow(server, 'leaveTypes', { ...columns, paid: true, yearlyQuota }),
    unpaidType: await insertRow(server, 'leaveTypes', { ...columns, paid: false }),
  };
}

/** Builds a request for paid leave, on Monday 28 September 2026 unless `fields` set the dates. */
function buildLeave({ staff, paidType }, { from = '2026-09-28', ...fields } = {}) {
  return {
    id: randomUUID(),
    staffId: staff.staffId,
    leaveTypeId: paidType.id,
    from,
    to: from,
    ...fields,
  };
}

export function sendLeave(workplace, fields = {}, sender = workplace.staff) {
  return sender.client.post('/leave-requests', buildLeave(workplace, fields));
}

export async function createPendingLeave(workplace, fields = {}) {
  return (await sendLeave(workplace, fields).expect(201)).body;
}

export async function createApprovedLeave(workplace, fields = {}) {
  return (await sendLeave(workplace, fields, workplace.owner).expect(201)).body;
}

export function decideLeave({ client }, { id }, status, note = undefined) {
  return client.post(`/leave-requests/${id}/decision`, { status, note });
}

export function cancelLeave({ client }, { id }) {
  return client.post(`/leave-requests/${id}/cancel`);
}

export function setQuota({ client }, { id, businessId }, yearlyQuota) {
  return client.patch(`/businesses/${businessId}/leave-types/${id}`, { yearlyQuota });
}

export async function getRemainingDays({ staff }, year = 2026) {
  const { body } = await staff.client.get(`/staff/${staff.staffId}/leave-context`).expect(200);
  return listLeaveBalances(body, `${year}-01-01`)[0].remainingDays;
}
