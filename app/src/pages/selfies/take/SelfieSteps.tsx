import type { ErrorCode } from '@dinbahi/domain/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, Screen } from '../../../components';
import { useDevice } from '../../../device/DeviceProvider';
import { translateErrorCode } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useAppDispatch } from '../../../redux/hooks';
import { useCountdown } from '../useCountdown';
import { CameraStep } from './CameraStep';
import { CountdownCard } from './CountdownCard';
import { enqueueSelfie } from './enqueueSelfie';
import { ReviewStep } from './ReviewStep';
import type { SelfieDraft } from './SelfieDraft';

interface SelfieStepsProps {
  selfieRequestId: string;
  staffId: string;
  requestedByName: string | undefined;
  expiresAt: string;
  clockOffsetMs: number;
  /** Why the server refused an earlier photo for this request. */
  rejectionReason: ErrorCode | null;
}

export function SelfieSteps(props: SelfieStepsProps): ReactElement {
  const { selfieRequestId, staffId, requestedByName, clockOffsetMs, rejectionReason } = props;
  const { t } = useTranslation();
  const { files } = useDevice();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const remainingMs = useCountdown(props.expiresAt, clockOffsetMs);
  const [draft, setDraft] = useState<SelfieDraft | null>(null);

  const header = {
    title: t('selfies.take.title'),
    subtitle: requestedByName && t('selfies.askedBy', { name: requestedByName }),
  };

  // A photo that was taken in time can still be sent after the countdown ends.
  if (draft) {
    return (
      <ReviewStep
        {...header}
        draft={draft}
        clockOffsetMs={clockOffsetMs}
        canRetake={remainingMs > 0}
        onRetake={() => files.deleteTemporaryFile(draft.photo).finally(() => setDraft(null))}
        onSend={(stampedPhoto) =>
          dispatch(enqueueSelfie({ selfieRequestId, staffId, draft, stampedPhoto }))
        }
      >
        <CountdownCard remainingMs={remainingMs} hint={t('selfies.take.reviewHint')} />
      </ReviewStep>
    );
  }
  if (remainingMs === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="clock"
          tone="error"
          title={t('selfies.take.timeOver')}
          message={t('selfies.take.timeOverHint')}
          action={{ label: t('common.close'), variant: 'dark', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <CameraStep {...header} onCapture={setDraft}>
      <CountdownCard remainingMs={remainingMs} hint={t('selfies.take.hint')} />
      {rejectionReason && (
        <Banner
          tone="error"
          message={t('selfies.take.rejected')}
          detail={translateErrorCode(t, rejectionReason)}
        />
      )}
    </CameraStep>
  );
}
