import type { Router } from 'express';

import type { ServerContext } from '../context';
import { createAdvancesRouter } from './advances/routes';
import { createAttendanceRouter } from './attendance/routes';
import { createAuditRouter } from './audit/routes';
import { createAccountRouter, createSignInRouter } from './auth/routes';
import { createBroadcastsRouter } from './broadcasts/routes';
import { createBusinessesRouter } from './businesses/routes';
import { createCheckpointsRouter } from './checkpoints/routes';
import { createCorrectionsRouter } from './corrections/routes';
import { createDocumentsRouter } from './documents/routes';
import { createHolidaysRouter } from './holidays/routes';
import { createInboxRouter } from './inbox/routes';
import { createInvitesRouter } from './invites/routes';
import { createLeaveRouter } from './leave/routes';
import { createLocationsRouter } from './locations/routes';
import { createNotificationsRouter } from './notifications/routes';
import { createOutletsRouter } from './outlets/routes';
import { createPayrollRouter } from './payroll/routes';
import { createPayslipsRouter } from './payslips/routes';
import { createRunPayslipsRouter } from './payslips/runRoutes';
import { createPunchesRouter } from './punches/routes';
import { createReportsRouter } from './reports/routes';
import { createRecordsExportRouter } from './recordsExport/routes';
import { createReviewsRouter } from './reviews/routes';
import { createSelfiesRouter } from './selfies/routes';
import { createStaffRouter } from './staff/routes';
import { createStaffImportRouter } from './staffImport/routes';

/** Routes that need no session. */
export function createPublicRouters(context: ServerContext): Router[] {
  return [createSignInRouter(context)];
}

/** Routes that run after authentication has set `request.actor`. */
export function createAuthenticatedRouters(context: ServerContext): Router[] {
  return [
    // Express tries the routers in order, so the busiest come first.
    createPunchesRouter(context),
    createLocationsRouter(context),
    createAttendanceRouter(context),
    createNotificationsRouter(context),
    createInboxRouter(context),
    createReviewsRouter(context),
    createCorrectionsRouter(context),
    createAccountRouter(context),
    createStaffRouter(context),
    createLeaveRouter(context),
    createPayrollRouter(context),
    createPayslipsRouter(context),
    createRunPayslipsRouter(context),
    createAdvancesRouter(context),
    createSelfiesRouter(context),
    createBroadcastsRouter(context),
    createReportsRouter(context),
    createInvitesRouter(context),
    createBusinessesRouter(context),
    createCheckpointsRouter(context),
    createDocumentsRouter(context),
    createHolidaysRouter(context),
    createOutletsRouter(context),
    createRecordsExportRouter(context),
    createAuditRouter(context),
    createStaffImportRouter(context),
  ];
}
