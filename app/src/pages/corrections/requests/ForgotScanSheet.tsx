import type { CalendarDay } from '@dinbahi/domain/attendance';
import { createCorrectionRequestSchema } from '@dinbahi/domain/corrections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, showToast } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useMembership } from '../../../hooks/useMembership';
import { useNewId } from '../../../hooks/useNewId';
import { formatDateWithWeekday } from '../../../i18n';
import { useRequestCorrectionMutation } from '../../../services/correctionsApi';
import { getInitialTimes } from '../getInitialTimes';
import { ReasonField } from '../ReasonField';
import { TimesFields } from '../TimesFields';

interface ForgotScanSheetProps {
  day: CalendarDay;
  onClose: () => void;
}

export function ForgotScanSheet({ day, onClose }: ForgotScanSheetProps): ReactElement {
  const { t } = useTranslation();
  const { staffId, timeZone } = useMembership();
  const id = useNewId();
  const [requestCorrection] = useRequestCorrectionMutation();

  const form = useApiForm({
    schema: createCorrectionRequestSchema,
    initialValues: { id, staffId, date: day.date, ...getInitialTimes(day, timeZone), reason: '' },
    async onSubmit(input) {
      await requestCorrection(input).unwrap();
      onClose();
      showToast(t('corrections.request.sent'));
    },
  });

  return (
    <FormSheet
      isOpen
      form={form}
      title={t('corrections.request.action')}
      subtitle={formatDateWithWeekday(t, form.values.date)}
      submitLabel={t('corrections.request.send')}
      submitIcon="send"
      onClose={onClose}
    >
      <TimesFields />
      <ReasonField isOptional />
    </FormSheet>
  );
}
