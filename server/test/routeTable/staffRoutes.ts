import { DEFAULT_SCHEDULE } from '../builders';
import { PDF_CONTENT } from '../documents';
import { OWNER, OWNER_AND_ALL_MANAGERS, SUPERVISORS, SUPERVISORS_AND_SELF } from './callers';
import { FIRST_PAGE, NEW_ID, TODAY, type RouteCase } from './RouteCase';

const PROFILE = {
  name: 'Sunita Verma',
  phone: '9876543210',
  email: 'sunita@example.com',
  isField: true,
  joinDate: '2025-01-01',
};
const PAY_TERMS = { payType: 'daily', ratePaise: 600_00, otRatePerHourPaise: 50_00 };
const STAFF_IMPORT = {
  body: { payType: 'monthly', fileName: 'staff.csv', sheetName: '' },
  file: { fieldName: 'file', content: Buffer.from('Name,Phone,Salary\nSunita,9876543210,15000') },
};

export const staffRoutes: RouteCase[] = [
  {
    route: 'GET /businesses/:businessId/staff',
    variant: 'with no outlet',
    allowed: OWNER_AND_ALL_MANAGERS,
    query: FIRST_PAGE,
  },
  {
    route: 'GET /businesses/:businessId/staff',
    variant: 'of one outlet',
    allowed: SUPERVISORS,
    query: { outletId: ':outletId', search: 'Ravi', employment: 'current' },
  },
  {
    route: 'POST /outlets/:outletId/staff',
    allowed: SUPERVISORS,
    body: { id: NEW_ID, ...PROFILE, ...PAY_TERMS },
    existingIdName: 'invitedStaffId',
  },
  { route: 'GET /staff/:staffId', allowed: SUPERVISORS_AND_SELF },
  {
    route: 'PATCH /staff/:staffId',
    variant: 'with a new name',
    allowed: SUPERVISORS,
    body: { name: PROFILE.name },
  },
  { route: 'PATCH /staff/:staffId', variant: 'with new contacts', allowed: OWNER, body: PROFILE },
  {
    route: 'PUT /staff/:staffId/pay-terms',
    allowed: SUPERVISORS,
    body: { ...PAY_TERMS, effectiveFrom: TODAY },
  },
  {
    route: 'PUT /staff/:staffId/schedule',
    allowed: SUPERVISORS,
    body: { schedule: DEFAULT_SCHEDULE, effectiveFrom: TODAY },
  },
  { route: 'PUT /staff/:staffId/role', allowed: OWNER, body: { role: 'manager' } },
  {
    route: 'POST /staff/:staffId/transfer',
    allowed: OWNER,
    body: { outletId: ':emptyOutletId', effectiveFrom: TODAY },
  },
  { route: 'POST /staff/:staffId/deactivate', allowed: SUPERVISORS, body: { endDate: TODAY } },
  {
    route: 'POST /staff/:staffId/reactivate',
    variant: 'of a staff member',
    allowed: SUPERVISORS,
    params: { staffId: ':formerStaffId' },
    body: { rejoinDate: TODAY },
  },
  {
    route: 'POST /staff/:staffId/reactivate',
    variant: 'of a manager',
    allowed: OWNER,
    params: { staffId: ':formerManagerId' },
  },
  { route: 'POST /staff/:staffId/reset-access', allowed: OWNER },

  { route: 'GET /staff/:staffId/documents', allowed: SUPERVISORS_AND_SELF },
  {
    route: 'POST /staff/:staffId/documents',
    allowed: SUPERVISORS,
    body: { id: NEW_ID, name: 'PAN card' },
    file: { fieldName: 'file', content: PDF_CONTENT },
    existingIdName: 'documentId',
  },
  { route: 'GET /staff/:staffId/documents/:documentId/file', allowed: SUPERVISORS_AND_SELF },
  { route: 'DELETE /staff/:staffId/documents/:documentId', allowed: SUPERVISORS },

  {
    route: 'GET /outlets/:outletId/staff-imports/template',
    allowed: SUPERVISORS,
    query: { language: 'hi' },
  },
  { route: 'POST /outlets/:outletId/staff-imports/preview', allowed: SUPERVISORS, ...STAFF_IMPORT },
  { route: 'POST /outlets/:outletId/staff-imports', allowed: SUPERVISORS, ...STAFF_IMPORT },
];
