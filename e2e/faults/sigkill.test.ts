import { startMailSink } from '@dinbahi/dev-server/mailSink';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createWorkplace } from '../../server/test';
import { lockTable } from '../../server/test/lockTable';
import { createDeployment } from './test/createDeployment';
import { backdateJobLocks } from './test/jobs';
import { createDraftRun, createFinalRun, listRecipients } from './test/payroll';
import { listValidPunchIds, startBlockedSync, startSyncLoad } from './test/punches';
import { startTcpServer } from './test/startTcpServer';

describe('SIGKILL during sync', () => {
  it('stores every acknowledged punch once', async () => {
    const deployment = await createDeployment();
    const server = await deployment.startProcess();
    const load = await startSyncLoad(server);

    await server.killProcess('SIGKILL');
    await load.retryFailures(await deployment.startProcess());

    expect(await listValidPunchIds(deployment)).toEqual(load.acknowledgedIds.sort());
  });

  it('does not acknowledge a punch before its transaction commits', async () => {
    const deployment = await createDeployment();
    const server = await deployment.startProcess();
    const sync = await startBlockedSync(deployment, server, await createWorkplace(server));

    await server.killProcess('SIGKILL');

    expect(await sync.pendingStatus).toBe('unanswered');
  });
});

describe('SIGKILL during Finalise', () => {
  /** Kills the process at the audit entry, which is written after the payslips and recoveries. */
  async function interruptFinalise() {
    const deployment = await createDeployment();
    const server = await deployment.startProcess();
    const run = await createDraftRun(server);
    const lock = await lockTable(deployment, 'audit_entries');
    const request = Promise.allSettled([run.postFinalise(server)]);
    await lock.waitForBlockedWrites();

    await server.killProcess('SIGKILL');
    await Promise.all([request, lock.release()]);

    return { run, nextServer: await deployment.startProcess() };
  }

  async function getPayrollState(run, server) {
    const { status, totalNetPaise } = await run.getRun(server);
    const { advances } = await run.getLedger(server);
    const payslips = await server.db.selectFrom('payslips').select('id').execute();

    return {
      status,
      totalNetPaise,
      storedPayslipCount: payslips.length,
      advanceBalancePaise: advances[0].balancePaise,
    };
  }

  it('leaves the run wholly draft', async () => {
    const { run, nextServer } = await interruptFinalise();

    expect(await getPayrollState(run, nextServer)).toEqual({
      status: 'draft',
      totalNetPaise: 28_000_00,
      storedPayslipCount: 0,
      advanceBalancePaise: 5_000_00,
    });
  });

  it('makes the run wholly final when the owner retries', async () => {
    const { run, nextServer } = await interruptFinalise();

    await run.postFinalise(nextServer).expect(200);

    expect(await getPayrollState(run, nextServer)).toEqual({
      status: 'final',
      totalNetPaise: 28_000_00,
      storedPayslipCount: 1,
      advanceBalancePaise: 3_000_00,
    });
  });
});

describe('SIGKILL during a job', () => {
  it('sends the interrupted payslip e-mail after five minutes', async () => {
    const deployment = await createDeployment();
    const server = await deployment.startProcess();
    const run = await createFinalRun(server);
    await deployment.mailSink.stop();
    const silentSmtp = await startTcpServer((socket) => socket.resume(), deployment.smtpPort);
    await run.postSend(server);
    await silentSmtp.firstConnection;

    await server.killProcess('SIGKILL');
    await backdateJobLocks(deployment, 5);
    const mailSink = await startMailSink();
    onTestFinished(mailSink.stop);
    await run.waitForEmails(await deployment.startProcess({ SMTP_URL: mailSink.smtpUrl }));

    expect(listRecipients(mailSink)).toEqual(run.staffEmails);
  });
});
