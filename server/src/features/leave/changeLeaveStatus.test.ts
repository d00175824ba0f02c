import { describe, expect, it } from 'vitest';

import { connectSocket, insertFinalAugustRun, startTestServer } from '../../../test';
import { getAttendanceDay } from '../../../test/punches';
import {
  cancelLeave,
  createApprovedLeave,
  createLeaveWorkplace,
  createPendingLeave,
  decideLeave,
} from './test/builders';

const server = await startTestServer();

async function createWorkplaceWithRequest(createLeave, fields = {}) {
  const workplace = await createLeaveWorkplace(server);
  return { ...workplace, request: await createLeave(workplace, fields) };
}

describe('a decision', () => {
  it.each(['approved', 'rejected'])('stores %s with its note and author', async (status) => {
    const { owner, request } = await createWorkplaceWithRequest(createPendingLeave);

    const { body } = await decideLeave(owner, request, status, 'Stock-taking week').expect(200);

    expect(body).toMatchObject({ status, note: 'Stock-taking week', decidedBy: owner.staffId });
  });

  it('notifies the staff member once, also when it is repeated', async () => {
    const { owner, staff, request } = await createWorkplaceWithRequest(createPendingLeave);

    await decideLeave(owner, request, 'approved').expect(200);
    await decideLeave(owner, request, 'approved').expect(200);

    expect(server.pushes.filter(({ userId }) => userId === staff.userId)).toMatchObject([
      { data: { type: 'leave_decided', status: 'approved', from: '2026-09-28' } },
    ]);
  });

  it('is audited', async () => {
    const { owner, staff, request } = await createWorkplaceWithRequest(createPendingLeave);

    await decideLeave(owner, request, 'rejected').expect(200);

    const entries = await server.db
      .selectFrom('auditEntries')
      .selectAll()
      .where('subjectStaffId', '=', staff.staffId)
      .execute();
    expect(entries).toMatchObject([
      { actorStaffId: owner.staffId, event: { action: 'leave_decided', status: 'rejected' } },
    ]);
  });

  it('publishes the topics that it changes', async () => {
    const { owner, staff, request } = await createWorkplaceWithRequest(createPendingLeave);
    const { changes } = await connectSocket(server, staff.token);

    await decideLeave(owner, request, 'approved').expect(200);

    await expect
      .poll(() => changes.map(({ topic }) => topic))
      .toEqual(['leave', 'attendance', 'payroll']);
  });

  it('is refused after the request was cancelled', async () => {
    const { owner, staff, request } = await createWorkplaceWithRequest(createPendingLeave);
    await cancelLeave(staff, request).expect(200);

    const { body } = await decideLeave(owner, request, 'approved').expect(409);

    expect(body.error.code).toBe('leave_already_decided');
  });

  it('is accepted from only one of two concurrent callers that disagree', async () => {
    const { owner, request } = await createWorkplaceWithRequest(createPendingLeave);

    const responses = await Promise.all([
      decideLeave(owner, request, 'approved'),
      decideLeave(owner, request, 'rejected'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it.each([
    ['approved', 409],
    ['rejected', 200],
  ])('of %s in a closed pay period answers %d', async (status, expectedStatus) => {
    const { owner, request } = await createWorkplaceWithRequest(createPendingLeave, {
      from: '2026-07-31',
    });
    await insertFinalAugustRun(server, owner);

    await decideLeave(owner, request, status).expect(expectedStatus);
  });
});

describe('cancelling', () => {
  it('is open to staff before approved leave starts', async () => {
    const { staff, request } = await createWorkplaceWithRequest(createApprovedLeave, {
      from: '2026-09-23',
    });

    const { body } = await cancelLeave(staff, request).expect(200);

    expect(body.status).toBe('cancelled');
  });

  it('is closed to staff from the first day of approved leave', async () => {
    const { staff, request } = await createWorkplaceWithRequest(createApprovedLeave, {
      from: '2026-09-22',
    });

    const { body } = await cancelLeave(staff, request).expect(409);

    expect(body.error.code).toBe('leave_already_started');
  });

  it('makes a past day absent again', async () => {
    const { owner, staff, request } = await createWorkplaceWithRequest(createApprovedLeave, {
      from: '2026-09-18',
    });

    await cancelLeave(owner, request).expect(200);

    expect((await getAttendanceDay(staff, '2026-09-18')).class).toBe('absent');
  });

  it('is refused for a rejected request', async () => {
    const { owner, staff, request } = await createWorkplaceWithRequest(createPendingLeave);
    await decideLeave(owner, request, 'rejected').expect(200);

    const { body } = await cancelLeave(staff, request).expect(409);

    expect(body.error.code).toBe('leave_already_decided');
  });

  it('is refused for approved leave in a closed pay period', async () => {
    const { owner, request } = await createWorkplaceWithRequest(createApprovedLeave, {
      from: '2026-07-31',
    });
    await insertFinalAugustRun(server, owner);

    const { body } = await cancelLeave(owner, request).expect(409);

    expect(body.error.code).toBe('payroll_period_closed');
  });
});
