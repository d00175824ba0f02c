import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState, Screen, type ScreenProps } from '../../../components';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import { ScanProblemState } from '../../scan/ScanProblemState';
import { CaptureAttempt, type CaptureFailure } from './CaptureAttempt';
import type { SelfieDraft } from './SelfieDraft';

interface CameraStepProps extends ScreenProps {
  onCapture: (draft: SelfieDraft) => void;
}

/** A selfie needs the same access as a scan: the camera and a precise location. */
export function CameraStep({ onCapture, children, ...screenProps }: CameraStepProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { access, requestAccess } = useCameraAccess({ needsLocation: true });
  const [failure, setFailure] = useState<CaptureFailure | null>(null);

  // A screen that covers this one may need the camera.
  if (access === 'checking' || !isFocused) {
    return (
      <Screen {...screenProps}>
        {children}
        <LoadingState />
      </Screen>
    );
  }

  const problem = access === 'granted' ? failure : access;
  if (problem) {
    const selfieMessages: Partial<Record<string, string>> = t('selfies.take.problems', {
      returnObjects: true,
    });

    return (
      <Screen {...screenProps}>
        {children}
        <ScanProblemState
          problem={problem}
          customMessage={selfieMessages[problem]}
          onRetry={() => requestAccess().then(() => setFailure(null))}
        />
      </Screen>
    );
  }

  return (
    <CaptureAttempt {...screenProps} onCapture={onCapture} onFailure={setFailure}>
      {children}
    </CaptureAttempt>
  );
}
