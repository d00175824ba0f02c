import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { NoOutletScreen } from '../outlets/NoOutletScreen';
import { OutletPayrollScreen } from './OutletPayrollScreen';

export function PayrollScreen(): ReactElement {
  const { t } = useTranslation();
  const { outlet, query } = useSelectedOutlet();

  return outlet ? (
    <OutletPayrollScreen key={outlet.id} outletId={outlet.id} />
  ) : (
    <NoOutletScreen title={t('payroll.title')} query={query} />
  );
}
