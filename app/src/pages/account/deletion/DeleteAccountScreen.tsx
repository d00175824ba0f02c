import { deleteAccountSchema, type Membership } from '@dinbahi/domain/auth';
import { listUnconfirmedBusinessIds } from '@dinbahi/domain/businesses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { Banner, Card, FormScreen, showToast, TextField } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { selectAccount } from '../../../redux/authSlice';
import { deleteAccount } from '../../../redux/deleteAccount';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectPendingCount } from '../../../redux/queue/queueSelectors';
import { syncQueue } from '../../../redux/queue/syncQueue';
import type { RootState } from '../../../redux/rootReducer';
import { ExportRecordsMenu } from '../../business/ExportRecordsMenu';
import { DeletionSummary } from './DeletionSummary';
import { useConfirmDeletion } from './useConfirmDeletion';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const confirmDeletion = useConfirmDeletion();
  const account = useAppSelector(selectAccount);
  const ownerMemberships = account?.memberships.filter(({ role }) => role === 'owner') ?? [];

  const form = useApiForm({
    schema: deleteAccountSchema.superRefine(({ confirmationNames }, context) => {
      for (const businessId of listUnconfirmedBusinessIds(ownerMemberships, confirmationNames)) {
        const message = confirmationNames[businessId] ? 'invalid' : 'required';
        context.addIssue({ code: 'custom', path: ['confirmationNames', businessId], message });
      }
    }),
    initialValues: { confirmationNames: {} },
    async onSubmit(input) {
      await dispatch(syncQueue());

      if (await confirmDeletion(selectPendingCount(store.getState()))) {
        await dispatch(deleteAccount(input));
        showToast(t('accountDeletion.done'));
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('accountDeletion.title')}
      subtitle={account?.user.email ?? account?.user.name}
      submitLabel={t('accountDeletion.submit')}
      submitIcon="delete"
      submitVariant="destructive"
    >
      {ownerMemberships.map((owner) => (
        <OwnedBusinessFields key={owner.businessId} owner={owner} />
      ))}
      <DeletionSummary isOwner={ownerMemberships.length > 0} />
    </FormScreen>
  );
}

function OwnedBusinessFields({ owner }: { owner: Membership }): ReactElement {
  const { t } = useTranslation();
  const { businessId, businessName } = owner;

  return (
    <>
      <Banner
        tone="error"
        message={t('accountDeletion.businessWarning', { businessName })}
        detail={t('accountDeletion.businessWarningDetail')}
      />
      <ExportRecordsMenu owner={owner} />
      <Card variant="form">
        <TextField
          name={`confirmationNames.${businessId}`}
          label={t('accountDeletion.confirmationName', { businessName })}
          autoCorrect={false}
        />
      </Card>
    </>
  );
}
