import { type FieldStaffEntry, MAX_PING_GAP_MS } from '@dinbahi/domain/locations';
import type { TFunction } from 'i18next';

import { formatAge } from '../../i18n';
import type { Appearance } from '../../theme';

type Presence = 'live' | 'stale' | 'offDuty';

// Android's map pins take only a hue, so none of these tones is grey.
const PRESENCE_APPEARANCE: Record<Presence, Appearance> = {
  live: { icon: 'location', tone: 'success' },
  stale: { icon: 'clock', tone: 'warning' },
  offDuty: { icon: 'checkOut', tone: 'info' },
};

function getPresence({ isCheckedIn, latestPing }: FieldStaffEntry, nowMs: number): Presence {
  if (!isCheckedIn) {
    return 'offDuty';
  }

  return latestPing && nowMs - latestPing.atMs <= MAX_PING_GAP_MS ? 'live' : 'stale';
}

export function describePresence(
  t: TFunction,
  entry: FieldStaffEntry,
  nowMs: number,
): Appearance & { label: string } {
  const presence = getPresence(entry, nowMs);

  return { label: t(`locations.map.presence.${presence}`), ...PRESENCE_APPEARANCE[presence] };
}

export function describeLatestPing(
  t: TFunction,
  { latestPing }: FieldStaffEntry,
  nowMs: number,
): string {
  return latestPing ? formatAge(t, latestPing.atMs, nowMs) : t('locations.map.noPing');
}
