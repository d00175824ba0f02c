import { removeClockSkew, SHARED_DEVICE_WINDOW_MS } from '@dinbahi/domain/attendance';
import { groupBy } from '@dinbahi/domain/collections';
import { type DayReview, suggestCorrectionTimes } from '@dinbahi/domain/corrections';
import { getWorkday } from '@dinbahi/domain/schedule';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { toEpochMs } from '../../db/expressions';
import { type DayKey, formatDayKey } from '../attendance/dayRecordQueries';
import type { OpenReview } from './listOpenReviews';

interface ReviewedPunch extends DayKey {
  id: string;
  atMs: number;
  clockSkewMs: number;
  sharedDeviceNames: string[];
}

/** Adds what the reviewer needs to decide each day. */
export async function describeReviews(
  db: Database,
  businessId: string,
  reviews: (OpenReview & { staffName: string })[],
): Promise<DayReview[]> {
  const punchesByDay = groupBy(await listValidPunches(db, businessId, reviews), formatDayKey);

  return reviews.map(({ calendar, rejectedPunches, ...review }) => {
    const validPunches = punchesByDay.get(formatDayKey(review)) ?? [];
    const punches = [...validPunches, ...rejectedPunches].map((punch) => ({
      id: punch.id,
      atMs: removeClockSkew(punch),
    }));
    const workday = getWorkday(calendar, review.date);

    return {
      ...review,
      rejectionReasons: [...new Set(rejectedPunches.map(({ reason }) => reason))],
      sharedDeviceNames: [...new Set(validPunches.flatMap((punch) => punch.sharedDeviceNames))],
      suggestedTimes: suggestCorrectionTimes(punches, workday, calendar.timeZone),
    };
  });
}

async function listValidPunches(
  db: Database,
  businessId: string,
  reviews: OpenReview[],
): Promise<ReviewedPunch[]> {
  const workdays = reviews.map(({ staffId, calendar, date }) => ({
    staffId,
    ...getWorkday(calendar, date),
  }));
  const window = sql`${SHARED_DEVICE_WINDOW_MS} * interval '1 millisecond'`;

  const { rows } = await sql<ReviewedPunch>`
    select punches.id, punches.staff_id, workday.date, ${toEpochMs('at')} as at_ms, clock_skew_ms,
      array(
        select staff.name
        from punches as other
        join staff on staff.id = other.staff_id and staff.business_id = ${businessId}
        where other.installation_id = punches.installation_id
          and other.staff_id <> punches.staff_id
          and other.at between punches.at - ${window} and punches.at + ${window}
      ) as shared_device_names
    from json_to_recordset(${JSON.stringify(workdays)})
      as workday("staffId" uuid, date date, "startMs" float8, "endMs" float8)
    join punches on punches.staff_id = workday."staffId" and punches.status = 'valid'
      and punches.at >= to_timestamp("startMs" / 1000) and punches.at < to_timestamp("endMs" / 1000)
  `.execute(db);

  return rows;
}
