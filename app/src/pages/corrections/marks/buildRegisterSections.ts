import { isUnmarked, type RegisterEntry } from '@dinbahi/domain/corrections';
import type { TFunction } from 'i18next';

import type { ListSection } from '../../../components';

const GROUPS = ['manual', 'scanned', 'away'] as const;

export function buildRegisterSections(
  t: TFunction,
  entries: RegisterEntry[],
): ListSection<RegisterEntry>[] {
  return GROUPS.map((group) => ({
    key: group,
    title: t(`corrections.register.groups.${group}`),
    data: entries.filter((entry) => getGroup(entry) === group),
  }));
}

/** Marked and unmarked people share a group, so that saving does not move their rows. */
function getGroup(entry: RegisterEntry): (typeof GROUPS)[number] {
  if (entry.isCorrected || isUnmarked(entry)) {
    return 'manual';
  }

  const isAway = !entry.isCheckedIn && (entry.class === 'off' || entry.class === 'leave');
  return isAway ? 'away' : 'scanned';
}
