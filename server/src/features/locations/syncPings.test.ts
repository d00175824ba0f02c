import { describe, expect, it } from 'vitest';

import {
  buildPunch,
  createOwner,
  createStaff,
  scanCheckpoint,
  startTestServer,
  syncPunches,
  toIsoInstant,
} from '../../../test';
import {
  buildPing,
  createFieldWorkplace,
  listStoredTimes,
  syncPings,
  syncPingsAt,
} from './test/builders';

const server = await startTestServer();

describe('working time', () => {
  it.each([
    ['before check-in', ['09:00'], ['08:59:59', '09:10'], ['09:10']],
    ['after check-out', ['09:00', '18:00'], ['17:50', '18:00:01'], ['17:50']],
    ['during a break', ['09:00', '13:00', '14:00'], ['13:30', '14:10'], ['14:10']],
    ['on a day with no scan', [], ['10:00'], []],
    [
      'after the workday of a missed check-out',
      ['2026-09-21 09:00'],
      ['2026-09-21 23:59', '00:00'],
      ['23:59'],
    ],
  ])('stores no ping %s', async (_case, scanTimes, pingTimes, expectedTimes) => {
    const { staff } = await createFieldWorkplace(server, scanTimes);

    await syncPingsAt(staff, pingTimes);

    expect(await listStoredTimes(server, staff)).toEqual(expectedTimes);
  });

  it('stores no ping after a rejected check-in', async () => {
    const workplace = await createFieldWorkplace(server, []);
    await syncPunches(server, workplace.staff, [buildPunch(workplace, '09:00', { lat: 23 })]);

    await syncPingsAt(workplace.staff, ['09:10']);

    expect(await listStoredTimes(server, workplace.staff)).toEqual([]);
  });

  it('stores the pings of a night shift past midnight', async () => {
    const { staff } = await createFieldWorkplace(server, ['2026-09-21 22:00'], {
      schedule: { shiftStart: '22:00', shiftEnd: '06:00' },
    });

    await syncPingsAt(staff, ['03:00']);

    expect(await listStoredTimes(server, staff)).toEqual(['03:00']);
  });

  it('stores the pings of an offline day that syncs the next morning', async () => {
    const workplace = await createFieldWorkplace(server, []);
    server.clock.setTime(toIsoInstant('2026-09-23 08:00'));
    const punches = [buildPunch(workplace, '09:00'), buildPunch(workplace, '18:00')];
    await syncPunches(server, workplace.staff, punches);

    await syncPingsAt(workplace.staff, ['09:10', '17:50']);

    expect(await listStoredTimes(server, workplace.staff)).toEqual(['09:10', '17:50']);
  });
});

describe('who is tracked', () => {
  it.each(['tracker', 'scan'])(
    'stores no %s ping for someone who is not field staff',
    async (source) => {
      const { staff } = await createFieldWorkplace(server, ['09:00'], {
        staff: { isField: false },
      });

      await syncPingsAt(staff, ['09:10']);

      expect(await listStoredTimes(server, staff, source)).toEqual([]);
    },
  );

  it('discards the pings of a deactivated person', async () => {
    const { owner, staff } = await createFieldWorkplace(server);
    await owner.client.post(`/staff/${staff.staffId}/deactivate`, {}).expect(200);

    expect(await syncPingsAt(staff, ['09:10'])).toEqual({ acceptedCount: 0, discardedCount: 1 });
  });

  it("stores no ping that names another person's record", async () => {
    const { owner, staff } = await createFieldWorkplace(server);

    await syncPings(owner, [buildPing(staff, '09:10')]);

    expect(await listStoredTimes(server, staff)).toEqual([]);
  });

  it('stores nothing for a second employer where the person is not checked in', async () => {
    const { staff } = await createFieldWorkplace(server);
    const secondJob = await createStaff(server, await createOwner(server), {
      user: staff,
      isField: true,
    });

    await syncPings(staff, [buildPing(staff, '09:10'), buildPing(secondJob, '09:10')]);

    expect(await listStoredTimes(server, secondJob)).toEqual([]);
  });

  it("stores the positions of field staff's valid scans", async () => {
    const workplace = await createFieldWorkplace(server);
    await scanCheckpoint(server, workplace, '12:00', { lat: 23 });

    await scanCheckpoint(server, workplace, '18:00');

    expect(await listStoredTimes(server, workplace.staff, 'scan')).toEqual(['09:00', '18:00']);
  });
});

describe('a batch', () => {
  it('stores a repeated ping once, and accepts it again', async () => {
    const { staff } = await createFieldWorkplace(server);
    const ping = buildPing(staff, '09:10');
    await syncPings(staff, [ping, ping]);

    const result = await syncPings(staff, [ping]);

    expect(result).toEqual({ acceptedCount: 1, discardedCount: 0 });
    expect(await listStoredTimes(server, staff)).toEqual(['09:10']);
  });

  it.each([
    ['a latitude of 91', { lat: 91 }],
    ['no id', { id: undefined }],
    ['a mocked position', { isMocked: true }],
    ['a time over 5 minutes ahead', { at: toIsoInstant('23:05:01') }],
  ])('discards only the ping with %s', async (_case, overrides) => {
    const { staff } = await createFieldWorkplace(server);

    await syncPings(staff, [buildPing(staff, '09:10', overrides), buildPing(staff, '09:20')]);

    expect(await listStoredTimes(server, staff)).toEqual(['09:20']);
  });

  it.each([
    [500, 200],
    [501, 400],
  ])('of %i pings answers %i', async (pingCount, expectedStatus) => {
    const { staff } = await createFieldWorkplace(server);
    const pings = Array.from({ length: pingCount }, () => buildPing(staff, '09:10'));

    const response = await staff.client.post('/location-pings/sync', { pings });

    expect(response.status).toBe(expectedStatus);
  });
});
