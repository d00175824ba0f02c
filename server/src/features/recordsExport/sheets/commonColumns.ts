import type { Schedule } from '@dinbahi/domain/schedule';

import type { Columns } from '../defineSheet';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const POSITION_COLUMNS: Columns<{ lat: number | null; lng: number | null }> = {
  Latitude: (row) => row.lat,
  Longitude: (row) => row.lng,
};

export const SCHEDULE_COLUMNS: Columns<{ schedule: Schedule | null }> = {
  'Shift start': (row) => row.schedule?.shiftStart,
  'Shift end': (row) => row.schedule?.shiftEnd,
  'Grace (min)': (row) => row.schedule?.graceMin,
  'Break (min)': (row) => row.schedule?.breakMin,
  'Weekly off': (row) =>
    row.schedule?.weeklyOff.map((weekday) => WEEKDAY_NAMES[weekday]).join(', '),
};
