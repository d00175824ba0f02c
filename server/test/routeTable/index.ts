import { accountRoutes } from './accountRoutes';
import { attendanceRoutes } from './attendanceRoutes';
import { businessRoutes } from './businessRoutes';
import { fieldRoutes } from './fieldRoutes';
import { leaveRoutes } from './leaveRoutes';
import { messageRoutes } from './messageRoutes';
import { payrollRoutes } from './payrollRoutes';
import { reportRoutes } from './reportRoutes';
import { staffRoutes } from './staffRoutes';

/** Every route of the API. The access, bad input and log tests all run from this table. */
export const ROUTE_CASES = [
  ...accountRoutes,
  ...businessRoutes,
  ...staffRoutes,
  ...attendanceRoutes,
  ...leaveRoutes,
  ...payrollRoutes,
  ...fieldRoutes,
  ...messageRoutes,
  ...reportRoutes,
].map((routeCase) => ({
  ...routeCase,
  title: [routeCase.route, routeCase.variant].join(' ').trim(),
}));
