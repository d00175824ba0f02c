import {
  buildAdvanceBody,
  insertWorkedDays,
} from '@dinbahi/server/features/payroll/test/createPayrollFixture';
import { expect } from 'vitest';

import { createOwner, createStaff } from '../../../server/test';

const JUNE_2025 = { from: '2025-06-01', to: '2025-06-30' };
const NET_PAISE = 28_000_00;

/**
 * Creates a draft for June 2025. Each person earns ₹30,000 and repays ₹2,000 of a ₹5,000 advance.
 * The requests that it returns are the owner's, and take the process to send them to.
 */
export async function createDraftRun(server, { staffCount = 1 } = {}) {
  const owner = await createOwner(server);
  const staffList = [];
  for (let index = 0; index < staffCount; index += 1) {
    const staff = await createStaff(server, owner);
    await insertWorkedDays(server, staff, JUNE_2025);
    await owner.client
      .post(`/staff/${staff.staffId}/advances`, buildAdvanceBody({ date: '2025-06-05' }))
      .expect(201);
    staffList.push(staff);
  }

  const runPath = `/outlets/${owner.outletId}/payroll-runs/2025-06`;
  const getBody = async (target, path) =>
    (await target.createClient(owner).get(path).expect(200)).body;

  return {
    owner,
    staffEmails: staffList.map(({ email }) => email).sort(),
    getRun: (target) => getBody(target, runPath),
    getLedger: (target) => getBody(target, `/staff/${staffList[0].staffId}/advances`),
    postFinalise: (target) =>
      target
        .createClient(owner)
        .post(`${runPath}/finalise`, { expectedTotalNetPaise: staffCount * NET_PAISE }),
    postSend: (target) => target.createClient(owner).post(`${runPath}/send`).expect(200),
    waitForEmails: (target) =>
      expect
        .poll(() => getBody(target, `${runPath}/progress`))
        .toMatchObject({ queuedEmailCount: 0 }),
  };
}

export async function createFinalRun(server, options = {}) {
  const run = await createDraftRun(server, options);
  await run.postFinalise(server).expect(200);
  return run;
}

export function listRecipients({ emails }) {
  return emails.map(({ to }) => to).sort();
}
