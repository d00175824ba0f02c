import { MAX_NOTE_LENGTH } from '@dinbahi/domain/api';
import {
  canRetryAsUnpaid,
  type LeaveContext,
  leaveFormSchema,
  type LeaveFormValues,
} from '@dinbahi/domain/leave';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, FormScreen, TextField } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useNewId } from '../../../hooks/useNewId';
import { useToday } from '../../../hooks/useToday';
import { translateErrorCode } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import type { LeaveRequestPayload } from '../../../redux/queue/queueItem';
import { getDefaultLeaveDate } from './getDefaultLeaveDate';
import { LeaveDateFields } from './LeaveDateFields';
import { LeaveTypeFields } from './LeaveTypeFields';
import { previewLeave } from './previewLeave';

interface LeaveFormProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  submitUnpaidLabel: string;
  context: LeaveContext;
  onSubmit: (id: string, payload: LeaveRequestPayload) => Promise<void>;
}

export function LeaveForm({
  context,
  submitUnpaidLabel,
  onSubmit,
  ...screenProps
}: LeaveFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const id = useNewId();
  const [date] = useState(() => getDefaultLeaveDate(context, today));

  // Once submitted, this request is among the reservations, where it would overlap itself.
  const reservations = context.reservations.filter((reservation) => reservation.id !== id);
  const otherLeaveContext = { ...context, reservations };

  const form = useApiForm<LeaveFormValues, LeaveFormValues>({
    schema: leaveFormSchema,
    initialValues: { name: 'casual', paid: true, from: date, to: date, halfDay: false, reason: '' },
    async onSubmit(values) {
      await onSubmit(id, previewLeave(otherLeaveContext, values).payload);
      navigation.goBack();
    },
  });
  const { balance, refusal, payload } = previewLeave(otherLeaveContext, form.values);

  return (
    <FormScreen
      {...screenProps}
      form={form}
      isSubmitDisabled={refusal !== null}
      errorMessage={form.status ?? (refusal && translateErrorCode(t, refusal))}
      footer={
        canRetryAsUnpaid(refusal) && (
          <Button variant="dark" icon="send" label={submitUnpaidLabel} onPress={form.submitForm} />
        )
      }
    >
      <LeaveTypeFields balance={balance} date={form.values.from} />
      <LeaveDateFields context={context} dayCount={payload.dayCount} isPaid={payload.paid} />
      <Card variant="form">
        <TextField
          name="reason"
          label={t('leave.form.reason')}
          isOptional
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
      </Card>
    </FormScreen>
  );
}
