import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildPunch,
  connectSocket,
  createCheckpoint,
  createOutlet,
  createStaff,
  createWorkplace,
  getAttendanceDay,
  scanCheckpoint,
  startTestServer,
  syncPunches,
  toIsoInstant,
} from '../../../test';

const server = await startTestServer();

describe('in and out', () => {
  it('records a scan at 09:05 as an in that is not late', async () => {
    const workplace = await createWorkplace(server);

    const result = await scanCheckpoint(server, workplace, '09:05');

    expect(result).toMatchObject({ status: 'valid', kind: 'in' });
    expect(await getAttendanceDay(workplace.staff)).toMatchObject({
      firstIn: '2026-09-22T03:35:00.000Z',
      isCheckedIn: true,
      late: false,
    });
  });

  it('records the second scan of a day as an out', async () => {
    const workplace = await createWorkplace(server);
    await scanCheckpoint(server, workplace, '09:00');

    expect(await scanCheckpoint(server, workplace, '13:45')).toMatchObject({ kind: 'out' });
  });

  it('ignores a scan 40 seconds after the previous one', async () => {
    const workplace = await createWorkplace(server);
    await scanCheckpoint(server, workplace, '09:00:00');

    expect(await scanCheckpoint(server, workplace, '09:00:40')).toMatchObject({ kind: 'ignored' });
  });

  it("records Tuesday's first scan as an in, although Monday's in is open", async () => {
    const workplace = await createWorkplace(server);
    await scanCheckpoint(server, workplace, '2026-09-21 09:00');

    expect(await scanCheckpoint(server, workplace, '09:00')).toMatchObject({ kind: 'in' });
  });

  it('does not count a rejected scan', async () => {
    const workplace = await createWorkplace(server);
    await scanCheckpoint(server, workplace, '08:50', { isMocked: true });

    expect(await scanCheckpoint(server, workplace, '09:00')).toMatchObject({ kind: 'in' });
  });

  it('counts a night shift across a month end on the date that it started', async () => {
    const workplace = await createWorkplace(server, {
      schedule: { shiftStart: '22:00', shiftEnd: '06:00' },
    });

    await scanCheckpoint(server, workplace, '2026-06-30 22:00');
    await scanCheckpoint(server, workplace, '2026-07-01 06:00');

    expect(await getAttendanceDay(workplace.staff, '2026-06-30')).toMatchObject({
      class: 'full',
      workedMin: 480,
    });
  });

  it("publishes the change to the owner's connection", async () => {
    const workplace = await createWorkplace(server);
    const { changes } = await connectSocket(server, workplace.owner.token);

    await scanCheckpoint(server, workplace, '09:00');

    await expect.poll(() => changes).toMatchObject([{ topic: 'attendance' }]);
  });
});

describe('retries', () => {
  it('returns the stored status of a known id after 48 hours', async () => {
    const workplace = await createWorkplace(server);
    const punch = buildPunch(workplace, '09:00');
    await syncPunches(server, workplace.staff, [punch]);
    server.clock.setTime(toIsoInstant('2026-09-26 09:00'));

    const results = await syncPunches(server, workplace.staff, [punch]);

    expect(results).toEqual([{ id: punch.id, status: 'valid', kind: 'in' }]);
  });

  it('does not let a retry change a stored punch', async () => {
    const workplace = await createWorkplace(server);
    const punch = buildPunch(workplace, '09:00');
    await syncPunches(server, workplace.staff, [punch]);

    await syncPunches(server, workplace.staff, [{ ...punch, at: toIsoInstant('07:00') }]);

    expect((await getAttendanceDay(workplace.staff)).firstIn).toBe(punch.at);
  });

  it('stores a punch once when eight requests carry it at the same time', async () => {
    const workplace = await createWorkplace(server);
    const punch = buildPunch(workplace, '09:00');

    await Promise.all(
      Array.from({ length: 8 }, () => syncPunches(server, workplace.staff, [punch])),
    );

    expect((await getAttendanceDay(workplace.staff)).punches).toHaveLength(1);
  });

  it('counts every punch of concurrent requests', async () => {
    const workplace = await createWorkplace(server);
    const punches = ['18:00', '09:00', '14:00', '13:00'].map((time) => buildPunch(workplace, time));
    server.clock.setTime(toIsoInstant('19:00'));

    await Promise.all(punches.map((punch) => syncPunches(server, workplace.staff, [punch])));

    expect((await getAttendanceDay(workplace.staff)).workedMin).toBe(480);
  });

  it('gives the same day for any order, batching and repetition of its punches', async () => {
    const { owner, checkpoint } = await createWorkplace(server, { schedule: { breakMin: 60 } });
    server.clock.setTime(toIsoInstant('2026-09-23 08:00'));

    async function syncDay(times, indexBatches) {
      const staff = await createStaff(server, owner);
      const punches = times.map((time) => buildPunch({ staff, checkpoint }, time));
      for (const indexes of indexBatches) {
        await syncPunches(
          server,
          staff,
          indexes.map((index) => punches[index]),
        );
      }

      const { staffId, punches: storedPunches, ...day } = await getAttendanceDay(staff);
      return { ...day, kinds: storedPunches.map(({ kind }) => kind) };
    }

    // Few distinct minutes, so that many punches fall within 120 seconds of another.
    const time = fc
      .tuple(fc.constantFrom('09', '13', '14', '18'), fc.nat(5), fc.constantFrom('00', '40'))
      .map(([hour, minute, second]) => `${hour}:0${minute}:${second}`);
    const delivery = fc.uniqueArray(time, { minLength: 1, maxLength: 8 }).chain((times) =>
      fc.record({
        times: fc.constant(times),
        batches: fc.array(fc.array(fc.nat(times.length - 1), { maxLength: 4 }), { maxLength: 5 }),
      }),
    );

    await fc.assert(
      fc.asyncProperty(delivery, async ({ times, batches }) => {
        const indexes = [...times.keys()];
        const unsentIndexes = indexes.filter((index) => !batches.flat().includes(index));

        const expectedDay = await syncDay(times.toSorted(), [indexes]);

        expect(await syncDay(times, [...batches, unsentIndexes])).toEqual(expectedDay);
      }),
      { seed: 20260922, numRuns: 25 },
    );
  });
});

