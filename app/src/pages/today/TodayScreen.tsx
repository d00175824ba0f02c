import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { NoOutletScreen } from '../outlets/NoOutletScreen';
import { OutletTodayScreen } from './OutletTodayScreen';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { outlet, query } = useSelectedOutlet();

  return outlet ? (
    <OutletTodayScreen key={outlet.id} outlet={outlet} />
  ) : (
    <NoOutletScreen title={t('today.title')} query={query} />
  );
}
