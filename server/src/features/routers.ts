import type { Router } from 'express';

import type { ServerContext } from '../context';
import { createAttendanceRouter } from './attendance/routes';
import { createAccountRouter, createSignInRouter } from './auth/routes';
import { createInvitesRouter } from './invites/routes';
import { createStaffRouter } from './staff/routes';
import { createPunchesRouter } from './punches/routes';

/** Routes that need no session. */
export function createPublicRouters(context: ServerContext): Router[] {
  return [createSignInRouter(context)];
}

/** Routes that run after authentication has set `request.actor`. */
export function createAuthenticatedRouters(context: ServerContext): Router[] {
  return [
    // Express tries the routers in order, so the busiest come first.
    createPunchesRouter(context),
    createAttendanceRouter(context),
    createAccountRouter(context),
    createStaffRouter(context),
    createInvitesRouter(context),
  ];
}
