import type { LocalDate } from '@dinbahi/domain/time';
import { sql, type Expression, type RawBuilder } from 'kysely';

/**
 * The outlet of the enclosing query's `staff` row on `date`; null for an owner. The earliest
 * assignment also applies before its own date.
 */
export function selectOutletIdOnDate(
  date: LocalDate | Expression<LocalDate>,
): RawBuilder<string | null> {
  return sql`(
    select assignment.outlet_id
    from outlet_assignments as assignment
    where assignment.staff_id = staff.id
    order by assignment.effective_from > ${date}::date, abs(assignment.effective_from - ${date}::date)
    limit 1
  )`;
}

/** The date at `now` in the time zone of the enclosing query's `businesses` row. */
export function selectBusinessDate(now: Date | Expression<Date>): RawBuilder<LocalDate> {
  return sql`(${now}::timestamptz at time zone businesses.time_zone)::date`;
}

/** The outlet of the enclosing query's `staff` row on its business's date at `now`. */
export function selectCurrentOutletId(now: Date): RawBuilder<string | null> {
  return sql`(
    select ${selectOutletIdOnDate(selectBusinessDate(now))}
    from businesses
    where businesses.id = staff.business_id
  )`;
}
