import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type ButtonProps } from '../../components';
import { useDevice } from '../../device/DeviceProvider';
import type { AccessProblem } from '../../hooks/useCameraAccess';
import type { IconName } from '../../theme';
import { useAnnouncement } from './useAnnouncement';
import type { ScanFailure } from './useScanAttempt';

type ScanProblem = AccessProblem | ScanFailure;

const PROBLEMS: Record<ScanProblem, { icon: IconName; needsSettings: boolean }> = {
  camera_denied: { icon: 'camera', needsSettings: true },
  camera_failed: { icon: 'camera', needsSettings: false },
  location_denied: { icon: 'locationOff', needsSettings: true },
  location_approximate: { icon: 'gps', needsSettings: true },
  location_off: { icon: 'locationOff', needsSettings: false },
  location_unavailable: { icon: 'gps', needsSettings: false },
  write_failed: { icon: 'danger', needsSettings: false },
};

interface ScanProblemStateProps {
  problem: ScanProblem;
  /** Replaces a message that speaks of a scan. */
  customMessage?: string;
  onRetry: () => unknown;
}

export function ScanProblemState({
  problem,
  customMessage,
  onRetry,
}: ScanProblemStateProps): ReactElement {
  const { t } = useTranslation();
  const { linking } = useDevice();
  const { icon, needsSettings } = PROBLEMS[problem];
  const title = t(`scan.problems.${problem}.title`);
  const message = customMessage ?? t(`scan.problems.${problem}.message`);

  useAnnouncement(`${title}. ${message}`, 'error');

  const action: ButtonProps = needsSettings
    ? { label: t('common.openSettings'), icon: 'settings', onPress: () => linking.openSettings() }
    : { label: t('common.retry'), icon: 'refresh', onPress: onRetry };

  return <EmptyState icon={icon} tone="error" title={title} message={message} action={action} />;
}
