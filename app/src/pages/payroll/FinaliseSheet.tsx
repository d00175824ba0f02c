import { formatRupees } from '@dinbahi/domain/money';
import type { PayrollRunSummary, PayrollWarningKind } from '@dinbahi/domain/payroll';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomSheet,
  Button,
  FormError,
  LabeledSwitch,
  showToast,
  ValueLine,
} from '../../components';
import { getQueryData, QueryContent } from '../../components/query';
import { formatDateRange, formatMonth } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { describeActionError } from '../../services/describeError';
import { useFinalisePayrollRunMutation, useGetPayrollRunQuery } from '../../services/payrollApi';
import { describeRunTotal } from './describePayroll';
import { PayrollWarningBanner } from './PayrollWarningBanner';

interface FinaliseSheetProps {
  run: PayrollRunSummary;
  isFirstRun: boolean;
  onClose: () => void;
}

export function FinaliseSheet({ run, isFirstRun, onClose }: FinaliseSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { outletId, month } = run;
  const [includeRemainingDays, setIncludeRemainingDays] = useState(false);
  const [finalisePayrollRun, { error }] = useFinalisePayrollRunMutation();
  const query = useGetPayrollRunQuery({ outletId, month, includeRemainingDays });
  const draft = getQueryData(query);

  async function finaliseDraft(expectedTotalNetPaise: number): Promise<void> {
    const input = { expectedTotalNetPaise, includeRemainingDays };
    const result = await finalisePayrollRun({ outletId, month, input });
    if (result.data) {
      onClose();
      showToast(t('payroll.finalise.done', { month: formatMonth(t, month) }));
    }
  }

  const warningHandlers: Partial<Record<PayrollWarningKind, () => void>> = {
    open_reviews: () => {
      onClose();
      navigation.navigate('Reviews', { outletId, month });
    },
    pending_leave: () => {
      onClose();
      navigation.navigate('LeaveRequests', { outletId });
    },
  };

  const footer = draft && (
    <>
      <FormError message={error && describeActionError(t, error)} />
      <Button
        label={t('payroll.finalise.confirm', { amount: formatRupees(draft.totalNetPaise) })}
        icon="lock"
        onPress={() => finaliseDraft(draft.totalNetPaise)}
      />
    </>
  );

  return (
    <BottomSheet
      isOpen
      title={t('payroll.finalise.title', { month: formatMonth(t, month) })}
      subtitle={`${run.outletName} · ${formatDateRange(t, run.period)}`}
      onClose={onClose}
      footer={footer}
    >
      {run.hasRemainingDays && (
        <LabeledSwitch
          label={t('payroll.finalise.includeRemaining')}
          hint={t('payroll.finalise.includeRemainingHint')}
          value={includeRemainingDays}
          onChange={setIncludeRemainingDays}
        />
      )}
      <QueryContent query={query}>
        {(data) => (
          <>
            {data.warnings.map((warning) => (
              <PayrollWarningBanner
                key={warning.kind}
                warning={warning}
                onPress={warningHandlers[warning.kind]}
              />
            ))}
            <ValueLine
              label={describeRunTotal(t, data)}
              value={formatRupees(data.totalNetPaise)}
              isTotal
            />
          </>
        )}
      </QueryContent>
      <AppText variant="detail" tone="neutral">
        {t('payroll.finalise.note')}
        {isFirstRun && ` ${t('payroll.finalise.firstRunNote')}`}
      </AppText>
    </BottomSheet>
  );
}