describe('bad items', () => {
  it('rejects a malformed punch alone and stores the rest of its batch', async () => {
    const workplace = await createWorkplace(server);
    const malformedPunch = buildPunch(workplace, '08:00', { lat: 'north' });
    const punch = buildPunch(workplace, '09:00');

    const results = await syncPunches(server, workplace.staff, [malformedPunch, null, punch]);

    expect(results).toMatchObject([
      { id: malformedPunch.id, reason: 'invalid_punch', fieldErrors: { lat: 'invalid' } },
      { id: null, reason: 'invalid_punch' },
      { id: punch.id, status: 'valid' },
    ]);
  });

  it('refuses a batch of over 500 punches', async () => {
    const { staff } = await createWorkplace(server);
    const body = { sentAt: toIsoInstant('09:00'), punches: Array(501).fill({}) };

    const response = await staff.client.post('/punches/sync', body).expect(400);

    expect(response.body.error.fieldErrors).toEqual({ punches: 'too_long' });
  });

  it('keeps the time of a punch from a slow clock and flags its day', async () => {
    const workplace = await createWorkplace(server);
    const punch = buildPunch(workplace, '08:30');

    await workplace.staff.client.post('/punches/sync', { sentAt: punch.at, punches: [punch] });

    expect(await getAttendanceDay(workplace.staff)).toMatchObject({
      firstIn: punch.at,
      flags: ['clock_skew'],
    });
  });
});

describe('access', () => {
  it("rejects a punch with a colleague's staffId", async () => {
    const workplace = await createWorkplace(server);
    const colleague = await createStaff(server, workplace.owner);

    const results = await syncPunches(server, colleague, [buildPunch(workplace, '09:00')]);

    expect(results).toMatchObject([{ status: 'rejected', reason: 'forbidden' }]);
    expect((await getAttendanceDay(workplace.staff)).punches).toEqual([]);
  });

  it("rejects the id of a colleague's punch", async () => {
    const workplace = await createWorkplace(server);
    const { id } = await scanCheckpoint(server, workplace, '09:00');
    const colleague = await createStaff(server, workplace.owner);

    const result = await scanCheckpoint(server, { ...workplace, staff: colleague }, '09:05', {
      id,
    });

    expect(result).toEqual({ id, status: 'rejected', reason: 'forbidden' });
  });

  it("rejects the owner's own scan", async () => {
    const { owner, checkpoint } = await createWorkplace(server);

    const result = await scanCheckpoint(server, { staff: owner, checkpoint }, '09:00');

    expect(result.reason).toBe('forbidden');
  });

  it('answers 403 to a deactivated person', async () => {
    const { staff } = await createWorkplace(server, { staff: { status: 'inactive' } });

    const response = await staff.client.post('/punches/sync', {}).expect(403);

    expect(response.body.error.code).toBe('staff_deactivated');
  });

  it('accepts a code of another outlet of the same business', async () => {
    const { owner, staff } = await createWorkplace(server);
    const checkpoint = await createCheckpoint(server, await createOutlet(server, owner));

    expect((await scanCheckpoint(server, { staff, checkpoint }, '09:00')).status).toBe('valid');
  });

  it("rejects another business's code", async () => {
    const { staff } = await createWorkplace(server);
    const { checkpoint } = await createWorkplace(server);

    const result = await scanCheckpoint(server, { staff, checkpoint }, '09:00');

    expect(result.reason).toBe('unknown_checkpoint');
  });
});
