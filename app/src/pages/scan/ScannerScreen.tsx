import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState, Screen } from '../../components';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { ScanAttemptView } from './ScanAttemptView';
import { ScanProblemState } from './ScanProblemState';
import type { ScanFailure } from './useScanAttempt';

export function ScannerScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('scan.title')} isScrollable={false}>
      <ScannerContent />
    </Screen>
  );
}

function ScannerContent(): ReactElement {
  const { access, requestAccess } = useCameraAccess({ needsLocation: true });
  const [failure, setFailure] = useState<ScanFailure | null>(null);

  if (access === 'checking') {
    return <LoadingState />;
  }
  if (access !== 'granted') {
    return <ScanProblemState problem={access} onRetry={requestAccess} />;
  }
  if (failure) {
    // A retry reads the code again, so that the code, the time and the position belong together.
    return (
      <ScanProblemState
        problem={failure}
        onRetry={() => requestAccess().then(() => setFailure(null))}
      />
    );
  }

  return <ScanAttemptView onFailure={setFailure} />;
}
