import { OWNER, OWNER_AND_ALL_MANAGERS, SELF, SUPERVISORS } from './callers';
import { FIRST_PAGE, NEW_ID, type RouteCase } from './RouteCase';

const BROADCAST = { id: NEW_ID, body: 'We open at 10 tomorrow' };

export const messageRoutes: RouteCase[] = [
  {
    route: 'GET /businesses/:businessId/broadcasts',
    allowed: OWNER_AND_ALL_MANAGERS,
    query: FIRST_PAGE,
  },
  {
    route: 'POST /businesses/:businessId/broadcasts',
    variant: 'to one outlet',
    allowed: SUPERVISORS,
    body: { ...BROADCAST, outletId: ':outletId' },
    existingIdName: 'broadcastId',
  },
  {
    route: 'POST /businesses/:businessId/broadcasts',
    variant: 'to all outlets',
    allowed: OWNER,
    body: BROADCAST,
  },
  { route: 'GET /broadcasts/:broadcastId', allowed: SUPERVISORS },
  {
    route: 'GET /broadcasts/:broadcastId/recipients',
    allowed: SUPERVISORS,
    query: { ...FIRST_PAGE, status: 'unread' },
  },

  { route: 'GET /staff/:staffId/inbox', allowed: SELF, query: FIRST_PAGE },
  { route: 'GET /staff/:staffId/broadcasts/:broadcastId', allowed: SELF },
  { route: 'POST /staff/:staffId/broadcasts/:broadcastId/read', allowed: SELF },
];
