import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createWorkplace, getAttendanceDay, startTestServer } from '../../../test';

const server = await startTestServer();

const MONDAY = '2026-09-21';

function sendRequest(staff, fields = {}) {
  return staff.client.post('/correction-requests', {
    id: randomUUID(),
    staffId: staff.staffId,
    date: MONDAY,
    inTime: '09:00',
    outTime: '18:00',
    ...fields,
  });
}

async function createPendingRequest() {
  const workplace = await createWorkplace(server);
  const response = await sendRequest(workplace.staff).expect(201);
  return { ...workplace, id: response.body.id };
}

function decideRequest(person, id, status) {
  return person.client.post(`/correction-requests/${id}/decision`, { status });
}

it('changes nothing while a request is pending', async () => {
  const { staff } = await createPendingRequest();

  expect((await getAttendanceDay(staff, MONDAY)).class).toBe('absent');
});

it.each([
  ['approved', 'full'],
  ['rejected', 'absent'],
])('leaves the day of a request that is %s as %s', async (status, expectedClass) => {
  const { owner, staff, id } = await createPendingRequest();

  await decideRequest(owner, id, status).expect(200);

  expect((await getAttendanceDay(staff, MONDAY)).class).toBe(expectedClass);
});

it("does not count an approved request's break as worked", async () => {
  const { owner, staff } = await createWorkplace(server);
  const response = await sendRequest(staff, { breakMin: 60 }).expect(201);

  await decideRequest(owner, response.body.id, 'approved').expect(200);

  expect((await getAttendanceDay(staff, MONDAY)).workedMin).toBe(480);
});

it('notifies the owner once when a request is retried', async () => {
  const { owner, staff, id } = await createPendingRequest();

  await sendRequest(staff, { id }).expect(201);

  expect(server.pushes).toMatchObject([
    { userId: owner.userId, data: { type: 'correction_requested' } },
  ]);
});

it('notifies the person of the decision', async () => {
  const { owner, staff, id } = await createPendingRequest();

  await decideRequest(owner, id, 'approved');

  expect(server.pushes.at(-1)).toMatchObject({
    userId: staff.userId,
    data: { type: 'correction_decided', status: 'approved' },
  });
});

it('refuses a second pending request for one day', async () => {
  const { staff } = await createPendingRequest();

  const response = await sendRequest(staff).expect(409);

  expect(response.body.error.code).toBe('correction_request_pending');
});

it("refuses the id of another person's request", async () => {
  const { id } = await createPendingRequest();
  const { staff } = await createWorkplace(server);

  const response = await sendRequest(staff, { id }).expect(400);

  expect(response.body.error.fieldErrors).toEqual({ id: 'already_used' });
});

it('refuses to reverse a decision', async () => {
  const { owner, id } = await createPendingRequest();
  await decideRequest(owner, id, 'approved');

  const response = await decideRequest(owner, id, 'rejected').expect(409);

  expect(response.body.error.code).toBe('correction_request_decided');
});

it('supersedes a pending request when the owner corrects its day', async () => {
  const { owner, staff } = await createPendingRequest();
  const staffPath = `/staff/${staff.staffId}`;

  await owner.client.put(`${staffPath}/attendance/${MONDAY}/correction`, {
    class: 'half',
    reason: 'Left at noon',
  });

  const response = await staff.client.get(
    `${staffPath}/correction-requests?from=${MONDAY}&to=${MONDAY}`,
  );
  expect(response.body.correctionRequests).toMatchObject([{ status: 'superseded' }]);
});

it('does not let staff decide their own request', async () => {
  const { staff, id } = await createPendingRequest();

  expect((await decideRequest(staff, id, 'approved')).status).toBe(403);
});
