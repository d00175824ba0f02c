import { MAX_BROADCAST_LENGTH } from '@dinbahi/domain/broadcasts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen, SelectField, TextField } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { useSelectedOutlet } from '../../hooks/useSelectedOutlet';
import { buildOutletOptions } from '../outlets/buildOutletOptions';
import { useBroadcastForm } from './useBroadcastForm';

export function NewBroadcastScreen(): ReactElement {
  const { t } = useTranslation();
  const { businessName, outletName, role } = useMembership();
  const { outlets } = useSelectedOutlet();
  const form = useBroadcastForm();

  const canChooseOutlet = role === 'owner' && outlets.length > 1;
  const audience = outletName ?? t('messages.everyoneAt', { businessName });
  const outletOptions = [
    { value: null, label: t('messages.everyone') },
    ...buildOutletOptions(outlets),
  ];

  return (
    <FormScreen
      form={form}
      title={t('messages.form.title')}
      subtitle={canChooseOutlet ? businessName : t('messages.audience', { audience })}
      submitLabel={t('common.send')}
      submitIcon="send"
    >
      <Card variant="form">
        {canChooseOutlet && (
          <SelectField name="outletId" label={t('messages.form.outlet')} options={outletOptions} />
        )}
        <TextField
          name="body"
          label={t('messages.form.body')}
          hint={t('messages.form.length', {
            length: Array.from(form.values.body).length,
            maxLength: MAX_BROADCAST_LENGTH,
          })}
          placeholder={t('messages.form.placeholder')}
          multiline
          numberOfLines={6}
        />
      </Card>
    </FormScreen>
  );
}
