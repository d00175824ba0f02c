import { payrollMonthSchema } from '@dinbahi/domain/payroll';
import {
  getPayslipFileName,
  paymentSchema,
  runPayslipsQuerySchema,
  runPdfQuerySchema,
} from '@dinbahi/domain/payslips';
import { type Request, Router } from 'express';

import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../http/ApiError';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit';
import { sendFile } from '../../http/sendFile';
import { requireFinalRunOwner, type RunAccess } from './guards';
import { createPaymentBatch, undoPaymentBatch } from './payments';
import { listPrintablePayslips } from './printableQueries';
import { loadRunProgress } from './progressQueries';
import { sendPayslips } from './sendPayslips';
import { listRunPayslips } from './stateQueries';

const RUN_PATH = '/outlets/:outletId/payroll-runs/:month';

/** A run's PDF takes seconds in the one PDF worker that all businesses share. */
const RUN_PDF_RATE_LIMIT: RateLimit = { name: 'run_pdf', maxRequests: 10, windowSeconds: 60 };

/** The owner's routes for all payslips of a final run. */
export function createRunPayslipsRouter(context: ServerContext): Router {
  const { db, pdfRenderer } = context;
  const router = Router();

  router.get(`${RUN_PATH}/progress`, async (request, response) => {
    const { runId } = await authoriseRun(context, request);

    response.json(await loadRunProgress(db, runId));
  });

  router.get(`${RUN_PATH}/payslips`, async (request, response) => {
    const { runId } = await authoriseRun(context, request);
    const query = parseInput(runPayslipsQuerySchema, request.query);

    response.json(await listRunPayslips(db, runId, query));
  });

  router.get(`${RUN_PATH}/pdf`, async (request, response) => {
    const { runId } = await authoriseRun(context, request);
    const { part } = parseInput(runPdfQuerySchema, request.query);
    await enforceRateLimit(context, RUN_PDF_RATE_LIMIT, request.actor.userId);

    const payslips = await listPrintablePayslips(db, runId, part);
    const [firstPayslip] = payslips;
    if (!firstPayslip) {
      throw createNotFoundError('part', String(part));
    }

    await sendFile(response, {
      fileName: getPayslipFileName(firstPayslip.month, firstPayslip.outletName),
      mimeType: 'application/pdf',
      content: await pdfRenderer.render('payslips', payslips),
    });
  });

  router.post(`${RUN_PATH}/send`, async (request, response) => {
    const access = await authoriseRun(context, request);

    await sendPayslips(context, access);

    response.json(await loadRunProgress(db, access.runId));
  });

  router.post(`${RUN_PATH}/payment-batches`, async (request, response) => {
    const access = await authoriseRun(context, request);

    await createPaymentBatch(context, access, parseInput(paymentSchema, request.body).method);

    response.json(await loadRunProgress(db, access.runId));
  });

  router.delete(`${RUN_PATH}/payment-batches/:batchId`, async (request, response) => {
    const access = await authoriseRun(context, request);

    await undoPaymentBatch(context, access, getPathId(request, 'batchId'));

    response.json(await loadRunProgress(db, access.runId));
  });

  return router;
}

function authoriseRun(context: ServerContext, request: Request): Promise<RunAccess> {
  const { month } = parseInput(payrollMonthSchema, request.params);

  return requireFinalRunOwner(context, request.actor, getPathId(request, 'outletId'), month);
}
