import { OWNER, OWNER_AND_SELF, SELF, SUPERVISORS, SUPERVISORS_AND_SELF } from './callers';
import { FINAL_MONTH, FIRST_PAGE, NEW_ID, TODAY, type RouteCase } from './RouteCase';

const RUN_PATH = '/outlets/:outletId/payroll-runs/:month';
const DRAFT_PATH = '/staff/:staffId/payroll/:month';
const FINAL_RUN = { params: { month: FINAL_MONTH } };

export const payrollRoutes: RouteCase[] = [
  { route: 'GET /staff/:staffId/advances', allowed: SUPERVISORS_AND_SELF },
  {
    route: 'POST /staff/:staffId/advances',
    allowed: SUPERVISORS,
    body: { id: NEW_ID, amountPaise: 900_00, date: TODAY, recoverPerMonthPaise: 300_00, note: '' },
    existingIdName: 'advanceId',
  },
  {
    route: 'POST /advances/:advanceId/void',
    allowed: SUPERVISORS,
    params: { advanceId: ':unrepaidAdvanceId' },
  },
  {
    route: 'POST /advances/:advanceId/repayments',
    allowed: SUPERVISORS,
    body: { id: NEW_ID, amountPaise: 100_00, date: TODAY },
    existingIdName: 'repaymentId',
  },
  { route: 'DELETE /advances/:advanceId/repayments/:repaymentId', allowed: SUPERVISORS },

  { route: 'GET /outlets/:outletId/payroll-months', allowed: OWNER },
  { route: `GET ${RUN_PATH}`, allowed: OWNER, query: { includeRemainingDays: true } },
  {
    route: `POST ${RUN_PATH}/finalise`,
    allowed: OWNER,
    body: { expectedTotalNetPaise: ':draftTotalPaise', includeRemainingDays: false },
  },
  { route: `GET ${DRAFT_PATH}`, allowed: OWNER, query: { includeRemainingDays: true } },
  {
    route: `POST ${DRAFT_PATH}/adjustments`,
    allowed: OWNER,
    body: { id: NEW_ID, label: 'Uniform', amountPaise: -200_00, isRecurring: true },
    existingIdName: 'adjustmentId',
  },
  { route: `DELETE ${DRAFT_PATH}/adjustments/:adjustmentId`, allowed: OWNER },
  { route: `PUT ${DRAFT_PATH}/advance-recovery`, allowed: OWNER, body: { amountPaise: 100_00 } },
  { route: `PUT ${DRAFT_PATH}/dismissed-difference`, allowed: OWNER, body: { amountPaise: 50_00 } },
  { route: 'GET /staff/:staffId/earnings', allowed: OWNER_AND_SELF },

  { route: `GET ${RUN_PATH}/progress`, allowed: OWNER, ...FINAL_RUN },
  {
    route: `GET ${RUN_PATH}/payslips`,
    allowed: OWNER,
    ...FINAL_RUN,
    query: { ...FIRST_PAGE, view: 'payments' },
  },
  { route: `GET ${RUN_PATH}/pdf`, allowed: OWNER, ...FINAL_RUN, query: { part: 1 } },
  { route: `POST ${RUN_PATH}/send`, allowed: OWNER, ...FINAL_RUN },
  {
    route: `POST ${RUN_PATH}/payment-batches`,
    allowed: OWNER,
    ...FINAL_RUN,
    body: { method: 'bank' },
  },
  { route: `DELETE ${RUN_PATH}/payment-batches/:batchId`, allowed: OWNER, ...FINAL_RUN },

  { route: 'GET /staff/:staffId/payslips', allowed: SELF, query: FIRST_PAGE },
  { route: 'GET /payslips/:payslipId', allowed: OWNER_AND_SELF },
  { route: 'GET /payslips/:payslipId/pdf', allowed: OWNER_AND_SELF },
  { route: 'POST /payslips/:payslipId/read', allowed: SELF },
  { route: 'PUT /payslips/:payslipId/payment', allowed: OWNER, body: { method: 'upi' } },
  { route: 'DELETE /payslips/:payslipId/payment', allowed: OWNER },
];
