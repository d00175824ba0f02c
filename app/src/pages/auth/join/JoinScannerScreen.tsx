import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, LoadingState, Screen } from '../../../components';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import { describeActionError } from '../../../services/describeError';
import { hasErrorCode } from '../../../services/requestError';
import { ScanProblemState } from '../../scan/ScanProblemState';
import { Viewfinder } from '../../scan/Viewfinder';
import { useJoinScanner } from './useJoinScanner';

function SignInFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const message = hasErrorCode(error, 'invalid_code')
    ? t('auth.joinScanner.expiredCode')
    : describeActionError(t, error);

  return (
    <EmptyState
      icon="qrCode"
      tone="error"
      title={t('auth.joinScanner.failed')}
      message={message}
      action={{ label: t('scan.scanAgain'), icon: 'scan', onPress: onRetry }}
    />
  );
}

function JoinScanner(): ReactElement {
  const { t } = useTranslation();
  const { access, requestAccess } = useCameraAccess({ needsLocation: false });
  const { state, handleScan, handleCameraError, restartScan } = useJoinScanner();

  if (access === 'checking') {
    return <LoadingState />;
  }
  if (access !== 'granted') {
    return <ScanProblemState problem={access} onRetry={requestAccess} />;
  }

  switch (state.step) {
    case 'camera_failed':
      return <ScanProblemState problem="camera_failed" onRetry={restartScan} />;
    case 'signing_in':
      return <LoadingState message={t('auth.joinScanner.signingIn')} />;
    case 'sign_in_failed':
      return <SignInFailure error={state.error} onRetry={restartScan} />;
    default:
      return (
        <>
          <Viewfinder isTorchOn={false} onScan={handleScan} onError={handleCameraError} />
          {state.step === 'foreign_code' ? (
            <Banner tone="warning" message={t('auth.joinScanner.foreignCode')} />
          ) : (
            <Banner tone="info" icon="qrCode" message={t('auth.joinScanner.hint')} />
          )}
        </>
      );
  }
}

export function JoinScannerScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('auth.joinByQr')} isScrollable={false}>
      <JoinScanner />
    </Screen>
  );
}
