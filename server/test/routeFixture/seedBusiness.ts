import { randomUUID } from 'node:crypto';

import {
  buildAdvanceBody,
  insertWorkedDays,
} from '../../src/features/payroll/test/createPayrollFixture';
import { uploadSelfie } from '../../src/features/selfies/test/builders';
import { createCheckpoint, createOutlet, createStaff, createUser } from '../builders';
import { postDocument } from '../documents';
import { buildPunch, syncPunches } from '../punches';
import { DRAFT_MONTH, FINAL_MONTH, PAST_DATE } from '../routeTable/RouteCase';

/** Resolves to the body of a response, which must be a success. */
async function readBody(request) {
  const { ok, status, body, req } = await request;
  if (!ok) {
    throw new Error(`${req.method} ${req.path} answered ${status} ${JSON.stringify(body)}`);
  }
  return body;
}

async function createRecord({ client }, path, body = {}) {
  return (await readBody(client.post(path, { id: randomUUID(), ...body }))).id;
}

/** Gives `person` one record of each kind, and returns their ids. */
async function seedPersonalRecords(server, person, { owner, checkpoint, leaveTypeId, payslips }) {
  const { staffId } = person;
  const staffPath = `/staff/${staffId}`;

  await syncPunches(server, person, [buildPunch({ staff: person, checkpoint }, '08:30')]);

  const answeredSelfieRequestId = await createRecord(owner, `${staffPath}/selfie-requests`);
  const path = `/selfie-requests/${answeredSelfieRequestId}`;
  await readBody(uploadSelfie(server, { staff: person, path }));

  const advanceId = await createRecord(owner, `${staffPath}/advances`, buildAdvanceBody());

  return {
    staffId,
    payslipId: payslips.find((payslip) => payslip.staffId === staffId).id,
    documentId: (await readBody(postDocument(owner, person))).id,
    answeredSelfieRequestId,
    selfieRequestId: await createRecord(owner, `${staffPath}/selfie-requests`),
    advanceId,
    unrepaidAdvanceId: await createRecord(owner, `${staffPath}/advances`, buildAdvanceBody()),
    repaymentId: await createRepayment(owner, advanceId),
    adjustmentId: await createAdjustment(owner, staffId),
    leaveRequestId: await createRecord(person, '/leave-requests', {
      staffId,
      leaveTypeId,
      from: '2026-10-05',
      to: '2026-10-05',
    }),
    correctionRequestId: await createRecord(person, '/correction-requests', {
      staffId,
      date: PAST_DATE,
      inTime: '09:00',
      outTime: '17:00',
    }),
  };
}

async function createRepayment({ client }, advanceId) {
  const repayment = { id: randomUUID(), amountPaise: 500_00, date: PAST_DATE };
  await readBody(client.post(`/advances/${advanceId}/repayments`, repayment));
  return repayment.id;
}

async function createAdjustment({ client }, staffId) {
  const adjustment = { id: randomUUID(), label: 'Bonus', amountPaise: 500_00 };
  await readBody(client.post(`/staff/${staffId}/payroll/${DRAFT_MONTH}/adjustments`, adjustment));
  return adjustment.id;
}

/** Finalises, sends and pays FINAL_MONTH. */
async function seedFinalRun({ db, clock }, { client }, outletId) {
  const runPath = `/outlets/${outletId}/payroll-runs/${FINAL_MONTH}`;
  const { totalNetPaise } = await readBody(client.get(runPath));
  const { payslips } = await readBody(
    client.post(`${runPath}/finalise`, { expectedTotalNetPaise: totalNetPaise }),
  );

  // The send route would start e-mail jobs, which change rows in the background.
  await db
    .updateTable('payslips')
    .set({ sentAt: clock.now(), emailStatus: 'sent' })
    .where(
      'id',
      'in',
      payslips.map(({ id }) => id),
    )
    .execute();
  const progress = await readBody(client.post(`${runPath}/payment-batches`, { method: 'cash' }));

  return { payslips, batchId: progress.latestPaymentBatchId };
}

/** Creates a business with a record of every kind. `owner` and `staffUser` may be existing users. */
export async function seedBusiness(server, { name, owner: existingOwner, staffUser }) {
  const owner = existingOwner ?? (await createUser(server));
  const businessId = await createRecord(owner, '/businesses', { name, ownerName: 'Anil Agrawal' });
  const businessPath = `/businesses/${businessId}`;
  const outlet = await createOutlet(server, { businessId });
  const { outletId } = outlet;
  const checkpoint = await createCheckpoint(server, outlet);

  // The records have no e-mail address, so an account's address is private to its user.
  const addStaff = (options) =>
    createStaff(server, outlet, { email: null, isField: true, ...options });
  const formerColumns = { status: 'inactive', endDate: '2026-09-10' };
  const staff = await addStaff({ user: staffUser, pay: { ratePaise: 31_234_00 } });
  const manager = await addStaff({ name: 'Meena', role: 'manager', pay: { ratePaise: 45_678_00 } });
  const formerStaff = await addStaff({ name: 'Farida', ...formerColumns });
  const formerManager = await addStaff({ name: 'Dinesh', role: 'manager', ...formerColumns });

  await insertWorkedDays(server, staff, { from: `${FINAL_MONTH}-03`, to: `${FINAL_MONTH}-04` });
  const { payslips, batchId } = await seedFinalRun(server, owner, outletId);

  const { leaveTypes } = await readBody(owner.client.get(`${businessPath}/leave-types`));
  const leaveTypeId = leaveTypes.find(({ paid }) => paid).id;
  const invitee = { name: 'Imran', payType: 'daily', ratePaise: 600_00 };
  const invite = await readBody(owner.client.post(`/outlets/${outletId}/staff`, invitee));
  const holiday = { name: 'Gandhi Jayanti', date: '2026-10-02' };
  const sharedRecords = { owner, checkpoint, leaveTypeId, payslips };

  return {
    people: { owner, manager, staff, formerManager },
    managerValues: await seedPersonalRecords(server, manager, sharedRecords),
    staffValues: await seedPersonalRecords(server, staff, sharedRecords),
    businessValues: {
      businessId,
      businessName: name,
      outletId,
      ...checkpoint,
      leaveTypeId,
      batchId,
      invitedStaffId: invite.id,
      inviteCode: invite.inviteCode,
      formerStaffId: formerStaff.staffId,
      formerManagerId: formerManager.staffId,
      emptyOutletId: (await createOutlet(server, outlet, { name: 'Godown' })).outletId,
      holidayId: await createRecord(owner, `${businessPath}/holidays`, { ...holiday, outletId }),
      businessHolidayId: await createRecord(owner, `${businessPath}/holidays`, holiday),
      broadcastId: await createRecord(owner, `${businessPath}/broadcasts`, {
        outletId,
        body: 'Hi',
      }),
      notificationId: await findNotificationId(server, staff),
    },
  };
}

async function findNotificationId({ db }, { staffId }) {
  const query = db.selectFrom('notifications').select('id').where('staffId', '=', staffId);
  return (await query.executeTakeFirstOrThrow()).id;
}
