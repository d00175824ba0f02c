import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillPicker } from '../../components';
import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';

export function OutletPicker(): ReactElement | null {
  const { t } = useTranslation();
  const { outlet, outlets, selectOutlet } = useSelectedOutlet();

  if (!outlet) {
    return null;
  }

  return (
    <PillPicker
      label={t('outlets.outlet')}
      options={outlets.map(({ id, name }) => ({ value: id, label: name }))}
      value={outlet.id}
      onChange={selectOutlet}
    />
  );
}
