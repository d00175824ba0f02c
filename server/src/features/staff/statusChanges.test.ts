import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createOwner,
  createStaff,
  listAuditEvents,
  startTestServer,
} from '../../../test';

const server = await startTestServer();

async function createRecord(columns = {}) {
  const owner = await createOwner(server);
  const staff = await createStaff(server, owner, columns);
  const path = `/staff/${staff.staffId}`;

  return {
    staff,
    deactivateRecord: (endDate) => owner.client.post(`${path}/deactivate`, { endDate }),
    reactivateRecord: (rejoinDate) => owner.client.post(`${path}/reactivate`, { rejoinDate }),
    async listEmployedDates(from, to) {
      const { body } = await owner.client.get(`${path}/attendance`, { from, to }).expect(200);
      return body.days.map(({ date }) => date);
    },
  };
}

describe('POST /staff/:staffId/deactivate', () => {
  it("refuses the person's next request", async () => {
    const { staff, deactivateRecord } = await createRecord();

    await deactivateRecord().expect(200);

    const { body } = await staff.client.get(`/staff/${staff.staffId}`).expect(403);
    expect(body.error.code).toBe('staff_deactivated');
  });

  it("closes the person's live connection", async () => {
    const { staff, deactivateRecord } = await createRecord();
    const { socket } = await connectSocket(server, staff.token);

    await deactivateRecord().expect(200);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it.each([
    ['2026-09-23', 'date_in_future'],
    ['2024-12-31', 'date_before_joining'],
  ])('refuses endDate=%s with %s', async (endDate, expectedCode) => {
    const { deactivateRecord } = await createRecord();

    const { body } = await deactivateRecord(endDate).expect(400);

    expect(body.error.fieldErrors).toEqual({ endDate: expectedCode });
  });

  it('deactivates someone who has not started yet', async () => {
    const { deactivateRecord } = await createRecord({ joinDate: '2026-10-01' });

    expect((await deactivateRecord()).body.status).toBe('inactive');
  });

  it('corrects the end date of an inactive record', async () => {
    const { deactivateRecord } = await createRecord({ status: 'inactive', endDate: '2026-09-10' });

    expect((await deactivateRecord('2026-09-12')).body.endDate).toBe('2026-09-12');
  });

  it('audits a repeated request once', async () => {
    const { staff, deactivateRecord } = await createRecord();

    await deactivateRecord('2026-09-10').expect(200);
    await deactivateRecord('2026-09-10').expect(200);

    expect(await listAuditEvents(server, { subjectStaffId: staff.staffId })).toEqual([
      { action: 'staff_deactivated', endDate: '2026-09-10' },
    ]);
  });
});

describe('POST /staff/:staffId/reactivate', () => {
  const INACTIVE = { status: 'inactive', endDate: '2026-09-10' };

  it("restores the person's access", async () => {
    const { staff, reactivateRecord } = await createRecord(INACTIVE);

    await reactivateRecord().expect(200);

    await staff.client.get(`/staff/${staff.staffId}`).expect(200);
  });

  it.each([
    ['2026-09-13', ['2026-09-10', '2026-09-13']],
    ['2026-09-11', ['2026-09-10', '2026-09-11', '2026-09-12', '2026-09-13']],
    ['2026-09-10', ['2026-09-10', '2026-09-11', '2026-09-12', '2026-09-13']],
  ])(
    'after leaving on 10 September and rejoining on %s classifies %j',
    async (rejoinDate, expectedDates) => {
      const { reactivateRecord, listEmployedDates } = await createRecord(INACTIVE);

      await reactivateRecord(rejoinDate).expect(200);

      expect(await listEmployedDates('2026-09-10', '2026-09-13')).toEqual(expectedDates);
    },
  );

  it('corrects a wrong rejoin date after a second deactivation', async () => {
    const { deactivateRecord, reactivateRecord, listEmployedDates } = await createRecord(INACTIVE);
    await reactivateRecord('2026-09-20').expect(200);
    await deactivateRecord('2026-09-10').expect(200);

    await reactivateRecord('2026-09-12').expect(200);

    expect(await listEmployedDates('2026-09-10', '2026-09-13')).toEqual([
      '2026-09-10',
      '2026-09-12',
      '2026-09-13',
    ]);
  });

  it('refuses a date before the end date', async () => {
    const { reactivateRecord } = await createRecord(INACTIVE);

    await reactivateRecord('2026-09-09').expect(400);
  });

  it('invites someone again who never signed in', async () => {
    const { staff, reactivateRecord } = await createRecord({ ...INACTIVE, userId: null });

    const { body } = await reactivateRecord().expect(200);

    await staff.client.post('/invites/accept', { inviteCode: body.inviteCode }).expect(200);
  });

  it('audits a repeated request once', async () => {
    const { staff, reactivateRecord } = await createRecord(INACTIVE);

    await reactivateRecord().expect(200);
    await reactivateRecord().expect(200);

    expect(await listAuditEvents(server, { subjectStaffId: staff.staffId })).toEqual([
      { action: 'staff_reactivated', rejoinDate: '2026-09-22' },
    ]);
  });
});
