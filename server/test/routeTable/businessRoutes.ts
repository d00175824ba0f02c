import { DEFAULT_SCHEDULE, OUTLET_POSITION } from '../builders';
import { FULL_SESSIONS, MEMBERS, OWNER, OWNER_AND_ALL_MANAGERS, SUPERVISORS } from './callers';
import { FIRST_PAGE, NEW_ID, TODAY, type RouteCase } from './RouteCase';

const OUTLET = {
  name: 'Rajwada',
  address: 'MG Road, Indore',
  radiusM: 200,
  ...OUTLET_POSITION,
  ...DEFAULT_SCHEDULE,
};
const HOLIDAY = { name: 'Diwali', date: '2026-11-09' };

export const businessRoutes: RouteCase[] = [
  {
    route: 'POST /businesses',
    allowed: FULL_SESSIONS,
    refusals: { sharedCode: '403 full_session_required' },
    body: { id: NEW_ID, name: 'Dairy', ownerName: 'Anil', payCycleDay: 7, timeZone: 'Asia/Dubai' },
    existingIdName: 'businessId',
  },
  { route: 'GET /businesses/:businessId', allowed: OWNER },
  {
    route: 'PATCH /businesses/:businessId',
    allowed: OWNER,
    body: { name: 'Dairy', payCycleDay: 1 },
  },
  {
    route: 'DELETE /businesses/:businessId',
    allowed: OWNER,
    body: { confirmationName: ':businessName' },
  },
  { route: 'GET /businesses/:businessId/export', allowed: OWNER },
  {
    route: 'GET /businesses/:businessId/audit-entries',
    allowed: OWNER,
    query: { ...FIRST_PAGE, staffId: ':staffId' },
  },

  { route: 'GET /businesses/:businessId/outlets', allowed: OWNER_AND_ALL_MANAGERS },
  {
    route: 'POST /businesses/:businessId/outlets',
    allowed: OWNER,
    body: { id: NEW_ID, ...OUTLET },
    existingIdName: 'outletId',
  },
  { route: 'GET /outlets/:outletId', allowed: SUPERVISORS },
  {
    route: 'PATCH /outlets/:outletId',
    allowed: SUPERVISORS,
    body: { ...OUTLET, shiftEnd: '19:00', effectiveFrom: TODAY },
  },
  { route: 'DELETE /outlets/:outletId', allowed: OWNER, params: { outletId: ':emptyOutletId' } },

  { route: 'GET /outlets/:outletId/checkpoints', allowed: SUPERVISORS },
  {
    route: 'POST /outlets/:outletId/checkpoints',
    allowed: SUPERVISORS,
    body: { id: NEW_ID, name: 'Back door' },
    existingIdName: 'checkpointId',
  },
  { route: 'PATCH /checkpoints/:checkpointId', allowed: SUPERVISORS, body: { name: 'Gate' } },
  { route: 'DELETE /checkpoints/:checkpointId', allowed: SUPERVISORS },
  { route: 'POST /checkpoints/:checkpointId/allow-relocation', allowed: SUPERVISORS },
  { route: 'POST /checkpoints/:checkpointId/revoke', allowed: SUPERVISORS },

  { route: 'GET /businesses/:businessId/holidays', allowed: MEMBERS, query: { year: 2026 } },
  {
    route: 'POST /businesses/:businessId/holidays',
    variant: 'for one outlet',
    allowed: SUPERVISORS,
    body: { ...HOLIDAY, outletId: ':outletId' },
  },
  {
    route: 'POST /businesses/:businessId/holidays',
    variant: 'for all outlets',
    allowed: OWNER,
    body: HOLIDAY,
  },
  { route: 'DELETE /holidays/:holidayId', variant: 'of one outlet', allowed: SUPERVISORS },
  {
    route: 'DELETE /holidays/:holidayId',
    variant: 'of all outlets',
    allowed: OWNER,
    params: { holidayId: ':businessHolidayId' },
  },
];
