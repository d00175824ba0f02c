import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createPendingSelfie, uploadSelfie } from '@dinbahi/server/features/selfies/test/builders';
import { expect, it, onTestFinished } from 'vitest';

import { readPdfPages } from '../../server/test/readPdf';
import { createDeployment } from './test/createDeployment';
import { createFinalRun, listRecipients } from './test/payroll';
import { runProgram } from './test/runProgram';

/** Dumps the database of `deployment`, and returns a new deployment restored from the dump. */
async function dumpAndRestore(deployment) {
  const directory = await mkdtemp(path.join(tmpdir(), 'dinbahi-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpPath = path.join(directory, 'dinbahi.dump');
  const restored = await createDeployment({ isMigrated: false });

  await runProgram('pg_dump', ['--format=custom', '--file', dumpPath, deployment.databaseUrl]);
  await runProgram('pg_restore', ['--no-owner', '--dbname', restored.databaseUrl, dumpPath]);

  return restored;
}

async function readPayslip(run, server) {
  const { payslips } = await run.getRun(server);
  const client = server.createClient(run.owner);
  const detail = await client.get(`/payslips/${payslips[0].id}`).expect(200);
  const pdf = await client.get(`/payslips/${payslips[0].id}/pdf`).expect(200);

  return { detail: detail.body, pdfPages: await readPdfPages(pdf.body) };
}

it('restores the same payslips', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  const run = await createFinalRun(server);
  const expectedPayslip = await readPayslip(run, server);

  const restored = await dumpAndRestore(deployment);

  const payslip = await readPayslip(run, await restored.startProcess());
  expect(payslip).toEqual(expectedPayslip);
  expect(payslip.pdfPages[0]).toContain('28,000');
});

it('restores the same photos', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProcess();
  const selfie = await createPendingSelfie(server);
  await uploadSelfie(server, selfie);
  const expectedPhoto = await selfie.owner.client.get(`${selfie.path}/photo`).expect(200);

  const restored = await dumpAndRestore(deployment);

  const client = (await restored.startProcess()).createClient(selfie.owner);
  const photo = await client.get(`${selfie.path}/photo`).expect(200);
  expect(photo.body.equals(expectedPhoto.body)).toBe(true);
});

it('runs jobs on the restored database', async () => {
  const deployment = await createDeployment();
  const run = await createFinalRun(await deployment.startProcess());

  const restored = await dumpAndRestore(deployment);
  await run.postSend(await restored.startProcess());

  await expect.poll(() => listRecipients(restored.mailSink)).toEqual(run.staffEmails);
});
