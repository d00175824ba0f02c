import { createHash, randomUUID } from 'node:crypto';

import type { PunchInput, SyncPunchesResult } from '@dinbahi/domain/attendance';
import type { Checkpoint } from '@dinbahi/domain/outlets';
import { getShiftLengthMin } from '@dinbahi/domain/schedule';
import {
  addDays,
  getWeekday,
  HOUR_MS,
  listDates,
  toInstantMs,
  toMinuteOfDay,
  type LocalDate,
} from '@dinbahi/domain/time';

import type { Demo } from './Demo';
import type { DemoStaff } from './seedStaff';

/** Just inside the 48 hours after which the server rejects a punch, to keep the requests few. */
const SYNC_INTERVAL_MS = 47 * HOUR_MS;

/** Minutes after the shift's start and end. A null `outMin` is a missing check-out. */
interface DayPattern {
  inMin: number;
  outMin: number | null;
}

/** Returns a repeatable number from 0 to 99 for a person and a date. */
function getPercentile(person: DemoStaff, date: LocalDate): number {
  return createHash('sha256').update(`${person.email}:${date}`).digest().readUInt16BE() % 100;
}

/** Returns the scheduled dates before today on which the person has no punches. */
export function listAbsentDates(demo: Demo, person: DemoStaff): LocalDate[] {
  return listScheduledDates(demo, person).filter(
    (date) => date < addDays(demo.today, -1) && getPercentile(person, date) < 5,
  );
}

function listScheduledDates({ startDate, today }: Demo, person: DemoStaff): LocalDate[] {
  const { weeklyOff } = person.ownSchedule ?? person.outlet;
  const dates = listDates({ from: startDate, to: today });
  return dates.filter((date) => !weeklyOff.includes(getWeekday(date)));
}

function getDayPattern({ staff, today }: Demo, person: DemoStaff, date: LocalDate): DayPattern {
  const percentile = getPercentile(person, date);
  const isMissingCheckOut = person === staff.suresh && date === addDays(today, -1);
  const isLate = (person === staff.pooja && date === today) || percentile >= 92;
  const isHalfDay = percentile >= 89;
  const hasOvertime = percentile >= 79;

  const onTime = { inMin: (percentile % 15) - 9, outMin: percentile % 6 };
  if (isMissingCheckOut) {
    return { ...onTime, outMin: null };
  }
  if (isLate) {
    return { inMin: 24, outMin: 20 };
  }
  if (isHalfDay) {
    return { ...onTime, outMin: -210 };
  }
  return hasOvertime ? { ...onTime, outMin: 75 } : onTime;
}

function listPunchTimesMs(demo: Demo, person: DemoStaff): number[] {
  const schedule = person.ownSchedule ?? person.outlet;
  const startMin = toMinuteOfDay(schedule.shiftStart);
  const endMin = startMin + getShiftLengthMin(schedule);
  const absentDates = listAbsentDates(demo, person);

  return listScheduledDates(demo, person)
    .filter((date) => !absentDates.includes(date))
    .flatMap((date) => {
      const { inMin, outMin } = getDayPattern(demo, person, date);
      const minutes = outMin === null ? [startMin + inMin] : [startMin + inMin, endMin + outMin];
      return minutes.map((minute) => toInstantMs(date, minute, demo.business.timeZone));
    });
}

function getCheckpoint({ checkpoints, restaurant }: Demo, person: DemoStaff): Checkpoint {
  if (person.outlet === restaurant.outlet) {
    return restaurant.checkpoint;
  }
  return person.isField ? checkpoints.storeRoom : checkpoints.frontDoor;
}

async function syncPunches(demo: Demo, person: DemoStaff, timesMs: number[]): Promise<void> {
  const checkpoint = getCheckpoint(demo, person);
  const punches: PunchInput[] = timesMs.map((atMs) => ({
    id: randomUUID(),
    staffId: person.staffId,
    checkpointId: checkpoint.id,
    secret: checkpoint.secret,
    at: new Date(atMs).toISOString(),
    lat: person.outlet.lat,
    lng: person.outlet.lng,
    accuracyM: 12,
    deviceModel: 'Redmi A3',
    installationId: person.staffId,
  }));

  const { results } = await person.client.post<SyncPunchesResult>('/punches/sync', {
    sentAt: demo.server.clock.now(),
    punches,
  });

  const rejection = results.find((result) => result.status === 'rejected');
  if (rejection) {
    throw new Error(`Demo punch of ${person.email} was rejected with reason=${rejection.reason}`);
  }
}

/** Replays every scan from `startDate` until now, moving the server's clock along. */
export async function seedPunches(demo: Demo): Promise<void> {
  const timelines = Object.values({ ...demo.staff, ...demo.restaurant.staff }).map((person) => ({
    person,
    timesMs: listPunchTimesMs(demo, person),
  }));

  const startMs = toInstantMs(demo.startDate, 0, demo.business.timeZone);
  for (let fromMs = startMs; fromMs < demo.nowMs; fromMs += SYNC_INTERVAL_MS) {
    const toMs = Math.min(fromMs + SYNC_INTERVAL_MS, demo.nowMs);
    demo.server.clock.setTime(toMs);

    await Promise.all(
      timelines.map(({ person, timesMs }) => {
        const dueTimesMs = timesMs.filter((atMs) => atMs > fromMs && atMs <= toMs);
        return syncPunches(demo, person, dueTimesMs);
      }),
    );
  }
}
