import { deleteBusinessSchema } from '@dinbahi/domain/businesses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, FormScreen, GroupedList, Row, showToast, TextField } from '../../components';
import { useApiForm } from '../../hooks/useApiForm';
import { useMembership } from '../../hooks/useMembership';
import { useDeleteBusinessMutation } from '../../services/businessesApi';
import { ExportRecordsMenu } from './ExportRecordsMenu';

export function DeleteBusinessScreen(): ReactElement {
  const { t } = useTranslation();
  const owner = useMembership();
  const { businessId, businessName } = owner;
  const [deleteBusiness] = useDeleteBusinessMutation();
  const form = useApiForm({
    schema: deleteBusinessSchema,
    initialValues: { confirmationName: '' },
    // The root navigator replaces this screen when the account reloads without the business.
    async onSubmit(input) {
      await deleteBusiness({ businessId, ...input }).unwrap();
      showToast(t('business.deletion.done'));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('business.deletion.action')}
      subtitle={businessName}
      submitLabel={t('business.deletion.confirm')}
      submitIcon="delete"
      submitVariant="destructive"
    >
      <Banner
        tone="error"
        message={t('business.deletion.warning')}
        detail={t('business.deletion.warningDetail')}
      />
      <GroupedList title={t('business.deletion.records')}>
        <Row icon="staff" tone="neutral" title={t('business.deletion.staff')} />
        <Row icon="calendarCheck" tone="neutral" title={t('business.deletion.attendance')} />
        <Row icon="payslip" tone="neutral" title={t('business.deletion.pay')} />
        <Row icon="outlet" tone="neutral" title={t('business.deletion.outlets')} />
      </GroupedList>
      <ExportRecordsMenu owner={owner} />
      <Card variant="form">
        <TextField
          name="confirmationName"
          label={t('business.deletion.confirmationName')}
          hint={businessName}
          autoCorrect={false}
        />
      </Card>
    </FormScreen>
  );
}
