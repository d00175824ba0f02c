import { MAX_REPORT_DAYS, reportRangeSchema } from '@dinbahi/domain/reports';
import type { DateRange } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormSheet } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useToday';

interface RangeSheetProps {
  initialRange: DateRange;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function RangeSheet({ initialRange, onSelect, onClose }: RangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const form = useApiForm({
    schema: reportRangeSchema,
    initialValues: initialRange,
    async onSubmit(range) {
      onSelect(range);
      onClose();
    },
  });

  return (
    <FormSheet
      isOpen
      form={form}
      title={t('reports.period.modes.custom')}
      subtitle={t('reports.period.limit', { count: MAX_REPORT_DAYS })}
      submitLabel={t('reports.period.show')}
      onClose={onClose}
    >
      <DateField name="from" label={t('reports.period.from')} maxDate={today} />
      <DateField name="to" label={t('reports.period.to')} maxDate={today} />
    </FormSheet>
  );
}
