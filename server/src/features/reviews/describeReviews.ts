import { removeClockSkew, SHARED_DEVICE_WINDOW_MS } from '@dinbahi/domain/attendance';
import { groupBy } from '@dinbahi/domain/collections';
import {
  type AttemptedPunch,
  type DayReview,
  suggestCorrectionTimes,
  suggestReviewFix,
} from '@dinbahi/domain/corrections';
import { getWorkday, getWorkdayDate } from '@dinbahi/domain/schedule';
import { formatTimeOfDay, getEffectiveEntry } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { toEpochMs } from '../../db/expressions';
import { type DayKey, formatDayKey } from '../attendance/dayRecordQueries';
import type { OpenReview } from './listOpenReviews';

type NamedReview = OpenReview & { staffName: string };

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
  reviews: NamedReview[],
): Promise<DayReview[]> {
  const punchesByDay = groupBy(await listReviewedPunches(db, businessId, reviews), formatDayKey);

  return reviews.map((review) =>
    describeReview(review, punchesByDay.get(formatDayKey(review)) ?? []),
  );
}

function describeReview(review: NamedReview, validPunches: ReviewedPunch[]): DayReview {
  const { staffId, staffName, date, flags, calendar } = review;
  const { timeZone } = calendar;

  const relatedPunches = listRelatedPunches(review, validPunches);
  const punches = relatedPunches.filter(({ atMs }) => getWorkdayDate(calendar, atMs) === date);
  const shift = { date, ...getEffectiveEntry(calendar.schedules, date).schedule };
  const suggestedTimes = suggestCorrectionTimes(punches, shift, timeZone);

  return {
    staffId,
    staffName,
    date,
    class: review.class,
    flags,
    rejectionReasons: [...new Set(review.openRejections.flatMap(({ reason }) => reason ?? []))],
    sharedDeviceNames: [...new Set(validPunches.flatMap((punch) => punch.sharedDeviceNames))],
    clockErrors: relatedPunches
      .filter(({ atMs, phoneAtMs }) => atMs !== phoneAtMs)
      .map(({ id, atMs, phoneAtMs }) => ({
        punchId: id,
        phoneTime: formatTimeOfDay(phoneAtMs, timeZone),
        actualTime: formatTimeOfDay(atMs, timeZone),
      })),
    suggestedTimes,
    suggestedFix: suggestReviewFix(review, punches, suggestedTimes),
  };
}

/** Lists the punches that are stored on the day or were taken on it, by the server's clock. */
function listRelatedPunches(
  { irregularPunches }: OpenReview,
  validPunches: ReviewedPunch[],
): (AttemptedPunch & { phoneAtMs: number })[] {
  const otherPunches = validPunches
    .filter((punch) => !irregularPunches.some(({ id }) => id === punch.id))
    .map((punch) => ({ ...punch, reason: null }));

  return [...irregularPunches, ...otherPunches]
    .map((punch) => ({
      id: punch.id,
      status: punch.reason ? ('rejected' as const) : ('valid' as const),
      atMs: removeClockSkew(punch),
      phoneAtMs: punch.atMs,
    }))
    .sort((a, b) => a.atMs - b.atMs);
}

async function listReviewedPunches(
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
