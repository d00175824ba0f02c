import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

interface StaleDataNoteProps {
  /** The formatted time of the last successful read. */
  time: string;
  onRetry?: () => unknown;
}

export function StaleDataNote({ time, onRetry }: StaleDataNoteProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      tone="warning"
      icon="offline"
      message={t('common.notUpdatedSince', { time })}
      onPress={onRetry}
      actionIcon="refresh"
    />
  );
}
