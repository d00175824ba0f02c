import { EVERYONE, FULL_SESSIONS, OWNER, SIGNED_IN, SUPERVISORS } from './callers';
import type { RouteCase } from './RouteCase';

const CREDENTIALS = { email: ':signInEmail', code: ':signInCode' };

export const accountRoutes: RouteCase[] = [
  { route: 'GET /health', allowed: EVERYONE },
  { route: 'GET /privacy', allowed: EVERYONE },

  {
    route: 'POST /auth/request',
    variant: 'by e-mail',
    allowed: EVERYONE,
    body: { email: ':signInEmail' },
  },
  {
    route: 'POST /auth/request',
    variant: 'by phone',
    allowed: EVERYONE,
    body: { phone: ':phone' },
  },
  { route: 'POST /auth/verify', allowed: EVERYONE, body: CREDENTIALS },
  { route: 'POST /auth/delete-account', allowed: EVERYONE, body: CREDENTIALS },
  { route: 'POST /auth/sign-out', allowed: SIGNED_IN },
  { route: 'POST /auth/sign-out-others', allowed: SIGNED_IN },
  { route: 'GET /businesses/:businessId/sign-in-requests', allowed: OWNER },
  { route: 'POST /staff/:staffId/sign-in-code', allowed: OWNER },

  { route: 'GET /me', allowed: SIGNED_IN },
  {
    route: 'PATCH /me',
    allowed: FULL_SESSIONS,
    refusals: { sharedCode: '403 full_session_required' },
    body: { name: 'Anil Kumar' },
  },
  {
    route: 'DELETE /me',
    allowed: FULL_SESSIONS,
    refusals: { sharedCode: '403 full_session_required' },
    body: { confirmationNames: ':confirmationNames' },
  },

  {
    route: 'POST /invites/accept',
    allowed: FULL_SESSIONS,
    refusals: { sharedCode: '403 full_session_required' },
    body: { inviteCode: ':newEmployerInviteCode' },
  },
  {
    route: 'POST /staff/:staffId/invite',
    allowed: SUPERVISORS,
    params: { staffId: ':invitedStaffId' },
  },

  { route: 'GET /notifications/undelivered', allowed: SIGNED_IN },
  {
    route: 'POST /notifications/acknowledge',
    allowed: SIGNED_IN,
    body: { ids: [':notificationId'] },
  },
];
