import type { CorrectionTimes } from '@dinbahi/domain/corrections';
import type { LocalDate } from '@dinbahi/domain/time';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  type ButtonProps,
  Columns,
  FormError,
  showToast,
} from '../../components';
import { QueryContent } from '../../components/query';
import { useAppNavigation } from '../../navigation';
import { describeActionError } from '../../services/describeError';
import { DayDetail } from '../attendance/DayDetail';
import { useCalendarDay } from '../attendance/useCalendarDay';
import { RunningDayBanner } from '../corrections/RunningDayBanner';

export interface Decision {
  label: string;
  isDestructive?: boolean;
  isCorrection?: boolean;
  /** Must reject on failure. */
  sendRequest: () => Promise<unknown>;
  successMessage: string;
}

interface DecisionSheetProps {
  subject: { staffId: string; staffName: string; date: LocalDate };
  /** What the full form starts with. */
  times: CorrectionTimes;
  primary: Decision;
  secondary: Decision | undefined;
  onClose: () => void;
  /** Shown above the day's scans. */
  children: ReactNode;
}

/** One person's day with its scans, up to two one-tap decisions, and a link to the full form. */
export function DecisionSheet({
  subject: { staffId, staffName, date },
  times,
  primary,
  secondary,
  onClose,
  children,
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { day, query } = useCalendarDay(staffId, date);
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function sendDecision({ sendRequest, successMessage }: Decision): Promise<void> {
    setIsSending(true);
    setErrorMessage(undefined);
    try {
      await sendRequest();
      onClose();
      showToast(successMessage);
    } catch (error) {
      setErrorMessage(describeActionError(t, error));
      setIsSending(false);
    }
  }

  function getButtonProps(decision: Decision): ButtonProps {
    return { label: decision.label, isDisabled: isSending, onPress: () => sendDecision(decision) };
  }

  function openForm(): void {
    onClose();
    navigation.navigate('CorrectDay', { staffId, staffName, date, times });
  }

  const footer = (
    <>
      <FormError message={errorMessage} />
      <Button icon="check" {...getButtonProps(primary)} />
      <Columns>
        {secondary && (
          <Button
            isCompact
            variant={secondary.isDestructive ? 'destructive' : 'neutral'}
            {...getButtonProps(secondary)}
          />
        )}
        <Button
          isCompact
          variant="neutral"
          label={t('reviews.openForm')}
          isDisabled={isSending}
          onPress={openForm}
        />
      </Columns>
    </>
  );

  return (
    <BottomSheet isOpen title={staffName} footer={footer} onClose={onClose}>
      {children}
      <QueryContent query={query}>{() => day && <DayDetail day={day} />}</QueryContent>
      {day && primary.isCorrection && <RunningDayBanner day={day} />}
    </BottomSheet>
  );
}
