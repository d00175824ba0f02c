/** Installed apps update late, so the core routes must keep accepting and returning these names. */
import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  buildPunch,
  createUser,
  createWorkplace,
  generatePhone,
  getAttendanceDay,
  insertRow,
  OUTLET_POSITION,
  scanCheckpoint,
  startTestServer,
  syncPunches,
} from '../../test';

const server = await startTestServer();

const ANY_TEXT = expect.any(String);

function buildStaffFields() {
  return {
    name: 'Pooja Verma',
    phone: generatePhone(),
    role: 'staff',
    isField: true,
    payType: 'daily',
    ratePaise: 600_00,
    otRatePerHourPaise: 80_00,
    joinDate: '2026-09-01',
  };
}

it('returns a business', async () => {
  const { client, userId } = await createUser(server);
  const fields = { name: 'Sharma Sweets', payCycleDay: 7 };

  const { body } = await client.post('/businesses', { ...fields, ownerName: 'Anil Sharma' });

  expect(body).toMatchObject({
    ...fields,
    id: ANY_TEXT,
    ownerId: userId,
    currency: 'INR',
    createdAt: '2026-09-22T03:30:00.000Z',
  });
});

it('returns an outlet', async () => {
  const { client, businessId } = (await createWorkplace(server)).owner;
  const fields = {
    name: 'Palasia',
    address: '12 MG Road',
    ...OUTLET_POSITION,
    radiusM: 200,
    shiftStart: '10:00',
    shiftEnd: '19:00',
    graceMin: 10,
    weeklyOff: [1],
  };

  const { body } = await client.post(`/businesses/${businessId}/outlets`, fields);

  expect(body).toMatchObject({ ...fields, id: ANY_TEXT, businessId });
});

it('returns a checkpoint', async () => {
  const { client, outletId } = (await createWorkplace(server)).owner;

  const { body } = await client.post(`/outlets/${outletId}/checkpoints`, { name: 'Store room' });

  expect(body).toMatchObject({
    id: ANY_TEXT,
    outletId,
    name: 'Store room',
    secret: ANY_TEXT,
    lat: null,
    lng: null,
    relocateUntil: null,
    active: true,
  });
});

it('returns an invited staff record', async () => {
  const { client, businessId, outletId } = (await createWorkplace(server)).owner;
  const fields = buildStaffFields();

  const { body } = await client.post(`/outlets/${outletId}/staff`, fields);

  expect(body).toMatchObject({
    ...fields,
    id: ANY_TEXT,
    businessId,
    outletId,
    userId: null,
    status: 'invited',
    inviteCode: ANY_TEXT,
  });
});

it('returns the staff record of an accepted invite', async () => {
  const { owner } = await createWorkplace(server);
  const { client, userId } = await createUser(server);
  const fields = buildStaffFields();
  const invite = await owner.client.post(`/outlets/${owner.outletId}/staff`, fields);

  const { body } = await client.post('/invites/accept', { inviteCode: invite.body.inviteCode });

  expect(body).toMatchObject({ ...fields, id: invite.body.id, userId, status: 'active' });
});

it('returns punch results', async () => {
  const workplace = await createWorkplace(server);
  const punches = [buildPunch(workplace, '08:50', { lat: 23 }), buildPunch(workplace, '09:00')];

  expect(await syncPunches(server, workplace.staff, punches)).toEqual([
    { id: punches[0].id, status: 'rejected', reason: 'moved' },
    { id: punches[1].id, status: 'valid', kind: 'in' },
  ]);
});

it('returns an attendance day', async () => {
  const workplace = await createWorkplace(server);
  await scanCheckpoint(server, workplace, '09:00');
  await scanCheckpoint(server, workplace, '18:40');

  expect(await getAttendanceDay(workplace.staff)).toMatchObject({
    staffId: workplace.staff.staffId,
    date: '2026-09-22',
    firstIn: '2026-09-22T03:30:00.000Z',
    lastOut: '2026-09-22T13:10:00.000Z',
    workedMin: 580,
    class: 'full',
    overtimeMin: 40,
    late: false,
  });
});

it('returns leave types', async () => {
  const { client } = await createUser(server);
  const business = await client.post('/businesses', { name: 'Sharma Sweets', ownerName: 'Anil' });
  const businessId = business.body.id;

  const { body } = await client.get(`/businesses/${businessId}/leave-types`);

  expect(body.leaveTypes).toContainEqual(
    expect.objectContaining({ id: ANY_TEXT, businessId, name: 'sick', paid: true, yearlyQuota: 6 }),
  );
});

it('returns a decided leave request', async () => {
  const { owner, staff } = await createWorkplace(server);
  const { businessId, staffId } = staff;
  const leaveType = await insertRow(server, 'leaveTypes', {
    businessId,
    name: 'sick',
    paid: false,
  });
  const fields = {
    id: randomUUID(),
    staffId,
    leaveTypeId: leaveType.id,
    from: '2026-09-24',
    to: '2026-09-24',
    halfDay: true,
    reason: 'Dentist',
  };
  const decision = { status: 'approved', note: 'Get well' };
  await staff.client.post('/leave-requests', fields);

  const { body } = await owner.client.post(`/leave-requests/${fields.id}/decision`, decision);

  expect(body).toMatchObject({ ...fields, ...decision, decidedBy: ANY_TEXT });
});

it('returns advances', async () => {
  const { owner, staff } = await createWorkplace(server);
  const { staffId } = staff;
  const fields = {
    id: randomUUID(),
    amountPaise: 5000_00,
    date: '2026-09-10',
    recoverPerMonthPaise: 2000_00,
  };
  await owner.client.post(`/staff/${staffId}/advances`, fields);

  const { body } = await owner.client.get(`/staff/${staffId}/advances`);

  expect(body.advances).toMatchObject([{ ...fields, staffId, balancePaise: 5000_00 }]);
});

it('returns a final payroll run', async () => {
  const { owner, staff } = await createWorkplace(server);
  const { staffId, outletId } = staff;
  const runPath = `/outlets/${outletId}/payroll-runs/2026-08`;
  await owner.client.post(`${runPath}/finalise`, { expectedTotalNetPaise: 0 }).expect(200);

  const { body } = await owner.client.get(runPath);

  expect(body).toMatchObject({
    id: ANY_TEXT,
    outletId,
    month: '2026-08',
    status: 'final',
    totalNetPaise: 0,
    payslips: [
      {
        id: ANY_TEXT,
        runId: body.id,
        staffId,
        grossPaise: 0,
        otPayPaise: 0,
        unpaidLeaveDeductionPaise: 0,
        advanceDeductionPaise: 0,
        adjustmentsPaise: 0,
        netPaise: 0,
        pdfUrl: ANY_TEXT,
        sentAt: null,
      },
    ],
  });
});
