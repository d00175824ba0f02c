import { createImage } from '../../src/features/selfies/test/builders';
import { OUTLET_POSITION } from '../builders';
import { SELF, SUPERVISORS, SUPERVISORS_AND_SELF } from './callers';
import { FIRST_PAGE, NEW_ID, NOW, TODAY, type RouteCase } from './RouteCase';

const LOCATION = { ...OUTLET_POSITION, accuracyM: 10, isMocked: false };

export const fieldRoutes: RouteCase[] = [
  {
    route: 'POST /location-pings/sync',
    allowed: SELF,
    body: { pings: [{ id: NEW_ID, staffId: ':staffId', at: NOW, ...LOCATION }] },
    isItemAccepted: ({ acceptedCount }) => acceptedCount === 1,
  },
  { route: 'PUT /staff/:staffId/tracking-status', allowed: SELF, body: { status: 'services_off' } },
  { route: 'GET /outlets/:outletId/field-staff', allowed: SUPERVISORS },
  {
    route: 'GET /staff/:staffId/trails/:date',
    allowed: SUPERVISORS_AND_SELF,
    params: { date: TODAY },
  },

  { route: 'POST /staff/:staffId/selfie-requests', allowed: SUPERVISORS },
  {
    route: 'GET /staff/:staffId/selfie-requests',
    allowed: SUPERVISORS_AND_SELF,
    query: FIRST_PAGE,
  },
  { route: 'GET /selfie-requests/:selfieRequestId', allowed: SUPERVISORS_AND_SELF },
  { route: 'POST /selfie-requests/:selfieRequestId/open', allowed: SELF },
  {
    route: 'POST /selfie-requests/:selfieRequestId/photo',
    allowed: SELF,
    body: { takenAt: NOW, sentAt: NOW, ...LOCATION },
    file: { fieldName: 'photo', content: await createImage() },
  },
  {
    route: 'GET /selfie-requests/:selfieRequestId/photo',
    allowed: SUPERVISORS_AND_SELF,
    params: { selfieRequestId: ':answeredSelfieRequestId' },
  },
];
