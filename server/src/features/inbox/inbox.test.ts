import { describe, expect, it } from 'vitest';

import {
  createOutlet,
  createOwner,
  createStaff,
  createWorkplace,
  signInUser,
  startTestServer,
} from '../../../test';
import { BODY, getInbox, postRead, sendBroadcast } from '../broadcasts/test/builders';
import { createPayrollFixture } from '../payroll/test/createPayrollFixture';
import { createPendingSelfie, sendSelfieRequest, uploadSelfie } from '../selfies/test/builders';

const server = await startTestServer();

async function createFinalPayslip() {
  const fixture = await createPayrollFixture(server);
  await fixture.finaliseRun('2026-09');
  return fixture;
}

function sendPayslips({ client, outletId }) {
  return client.post(`/outlets/${outletId}/payroll-runs/2026-09/send`).expect(200);
}

describe('a broadcast', () => {
  it('is listed as unread with its sender and text', async () => {
    const { owner, staff } = await createWorkplace(server);

    const { id } = await sendBroadcast(owner);

    expect((await getInbox(staff)).items).toEqual([
      {
        kind: 'broadcast',
        id,
        senderName: 'Anil Agrawal',
        body: BODY,
        sentAt: '2026-09-22T03:30:00.000Z',
        isRead: false,
      },
    ]);
  });

  it('leaves the unread count once it is read', async () => {
    const { owner, staff } = await createWorkplace(server);

    await postRead(staff, await sendBroadcast(owner));

    expect(await getInbox(staff)).toMatchObject({ items: [{ isRead: true }], unreadCount: 0 });
  });

  it('to another outlet cannot be fetched by its id', async () => {
    const { owner } = await createWorkplace(server);
    const { client, staffId } = await createStaff(server, await createOutlet(server, owner));

    const { id } = await sendBroadcast(owner, { outletId: owner.outletId });

    expect((await client.get(`/staff/${staffId}/broadcasts/${id}`)).status).toBe(404);
  });
});

describe('a payslip', () => {
  it('is not listed before it is sent', async () => {
    const { staff } = await createFinalPayslip();

    expect((await getInbox(staff)).items).toEqual([]);
  });

  it('is listed with its month and net pay', async () => {
    const { owner, staff } = await createFinalPayslip();

    await sendPayslips(owner);

    expect((await getInbox(staff)).items).toMatchObject([
      { kind: 'payslip', month: '2026-09', netPaise: 30_000_00, isRead: false },
    ]);
  });
});

describe('a selfie request', () => {
  it.each([
    [14, 1],
    [15, 0],
  ])('after %i minutes adds %i to the unread count', async (elapsedMin, expectedCount) => {
    const { owner, staff } = await createWorkplace(server);
    await sendSelfieRequest(owner, staff);

    server.clock.advanceMinutes(elapsedMin);

    expect((await getInbox(staff)).unreadCount).toBe(expectedCount);
  });

  it('is not listed once it is answered', async () => {
    const pendingSelfie = await createPendingSelfie(server);

    await uploadSelfie(server, pendingSelfie);

    expect((await getInbox(pendingSelfie.staff)).items).toEqual([]);
  });
});

it('pages all three kinds from the newest, and counts the unread of every page', async () => {
  const { owner, staff } = await createFinalPayslip();
  await sendPayslips(owner);
  server.clock.advanceMinutes(1);
  await sendSelfieRequest(owner, staff);
  server.clock.advanceMinutes(1);
  await sendBroadcast(owner);

  const firstPage = await getInbox(staff, { limit: 2 });
  const secondPage = await getInbox(staff, { limit: 2, cursor: firstPage.nextCursor });

  expect(firstPage).toMatchObject({
    items: [{ kind: 'broadcast' }, { kind: 'selfie_request' }],
    unreadCount: 3,
  });
  expect(secondPage).toMatchObject({ items: [{ kind: 'payslip' }], nextCursor: null });
});

describe('access', async () => {
  const { owner, staff } = await createWorkplace(server);
  const otherRecord = await createStaff(server, await createOwner(server), { user: staff });

  it.each([
    ['a colleague', 403, await createStaff(server, owner)],
    ['the manager', 403, await createStaff(server, owner, { role: 'manager' })],
    [
      "a shared-code session of the user's other record",
      404,
      await signInUser(server, staff.userId, otherRecord.staffId),
    ],
  ])('refuses %s with %i', async (_name, expectedStatus, { client }) => {
    expect((await client.get(`/staff/${staff.staffId}/inbox`)).status).toBe(expectedStatus);
  });
});
