import { OWNER, OWNER_AND_ALL_MANAGERS, SUPERVISORS } from './callers';
import {
  DRAFT_MONTH,
  FINAL_MONTH,
  PAST_DATE,
  PAST_RANGE,
  TODAY,
  type RouteCase,
} from './RouteCase';

const REPORTS_PATH = '/businesses/:businessId/reports';

const PERIODS_BY_KIND = {
  'daily-attendance': { date: TODAY },
  'muster-roll': { month: DRAFT_MONTH },
  'late-arrivals': PAST_RANGE,
  overtime: PAST_RANGE,
  movement: { from: PAST_DATE, to: TODAY },
};

export const reportRoutes: RouteCase[] = [
  ...Object.entries(PERIODS_BY_KIND).flatMap(([kind, period]) => [
    {
      route: `GET ${REPORTS_PATH}/${kind}`,
      variant: 'with no outlet',
      allowed: OWNER_AND_ALL_MANAGERS,
      query: period,
    },
    {
      route: `GET ${REPORTS_PATH}/${kind}`,
      variant: 'of one outlet',
      allowed: SUPERVISORS,
      query: { ...period, outletId: ':outletId', format: 'csv', language: 'hi' },
    },
  ]),
  {
    route: `GET ${REPORTS_PATH}/wage-register`,
    allowed: OWNER,
    query: { month: FINAL_MONTH, outletId: ':outletId' },
  },

  { route: 'GET /businesses/:businessId/weekly-report', allowed: OWNER_AND_ALL_MANAGERS },
  {
    route: 'PUT /businesses/:businessId/weekly-report',
    allowed: OWNER_AND_ALL_MANAGERS,
    body: { isEnabled: true, language: 'hi' },
  },
];
