import { DEFAULT_RADIUS_M, isSameSchedule } from '@dinbahi/domain/outlets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DateField, FormScreen, IntegerField, TextField } from '../../components';
import type { AppScreenProps } from '../../navigation';
import { CentreField } from './CentreField';
import { ScheduleFields } from './ScheduleFields';
import { useOutletForm } from './useOutletForm';

export function OutletFormScreen({ route }: AppScreenProps<'OutletForm'>): ReactElement {
  const outlet = route.params?.outlet;
  const { t } = useTranslation();
  const form = useOutletForm(outlet);

  return (
    <FormScreen
      form={form}
      title={outlet ? t('outlets.edit') : t('outlets.add')}
      submitLabel={t('outlets.save')}
    >
      <Card variant="form">
        <TextField name="name" label={t('outlets.name')} kind="name" icon="outlet" />
        <TextField name="address" label={t('outlets.address')} icon="map" isOptional />
      </Card>
      <Card variant="form">
        <CentreField savedCentre={outlet} />
        <IntegerField
          name="radiusM"
          label={t('outlets.radius')}
          hint={t('outlets.radiusHint')}
          placeholder={String(DEFAULT_RADIUS_M)}
          suffix={t('outlets.metres')}
        />
      </Card>
      <Card variant="form">
        <ScheduleFields />
        {outlet && !isSameSchedule(outlet, form.values) && (
          <DateField
            name="effectiveFrom"
            label={t('outlets.schedule.effectiveFrom')}
            hint={t('outlets.schedule.effectiveFromHint')}
          />
        )}
      </Card>
    </FormScreen>
  );
}
