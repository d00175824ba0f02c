import type { CorrectionDecisionInput, CorrectionRequest } from '@dinbahi/domain/corrections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { joinParts } from '../../i18n';
import { useDecideCorrectionMutation } from '../../services/correctionsApi';
import { describeWorkedTime, formatTimes } from '../corrections/describeTimes';
import { type Decision, DecisionSheet } from './DecisionSheet';

interface RequestDecisionSheetProps {
  request: CorrectionRequest;
  onClose: () => void;
}

export function RequestDecisionSheet({
  request,
  onClose,
}: RequestDecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [decideCorrection] = useDecideCorrectionMutation();
  const { id, inTime, outTime, breakMin, reason } = request;

  function buildDecision(status: CorrectionDecisionInput['status'], label: string): Decision {
    return {
      label,
      isCorrection: status === 'approved',
      isDestructive: status === 'rejected',
      sendRequest: () => decideCorrection({ id, status }).unwrap(),
      successMessage: t(`reviews.decided.${status}`),
    };
  }

  return (
    <DecisionSheet
      subject={request}
      times={{ inTime, outTime, breakMin }}
      primary={buildDecision('approved', t('common.approve'))}
      secondary={buildDecision('rejected', t('common.reject'))}
      onClose={onClose}
    >
      <Banner
        icon="calendarEdit"
        message={t('reviews.requestedTimes', { times: formatTimes(t, request) })}
        detail={joinParts([describeWorkedTime(t, request), reason])}
      />
    </DecisionSheet>
  );
}
