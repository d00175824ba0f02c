import { isInTodayGroup, type TodayEntry, type TodayGroup } from '@dinbahi/domain/attendance';
import type { TFunction } from 'i18next';

import type { ListSection } from '../../components';

/** Each person is in exactly one of these groups. */
const DEFAULT_GROUPS: TodayGroup[] = ['present', 'notInYet', 'absent', 'onLeave', 'off'];

export function buildTodaySections(
  t: TFunction,
  entries: TodayEntry[],
  selectedGroup: TodayGroup | null,
): ListSection<TodayEntry>[] {
  const groups = selectedGroup ? [selectedGroup] : DEFAULT_GROUPS;

  return groups.map((group) => ({
    key: group,
    title: t(`today.groups.${group}`),
    data: entries.filter((entry) => isInTodayGroup(entry, group)),
  }));
}
