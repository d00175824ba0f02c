import { RELOCATION_WINDOW_MS } from '@dinbahi/domain/attendance';
import type { Checkpoint } from '@dinbahi/domain/outlets';
import { MINUTE_MS, SECOND_MS } from '@dinbahi/domain/time';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { formatCountdown } from '../../i18n';

interface RelocationStatus {
  isUnlocked: boolean;
  /** The countdown while the checkpoint is unlocked, else where it is fixed. */
  description: string;
}

export function useRelocationStatus({ lat, relocateUntil }: Checkpoint): RelocationStatus {
  const { t } = useTranslation();
  const nowMs = useNow(relocateUntil ? SECOND_MS : MINUTE_MS);
  const remainingMs = relocateUntil ? Date.parse(relocateUntil) - nowMs : 0;

  if (remainingMs <= 0) {
    return {
      isUnlocked: false,
      description: lat === null ? t('checkpoints.atOutlet') : t('checkpoints.atOwnPosition'),
    };
  }

  // A phone whose clock is behind the server's would otherwise show more than the window.
  const time = formatCountdown(Math.min(remainingMs, RELOCATION_WINDOW_MS));

  return { isUnlocked: true, description: t('checkpoints.relocation.countdown', { time }) };
}
