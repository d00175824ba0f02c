import { WEEKLY_REPORT_HOUR } from '@dinbahi/domain/reports';
import type { LocalDate } from '@dinbahi/domain/time';
import { type Expression, type RawBuilder, sql } from 'kysely';

/** The latest Monday on which `WEEKLY_REPORT_HOUR` has passed in `timeZone`, as of `now`. */
export function selectDueDate(
  now: Date,
  timeZone: string | Expression<string>,
): RawBuilder<LocalDate> {
  return sql`date_trunc(
    'week',
    (${now}::timestamptz at time zone ${timeZone}) - make_interval(hours => ${WEEKLY_REPORT_HOUR})
  )::date`;
}
