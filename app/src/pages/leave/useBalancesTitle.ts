import { getYear, type LeaveContext, listLeaveBalances } from '@dinbahi/domain/leave';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useToday';

/** Returns undefined while there is no balance to show. */
export function useBalancesTitle(context: LeaveContext | undefined): string | undefined {
  const { t } = useTranslation();
  const today = useToday();
  const hasBalances = context && listLeaveBalances(context, today).length > 0;

  return hasBalances ? t('leave.daysLeftInYear', { year: getYear(today) }) : undefined;
}
