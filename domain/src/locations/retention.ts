import moment from 'moment';

const LOCATION_RETENTION_MONTHS = 13;

/** Pings and selfies from before the returned instant are deleted. */
export function getRetentionCutoff(now: Date): Date {
  return moment.utc(now).subtract(LOCATION_RETENTION_MONTHS, 'months').toDate();
}
