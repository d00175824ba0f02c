import { describe, expect, it } from 'vitest';

import {
  createCheckpoint,
  createOutlet,
  createOwner,
  createStaff,
  DEFAULT_SCHEDULE,
  listAuditEvents,
  scanCheckpoint,
  startTestServer,
} from '../../../test';

const server = await startTestServer();

const RAISE = { payType: 'monthly', ratePaise: 36_000_00, otRatePerHourPaise: 0 };
const NIGHT_SCHEDULE = { ...DEFAULT_SCHEDULE, shiftStart: '22:00', shiftEnd: '06:00' };

async function createRecord() {
  const owner = await createOwner(server);
  const staff = await createStaff(server, owner);
  return { owner, staff, path: `/staff/${staff.staffId}` };
}

describe('PUT /staff/:staffId/pay-terms', () => {
  it('keeps the earlier rate for the days before a raise', async () => {
    const { owner, path } = await createRecord();

    const { body } = await owner.client.put(`${path}/pay-terms`, {
      ...RAISE,
      effectiveFrom: '2026-09-16',
    });

    expect(body.payHistory).toMatchObject([
      { effectiveFrom: '2025-01-01', ratePaise: 30_000_00 },
      { effectiveFrom: '2026-09-16', ratePaise: 36_000_00 },
    ]);
  });

  it.each([
    ['2026-09-22', 36_000_00],
    ['2026-09-23', 30_000_00],
  ])(
    'with a raise from %s returns ratePaise=%i on 22 September',
    async (effectiveFrom, expectedPaise) => {
      const { owner, path } = await createRecord();

      const { body } = await owner.client.put(`${path}/pay-terms`, { ...RAISE, effectiveFrom });

      expect(body.ratePaise).toBe(expectedPaise);
    },
  );

  it('corrects the first rate from the join date and keeps a later raise', async () => {
    const { owner, path } = await createRecord();
    await owner.client.put(`${path}/pay-terms`, RAISE).expect(200);

    const { body } = await owner.client.put(`${path}/pay-terms`, {
      ...RAISE,
      ratePaise: 31_000_00,
      effectiveFrom: '2025-01-01',
    });

    expect(body.payHistory.map(({ ratePaise }) => ratePaise)).toEqual([31_000_00, 36_000_00]);
  });

  it('refuses a date before the join date', async () => {
    const { owner, path } = await createRecord();

    const { body } = await owner.client.put(`${path}/pay-terms`, {
      ...RAISE,
      effectiveFrom: '2024-12-31',
    });

    expect(body.error.fieldErrors).toEqual({ effectiveFrom: 'date_before_joining' });
  });

  it('audits the previous and the next terms', async () => {
    const { owner, staff, path } = await createRecord();

    await owner.client.put(`${path}/pay-terms`, RAISE).expect(200);

    expect(await listAuditEvents(server, { subjectStaffId: staff.staffId })).toEqual([
      {
        action: 'pay_changed',
        effectiveFrom: '2026-09-22',
        previous: { ...RAISE, ratePaise: 30_000_00 },
        next: RAISE,
      },
    ]);
  });
});

describe('PUT /staff/:staffId/schedule', () => {
  it("applies the person's own shift until they return to the outlet's", async () => {
    const { owner, path } = await createRecord();

    await owner.client
      .put(`${path}/schedule`, { schedule: NIGHT_SCHEDULE, effectiveFrom: '2026-09-15' })
      .expect(200);
    await owner.client
      .put(`${path}/schedule`, { schedule: null, effectiveFrom: '2026-09-16' })
      .expect(200);

    const { body } = await owner.client.get(`${path}/attendance`, {
      from: '2026-09-14',
      to: '2026-09-16',
    });
    expect(body.days.map(({ shiftStart }) => shiftStart)).toEqual(['09:00', '22:00', '09:00']);
  });

  it('pairs existing punches again under a backdated night shift', async () => {
    const { owner, staff, path } = await createRecord();
    const checkpoint = await createCheckpoint(server, owner);
    await scanCheckpoint(server, { staff, checkpoint }, '2026-09-21 22:00');
    await scanCheckpoint(server, { staff, checkpoint }, '2026-09-22 06:00');

    await owner.client
      .put(`${path}/schedule`, { schedule: NIGHT_SCHEDULE, effectiveFrom: '2026-09-21' })
      .expect(200);

    const { body } = await owner.client.get(`${path}/attendance`, {
      from: '2026-09-21',
      to: '2026-09-21',
    });
    expect(body.days).toMatchObject([{ class: 'full', workedMin: 480 }]);
  });

  it('audits the schedule', async () => {
    const { owner, staff, path } = await createRecord();

    await owner.client.put(`${path}/schedule`, { schedule: NIGHT_SCHEDULE }).expect(200);

    expect(await listAuditEvents(server, { subjectStaffId: staff.staffId })).toEqual([
      { action: 'schedule_changed', effectiveFrom: '2026-09-22', schedule: NIGHT_SCHEDULE },
    ]);
  });
});

describe('POST /staff/:staffId/transfer', () => {
  it.each([
    ['2026-09-22', 'Palasia'],
    ['2026-09-23', 'Vijay Nagar'],
  ])('from %s returns the outlet %s on 22 September', async (effectiveFrom, expectedName) => {
    const { owner, path } = await createRecord();
    const { outletId } = await createOutlet(server, owner, { name: 'Palasia' });

    const { body } = await owner.client.post(`${path}/transfer`, { outletId, effectiveFrom });

    expect(body.outletName).toBe(expectedName);
  });

  it('replaces a later transfer', async () => {
    const { owner, path } = await createRecord();
    const { outletId } = await createOutlet(server, owner, { name: 'Palasia' });
    await owner.client
      .post(`${path}/transfer`, { outletId, effectiveFrom: '2026-10-01' })
      .expect(200);

    await owner.client.post(`${path}/transfer`, { outletId: owner.outletId }).expect(200);

    server.clock.setTime('2026-10-01T09:00:00+05:30');
    expect((await owner.client.get(path)).body.outletName).toBe('Vijay Nagar');
  });

  it("answers 404 for another business's outlet", async () => {
    const { owner, path } = await createRecord();
    const { outletId } = await createOwner(server);

    await owner.client.post(`${path}/transfer`, { outletId }).expect(404);
  });

  it('answers 404 for a deleted outlet', async () => {
    const { owner, path } = await createRecord();
    const { outletId } = await createOutlet(server, owner, { deletedAt: server.clock.now() });

    await owner.client.post(`${path}/transfer`, { outletId }).expect(404);
  });

  it('audits the new outlet', async () => {
    const { owner, staff, path } = await createRecord();
    const { outletId } = await createOutlet(server, owner, { name: 'Palasia' });

    await owner.client.post(`${path}/transfer`, { outletId }).expect(200);

    expect(await listAuditEvents(server, { subjectStaffId: staff.staffId })).toEqual([
      { action: 'staff_transferred', effectiveFrom: '2026-09-22', outletName: 'Palasia' },
    ]);
  });
});
