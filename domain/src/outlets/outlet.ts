import { z } from 'zod';

import { createTextSchema, idSchema, localDateSchema, nameSchema } from '../api';
import type { Geofence } from '../attendance';
import { positionSchema } from '../geo';
import { type DatedSchedule, type Schedule, scheduleSchema } from '../schedule';

const MIN_RADIUS_M = 50;
const MAX_RADIUS_M = 1000;
export const DEFAULT_RADIUS_M = 150;
const MAX_ADDRESS_LENGTH = 300;

const outletSchema = scheduleSchema.safeExtend({
  name: nameSchema,
  address: createTextSchema(MAX_ADDRESS_LENGTH).default(''),
  ...positionSchema.shape,
  radiusM: z
    .int('radius_out_of_range')
    .min(MIN_RADIUS_M, 'radius_out_of_range')
    .max(MAX_RADIUS_M, 'radius_out_of_range')
    .default(DEFAULT_RADIUS_M),
});

export const createOutletSchema = outletSchema.safeExtend({ id: idSchema.optional() });

/** The schedule applies from `effectiveFrom`, which defaults to the business's current date. */
export const updateOutletSchema = outletSchema.safeExtend({
  effectiveFrom: localDateSchema.optional(),
});

export type CreateOutletInput = z.infer<typeof createOutletSchema>;
export type UpdateOutletInput = z.infer<typeof updateOutletSchema>;

/** The schedule fields hold the schedule in force today. */
export interface Outlet extends Geofence, Schedule {
  id: string;
  businessId: string;
  name: string;
  address: string;
  /** The first schedule change dated after today. */
  nextSchedule: DatedSchedule | null;
  checkpointCount: number;
}

/** Response of `GET /businesses/:businessId/outlets`, oldest first. */
export interface OutletList {
  outlets: Outlet[];
}

export function isSameSchedule(first: Schedule, second: Schedule): boolean {
  return (
    first.shiftStart === second.shiftStart &&
    first.shiftEnd === second.shiftEnd &&
    first.graceMin === second.graceMin &&
    first.breakMin === second.breakMin &&
    first.weeklyOff.every((weekday) => second.weeklyOff.includes(weekday)) &&
    second.weeklyOff.every((weekday) => first.weeklyOff.includes(weekday))
  );
}
