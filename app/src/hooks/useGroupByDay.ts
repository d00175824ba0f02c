import { groupBy } from '@dinbahi/domain/collections';
import { toLocalDate } from '@dinbahi/domain/time';
import { useTranslation } from 'react-i18next';

import type { ListSection } from '../components';
import { formatRelativeDate } from '../i18n';
import { useMembership } from './useMembership';
import { useToday } from './useToday';

type GroupByDay = <Item>(
  items: readonly Item[],
  getInstant: (item: Item) => string,
) => ListSection<Item>[];

/** Returns a function that makes one list section for each date in the business's time zone. */
export function useGroupByDay(): GroupByDay {
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const today = useToday();

  return (items, getInstant) => {
    const groups = groupBy(items, (item) => toLocalDate(Date.parse(getInstant(item)), timeZone));

    return Array.from(groups, ([date, data]) => ({
      key: date,
      title: formatRelativeDate(t, date, today),
      data,
    }));
  };
}
