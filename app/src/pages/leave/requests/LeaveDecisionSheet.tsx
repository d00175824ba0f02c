import { MAX_NOTE_LENGTH } from '@dinbahi/domain/api';
import { type LeaveDecisionInput, leaveNoteSchema } from '@dinbahi/domain/leave';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormSheet, showToast, TextField } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { describeActionError } from '../../../services/describeError';
import { useDecideLeaveMutation } from '../../../services/leaveApi';
import { LeaveDetails } from '../LeaveDetails';
import { BalanceLine } from './BalanceLine';
import type { LeaveRequestSheetProps } from './LeaveRequestSheet';

export function LeaveDecisionSheet({ request, onClose }: LeaveRequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const [decideLeave, { error, isLoading }] = useDecideLeaveMutation();
  const form = useApiForm({
    schema: leaveNoteSchema,
    initialValues: { note: '' },
    onSubmit: ({ note }) => sendDecision({ status: 'approved', note }),
  });

  async function sendDecision(decision: LeaveDecisionInput): Promise<void> {
    const result = await decideLeave({ id: request.id, ...decision });
    if (result.data) {
      onClose();
      showToast(t(`leave.request.done.${decision.status}`));
    }
  }

  return (
    <FormSheet
      isOpen
      form={form}
      title={request.staffName}
      submitLabel={t('common.approve')}
      isSubmitDisabled={isLoading}
      errorMessage={error && describeActionError(t, error)}
      footer={
        <Button
          variant="destructive"
          icon="close"
          label={t('common.reject')}
          isDisabled={isLoading}
          onPress={() => sendDecision({ status: 'rejected', note: form.values.note })}
        />
      }
      onClose={onClose}
    >
      <LeaveDetails leave={request}>
        {request.paid && <BalanceLine request={request} />}
      </LeaveDetails>
      <TextField
        name="note"
        label={t('leave.request.note')}
        isOptional
        maxLength={MAX_NOTE_LENGTH}
      />
    </FormSheet>
  );
}
