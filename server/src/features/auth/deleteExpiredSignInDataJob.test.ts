import { describe, expect, it } from 'vitest';

import { createOwner, generatePhone, signInWithSharedCode, startTestServer } from '../../../test';
import { enqueueJob } from '../../jobs/enqueueJob';
import { addStaff } from '../staff/test/builders';
import { deleteExpiredSignInDataJob } from './deleteExpiredSignInDataJob';

const server = await startTestServer();

it('deletes only the expired codes', async () => {
  await server.anonymousClient.post('/auth/request', { email: 'expired@example.com' });
  server.clock.advanceMinutes(10);
  await server.anonymousClient.post('/auth/request', { email: 'current@example.com' });

  await enqueueJob(server.db, deleteExpiredSignInDataJob, {});

  await expect
    .poll(() => server.db.selectFrom('signInCodes').select('authId').execute())
    .toEqual([{ authId: 'current@example.com' }]);
});

describe('an account that a shared code created', () => {
  async function createAccount() {
    const owner = await createOwner(server);
    const { id, phone } = await addStaff(owner, { phone: generatePhone() });
    const { client } = await signInWithSharedCode(server, owner, id);

    return {
      owner,
      staffPath: `/staff/${id}`,
      signOut: () => client.post('/auth/sign-out').expect(204),
      deactivateRecord: () => owner.client.post(`/staff/${id}/deactivate`).expect(200),
      listUsers: () =>
        server.db.selectFrom('users').select('id').where('phone', '=', phone).execute(),
    };
  }

  function runJob() {
    return deleteExpiredSignInDataJob.run(server.context, {});
  }

  it('is deleted after deactivation and sign-out', async () => {
    const { signOut, deactivateRecord, listUsers } = await createAccount();
    await deactivateRecord();
    await signOut();

    await runJob();

    expect(await listUsers()).toEqual([]);
  });

  it('is deleted after its business', async () => {
    const { owner, listUsers } = await createAccount();
    await server.db.deleteFrom('businesses').where('id', '=', owner.businessId).execute();

    await runJob();

    expect(await listUsers()).toEqual([]);
  });

  it('is kept while it has a session', async () => {
    const { deactivateRecord, listUsers } = await createAccount();
    await deactivateRecord();

    await runJob();

    expect(await listUsers()).toHaveLength(1);
  });

  it('is kept while its record is active', async () => {
    const { signOut, listUsers } = await createAccount();
    await signOut();

    await runJob();

    expect(await listUsers()).toHaveLength(1);
  });

  it("leaves a manager's record that is reactivated with the staff role", async () => {
    const { owner, staffPath, signOut, deactivateRecord } = await createAccount();
    await owner.client.put(`${staffPath}/role`, { role: 'manager' }).expect(200);
    await deactivateRecord();
    await signOut();
    await runJob();

    const { body } = await owner.client.post(`${staffPath}/reactivate`).expect(200);

    expect(body).toMatchObject({ status: 'invited', role: 'staff' });
  });
});
