import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, LoadingState } from '../../components';
import { useAnnouncement } from './useAnnouncement';
import { useScanAttempt, type ScanFailure } from './useScanAttempt';
import { Viewfinder } from './Viewfinder';

interface ScanAttemptViewProps {
  onFailure: (failure: ScanFailure) => void;
}

export function ScanAttemptView({ onFailure }: ScanAttemptViewProps): ReactElement {
  const { t } = useTranslation();
  const { phase, hasSeenForeignCode, handleFrame } = useScanAttempt(onFailure);
  const [isTorchOn, setIsTorchOn] = useState(false);

  useAnnouncement(hasSeenForeignCode ? t('scan.foreignCode') : null, 'warning');

  if (phase !== 'scanning') {
    return <LoadingState message={t(`scan.${phase}`)} />;
  }

  return (
    <>
      <Viewfinder
        isTorchOn={isTorchOn}
        onScan={handleFrame}
        onError={() => onFailure('camera_failed')}
      />
      {hasSeenForeignCode ? (
        <Banner tone="warning" message={t('scan.foreignCode')} />
      ) : (
        <Banner icon="qrCode" message={t('scan.hint')} />
      )}
      <Button
        variant="dark"
        icon={isTorchOn ? 'torchOff' : 'torch'}
        label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </>
  );
}
