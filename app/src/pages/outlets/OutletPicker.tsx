import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillPicker } from '../../components';
import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { buildOutletOptions } from './buildOutletOptions';

export function OutletPicker(): ReactElement | null {
  const { t } = useTranslation();
  const { outlet, outlets, selectOutlet } = useSelectedOutlet();

  if (!outlet) {
    return null;
  }

  return (
    <PillPicker
      label={t('outlets.outlet')}
      options={buildOutletOptions(outlets)}
      value={outlet.id}
      onChange={selectOutlet}
    />
  );
}
