import { pageQuerySchema } from '@dinbahi/domain/api';
import { getPayslipFileName, paymentSchema } from '@dinbahi/domain/payslips';
import { type Request, Router } from 'express';

import type { ServerContext } from '../../context';
import { getPathId } from '../../http/getPathId';
import { parseInput } from '../../http/parseInput';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit';
import { sendFile } from '../../http/sendFile';
import { requireOwnerRole, requireStaffSelf } from '../access';
import { loadPayslipDetail } from '../payroll/loadPayslipDetail';
import { type PayslipAccess, requirePayslipReader } from './guards';
import { markPayslipRead } from './markPayslipRead';
import { setPayment } from './payments';
import { loadPrintablePayslip } from './printableQueries';
import { findPayslipState, listSentPayslips } from './stateQueries';

const PAYSLIP_PATH = '/payslips/:payslipId';

/** All businesses share one PDF worker. */
const PDF_RATE_LIMIT: RateLimit = { name: 'payslip_pdf', maxRequests: 60, windowSeconds: 60 };

export function createPayslipsRouter(context: ServerContext): Router {
  const { db, clock, pdfRenderer } = context;
  const router = Router();

  router.get('/staff/:staffId/payslips', async (request, response) => {
    const staffId = getPathId(request, 'staffId');
    await requireStaffSelf(context, request.actor, staffId);

    response.json(await listSentPayslips(db, staffId, parseInput(pageQuerySchema, request.query)));
  });

  router.get(PAYSLIP_PATH, async (request, response) => {
    const { membership, payslip } = await authorisePayslip(context, request);
    const scope = {
      business: membership,
      month: payslip.month,
      nowMs: clock.now().getTime(),
      includeRemainingDays: false,
    };

    const detail = await loadPayslipDetail(db, scope, payslip.staffId);
    const state = await findPayslipState(db, payslip.id);

    response.json({ ...detail, ...state });
  });

  router.get(`${PAYSLIP_PATH}/pdf`, async (request, response) => {
    const access = await authorisePayslip(context, request);
    await enforceRateLimit(context, PDF_RATE_LIMIT, request.actor.userId);
    const payslip = await loadPrintablePayslip(db, access.payslip.id);

    await sendFile(response, {
      fileName: getPayslipFileName(payslip.month, payslip.staffName),
      mimeType: 'application/pdf',
      content: await pdfRenderer.render('payslips', [payslip]),
    });
  });

  router.post(`${PAYSLIP_PATH}/read`, async (request, response) => {
    const access = await authorisePayslip(context, request);
    await requireStaffSelf(context, request.actor, access.payslip.staffId);

    await markPayslipRead(context, access);

    response.status(204).end();
  });

  router.put(`${PAYSLIP_PATH}/payment`, async (request, response) => {
    const access = await authorisePayslip(context, request);
    requireOwnerRole(access.membership);

    await setPayment(context, access, parseInput(paymentSchema, request.body).method);

    response.json(await findPayslipState(db, access.payslip.id));
  });

  router.delete(`${PAYSLIP_PATH}/payment`, async (request, response) => {
    const access = await authorisePayslip(context, request);
    requireOwnerRole(access.membership);

    await setPayment(context, access, null);

    response.json(await findPayslipState(db, access.payslip.id));
  });

  return router;
}

function authorisePayslip(context: ServerContext, request: Request): Promise<PayslipAccess> {
  return requirePayslipReader(context, request.actor, getPathId(request, 'payslipId'));
}
