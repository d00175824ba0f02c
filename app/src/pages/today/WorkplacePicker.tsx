import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillPicker, type Option } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { selectAccount } from '../../redux/authSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { businessSelected } from '../../redux/preferencesSlice';

/** Offers the selected business's outlets, and then the user's other businesses. */
export function WorkplacePicker(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const membership = useMembership();
  const memberships = useAppSelector(selectAccount)?.memberships ?? [];
  const { outlet, outlets, selectOutlet } = useSelectedOutlet();

  const outletOptions = outlets.map<Option>(({ id, name }) => ({
    value: id,
    label: name,
    detail: membership.businessName,
    icon: 'outlet',
  }));
  const businessOptions = memberships
    .filter(({ businessId }) => businessId !== membership.businessId)
    .map<Option>(({ businessId, businessName }) => ({
      value: businessId,
      label: businessName,
      detail: t('today.switchBusiness'),
      icon: 'transfer',
    }));

  function selectWorkplace(id: string): void {
    if (businessOptions.some(({ value }) => value === id)) {
      dispatch(businessSelected(id));
    } else {
      selectOutlet(id);
    }
  }

  return (
    <PillPicker
      label={t('outlets.outlet')}
      options={[...outletOptions, ...businessOptions]}
      value={outlet?.id}
      onChange={selectWorkplace}
    />
  );
}
