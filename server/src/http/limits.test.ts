import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { buildPunch, createWorkplace, startTestServer, syncPunches } from '../../test';

const server = await startTestServer();
const workplace = await createWorkplace(server);
const { owner, staff } = workplace;
const outletPath = `/outlets/${owner.outletId}`;

describe('a list far over its limit is refused without validating its items', () => {
  const items = Array(80_000).fill(9);

  it.each([
    ['punches', 'post', '/punches/sync', { sentAt: '2026-09-22T09:00:00+05:30', punches: items }],
    ['pings', 'post', '/location-pings/sync', { pings: items }],
    ['ids', 'post', '/notifications/acknowledge', { ids: items }],
    ['marks', 'post', `${outletPath}/attendance-marks`, { date: '2026-09-21', marks: items }],
    ['weeklyOff', 'patch', outletPath, { weeklyOff: items }],
    ['confirmationNames', 'delete', '/me', { confirmationNames: { ...items } }],
  ])('%s', async (fieldName, method, path, body) => {
    const response = await owner.client[method](path, body).expect(400);

    expect(response.body.error.fieldErrors).toEqual({ [fieldName]: 'too_long' });
  });
});

describe('the body size limit', () => {
  it('applies to the decompressed body', async () => {
    const content = gzipSync(JSON.stringify({ name: 'a'.repeat(2 * 1024 * 1024) }));

    const response = await fetch(`${server.url}/auth/request`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: content,
    });

    expect(response.status).toBe(413);
  });

  it('admits a batch of 500 punches with the longest device details', async () => {
    const device = { deviceModel: 'म'.repeat(200), installationId: 'a'.repeat(200) };
    const punches = Array.from({ length: 500 }, () => buildPunch(workplace, '08:55', device));

    const results = await syncPunches(server, staff, punches);

    expect(results.filter(({ status }) => status === 'valid')).toHaveLength(500);
  });

  it('admits attendance marks for 10,000 people', async () => {
    const marks = Array.from({ length: 10_000 }, () => ({
      staffId: randomUUID(),
      class: 'absent',
    }));

    const body = { date: '2026-09-21', marks };

    const response = await owner.client.post(`${outletPath}/attendance-marks`, body);

    // The unknown ids are checked after the size and the length.
    expect(response.body.error.code).toBe('forbidden');
  });
});

describe('a date range', () => {
  it.each([
    ['attendance', '2026-01-01', 200],
    ['attendance', '2026-01-02', 400],
    ['correction-requests', '2026-01-02', 400],
  ])('of %s from 2025-01-01 to %s answers %i', async (resource, to, expectedStatus) => {
    const range = { from: '2025-01-01', to };

    const response = await staff.client.get(`/staff/${staff.staffId}/${resource}`, range);

    expect(response.status).toBe(expectedStatus);
  });
});
