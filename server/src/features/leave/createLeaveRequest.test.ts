import { describe, expect, it } from 'vitest';

import { createStaff, insertFinalAugustRun, insertRow, startTestServer } from '../../../test';
import {
  createApprovedLeave,
  createLeaveWorkplace,
  createPendingLeave,
  decideLeave,
  sendLeave,
} from './test/builders';

const server = await startTestServer();

it('stores a request as pending', async () => {
  const workplace = await createLeaveWorkplace(server);

  const request = await createPendingLeave(workplace, { to: '2026-09-29', reason: 'भाई की शादी' });

  expect(request).toMatchObject({
    staffName: 'Ravi Kumar',
    leaveName: 'casual',
    paid: true,
    from: '2026-09-28',
    to: '2026-09-29',
    halfDay: false,
    dayCount: 2,
    reason: 'भाई की शादी',
    status: 'pending',
    decidedBy: null,
  });
});

it('accepts past days', async () => {
  const workplace = await createLeaveWorkplace(server);

  const request = await createPendingLeave(workplace, { from: '2026-09-01' });

  expect(request.status).toBe('pending');
});

it('notifies the owner and the manager', async () => {
  const workplace = await createLeaveWorkplace(server);
  const manager = await createStaff(server, workplace.owner, { role: 'manager' });

  await createPendingLeave(workplace);

  expect(Object.fromEntries(server.pushes.map(({ userId, data }) => [userId, data.type]))).toEqual({
    [workplace.owner.userId]: 'leave_requested',
    [manager.userId]: 'leave_requested',
  });
});

it('approves leave that a supervisor records', async () => {
  const workplace = await createLeaveWorkplace(server);

  const request = await createApprovedLeave(workplace);

  expect(request).toMatchObject({ status: 'approved', decidedByName: 'Anil Agrawal' });
});

it("keeps a manager's own request pending", async () => {
  const workplace = await createLeaveWorkplace(server, { staff: { role: 'manager' } });

  const { body } = await sendLeave(workplace).expect(201);

  expect(body.status).toBe('pending');
});

describe('a repeated id', () => {
  it('returns the stored request with its current status', async () => {
    const workplace = await createLeaveWorkplace(server);
    const request = await createPendingLeave(workplace);
    await decideLeave(workplace.owner, request, 'rejected').expect(200);

    const { body } = await sendLeave(workplace, { id: request.id }).expect(201);

    expect(body.status).toBe('rejected');
  });

  it('notifies once', async () => {
    const workplace = await createLeaveWorkplace(server);
    const { id } = await createPendingLeave(workplace);

    await sendLeave(workplace, { id }).expect(201);

    expect(server.pushes).toHaveLength(1);
  });

  it("is refused if it is another person's", async () => {
    const { id } = await createPendingLeave(await createLeaveWorkplace(server));

    const { body } = await sendLeave(await createLeaveWorkplace(server), { id }).expect(400);

    expect(body.error.fieldErrors).toEqual({ id: 'already_used' });
  });
});

describe('dates', () => {
  it.each([
    [{ to: '2026-09-27' }, { to: 'date_before_start' }],
    [{ to: '2028-01-01' }, { to: 'date_range_too_long' }],
    [{ to: '2026-09-31' }, { to: 'invalid_date' }],
    [{ to: '2026-09-29', halfDay: true }, { halfDay: 'half_day_needs_one_date' }],
    [{ from: '2024-12-31' }, { from: 'date_before_joining' }],
  ])('%j gives the field errors %j', async (fields, expectedErrors) => {
    const { body } = await sendLeave(await createLeaveWorkplace(server), fields).expect(400);

    expect(body.error.fieldErrors).toEqual(expectedErrors);
  });

  it.each([
    ['a pending', createPendingLeave],
    ['an approved', createApprovedLeave],
  ])('may not overlap %s request', async (_status, createLeave) => {
    const workplace = await createLeaveWorkplace(server);
    await createLeave(workplace, { to: '2026-09-29' });

    const { body } = await sendLeave(workplace, { from: '2026-09-29', to: '2026-09-30' }).expect(
      409,
    );

    expect(body.error.code).toBe('leave_overlaps');
  });

  it('may repeat those of a rejected request', async () => {
    const workplace = await createLeaveWorkplace(server);
    await decideLeave(workplace.owner, await createPendingLeave(workplace), 'rejected').expect(200);

    await sendLeave(workplace).expect(201);
  });

  it('must include a working day', async () => {
    const workplace = await createLeaveWorkplace(server);

    const { body } = await sendLeave(workplace, { from: '2026-09-27' }).expect(409);

    expect(body.error.code).toBe('leave_has_no_working_day');
  });

  it('may not lie before the latest final pay period', async () => {
    const workplace = await createLeaveWorkplace(server);
    await insertFinalAugustRun(server, workplace.owner);

    const { body } = await sendLeave(workplace, { from: '2026-07-31' }).expect(409);

    expect(body.error.code).toBe('payroll_period_closed');
  });
});

describe.each(['daily', 'hourly'])('%s pay', (payType) => {
  it('excludes paid leave', async () => {
    const workplace = await createLeaveWorkplace(server, { staff: { pay: { payType } } });

    const { body } = await sendLeave(workplace).expect(409);

    expect(body.error.code).toBe('paid_leave_not_offered');
  });

  it('allows unpaid leave', async () => {
    const workplace = await createLeaveWorkplace(server, { staff: { pay: { payType } } });

    await sendLeave(workplace, { leaveTypeId: workplace.unpaidType.id }).expect(201);
  });

  it('excludes paid leave if it starts during the request', async () => {
    const workplace = await createLeaveWorkplace(server);
    await insertRow(server, 'payTerms', {
      staffId: workplace.staff.staffId,
      effectiveFrom: '2026-09-29',
      payType,
      ratePaise: 600_00,
      otRatePerHourPaise: 0,
    });

    const { body } = await sendLeave(workplace, { to: '2026-09-29' }).expect(409);

    expect(body.error.code).toBe('paid_leave_not_offered');
  });
});
