import { OUTLET_POSITION } from '../builders';
import { SELF, SUPERVISORS, SUPERVISORS_AND_SELF } from './callers';
import { DRAFT_MONTH, NEW_ID, NOW, PAST_DATE, PAST_RANGE, type RouteCase } from './RouteCase';

const PUNCH = {
  id: NEW_ID,
  staffId: ':staffId',
  checkpointId: ':checkpointId',
  secret: ':secret',
  at: NOW,
  ...OUTLET_POSITION,
  accuracyM: 10,
  isMocked: false,
  deviceModel: 'Redmi 9A',
  installationId: 'first-installation',
};
const CORRECTED_TIMES = {
  inTime: '09:00',
  outTime: '18:00',
  breakMin: 30,
  reason: 'Phone was switched off',
};

export const attendanceRoutes: RouteCase[] = [
  {
    route: 'POST /punches/sync',
    allowed: SELF,
    refusals: { deactivated: '403 staff_deactivated' },
    body: { sentAt: NOW, punches: [PUNCH] },
    isItemAccepted: ({ results }) => results[0].status === 'valid',
  },
  { route: 'GET /staff/:staffId/scan-context', allowed: SELF },

  { route: 'GET /outlets/:outletId/today', allowed: SUPERVISORS },
  { route: 'GET /outlets/:outletId/attendance/:date', allowed: SUPERVISORS },
  { route: 'GET /staff/:staffId/attendance', allowed: SUPERVISORS_AND_SELF, query: PAST_RANGE },

  {
    route: 'PUT /staff/:staffId/attendance/:date/correction',
    allowed: SUPERVISORS,
    body: CORRECTED_TIMES,
  },
  { route: 'DELETE /staff/:staffId/attendance/:date/correction', allowed: SUPERVISORS },
  {
    route: 'POST /staff/:staffId/attendance-marks',
    allowed: SUPERVISORS,
    body: { ...PAST_RANGE, class: 'full', reason: 'From the register' },
  },
  {
    route: 'POST /outlets/:outletId/attendance-marks',
    allowed: SUPERVISORS,
    body: { date: PAST_DATE, marks: [{ staffId: ':staffId', class: 'full' }], reason: 'Power cut' },
  },

  {
    route: 'GET /staff/:staffId/correction-requests',
    allowed: SUPERVISORS_AND_SELF,
    query: PAST_RANGE,
  },
  {
    route: 'POST /correction-requests',
    allowed: SELF,
    body: { id: NEW_ID, staffId: ':staffId', date: PAST_RANGE.from, ...CORRECTED_TIMES },
    existingIdName: 'correctionRequestId',
  },
  {
    route: 'POST /correction-requests/:correctionRequestId/decision',
    allowed: SUPERVISORS,
    body: { status: 'approved' },
  },

  { route: 'GET /outlets/:outletId/reviews', allowed: SUPERVISORS, query: { month: DRAFT_MONTH } },
  { route: 'POST /staff/:staffId/attendance/:date/dismiss-review', allowed: SUPERVISORS },
];
