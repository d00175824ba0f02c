import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { NoOutletScreen } from '../outlets/NoOutletScreen';
import { OutletFieldMapScreen } from './OutletFieldMapScreen';

export function FieldMapScreen(): ReactElement {
  const { t } = useTranslation();
  const { outlet, query } = useSelectedOutlet();

  return outlet ? (
    <OutletFieldMapScreen key={outlet.id} outletId={outlet.id} />
  ) : (
    <NoOutletScreen title={t('locations.map.title')} query={query} />
  );
}
