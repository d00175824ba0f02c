import type { EffectiveDated } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../../components';
import { formatDateWithYear } from '../../../i18n';
import type { IconName } from '../../../theme';

interface HistoryListProps<Entry> {
  title: string;
  icon: IconName;
  /** Oldest first. The list shows the latest first. */
  entries: readonly Entry[];
  describeEntry: (entry: Entry) => string;
  onSelect?: (entry: Entry) => unknown;
}

export function HistoryList<Entry extends EffectiveDated>({
  title,
  icon,
  entries,
  describeEntry,
  onSelect,
}: HistoryListProps<Entry>): ReactElement {
  const { t } = useTranslation();

  return (
    <GroupedList title={title}>
      {[...entries].reverse().map((entry) => (
        <Row
          key={entry.effectiveFrom}
          icon={icon}
          title={describeEntry(entry)}
          detail={t('staff.fromDate', { date: formatDateWithYear(t, entry.effectiveFrom) })}
          onPress={onSelect && (() => onSelect(entry))}
        />
      ))}
    </GroupedList>
  );
}
