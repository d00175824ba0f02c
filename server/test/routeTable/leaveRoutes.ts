import {
  MEMBERS,
  OWNER,
  OWNER_AND_ALL_MANAGERS,
  SUPERVISORS,
  SUPERVISORS_AND_SELF,
} from './callers';
import { FIRST_PAGE, NEW_ID, type RouteCase } from './RouteCase';

export const leaveRoutes: RouteCase[] = [
  { route: 'GET /businesses/:businessId/leave-types', allowed: MEMBERS },
  {
    route: 'PATCH /businesses/:businessId/leave-types/:leaveTypeId',
    allowed: OWNER,
    body: { yearlyQuota: 10 },
  },
  {
    route: 'GET /businesses/:businessId/pending-leave-requests',
    variant: 'with no outlet',
    allowed: OWNER_AND_ALL_MANAGERS,
    query: FIRST_PAGE,
  },
  {
    route: 'GET /businesses/:businessId/pending-leave-requests',
    variant: 'of one outlet',
    allowed: SUPERVISORS,
    query: { outletId: ':outletId' },
  },
  { route: 'GET /staff/:staffId/leave-context', allowed: SUPERVISORS_AND_SELF },
  { route: 'GET /staff/:staffId/leave-requests', allowed: SUPERVISORS_AND_SELF, query: FIRST_PAGE },
  {
    route: 'POST /leave-requests',
    allowed: SUPERVISORS_AND_SELF,
    body: {
      id: NEW_ID,
      staffId: ':staffId',
      leaveTypeId: ':leaveTypeId',
      from: '2026-10-12',
      to: '2026-10-13',
      halfDay: false,
      reason: 'Wedding',
    },
    existingIdName: 'leaveRequestId',
  },
  {
    route: 'POST /leave-requests/:leaveRequestId/decision',
    allowed: SUPERVISORS,
    body: { status: 'approved', note: 'Get well soon' },
  },
  { route: 'POST /leave-requests/:leaveRequestId/cancel', allowed: SUPERVISORS_AND_SELF },
];
