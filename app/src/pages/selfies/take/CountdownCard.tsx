import { SELFIE_TIMEOUT_MS } from '@dinbahi/domain/selfies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconTile } from '../../../components';
import { formatCountdown } from '../../../i18n';

const URGENT_REMAINING_MS = SELFIE_TIMEOUT_MS / 5;

interface CountdownCardProps {
  remainingMs: number;
  hint: string;
}

export function CountdownCard({ remainingMs, hint }: CountdownCardProps): ReactElement {
  const { t } = useTranslation();
  const isOver = remainingMs === 0;
  const tone = remainingMs <= URGENT_REMAINING_MS ? 'error' : 'primary';

  return (
    <Card style={styles.card}>
      <IconTile icon="timer" tone={tone} />
      <View style={styles.texts}>
        <AppText role="timer" variant="heading" tone={tone} style={styles.time}>
          {isOver
            ? t('selfies.take.timeOver')
            : t('selfies.take.timeLeft', { time: formatCountdown(remainingMs) })}
        </AppText>
        <AppText variant="detail" tone="neutral">
          {isOver ? t('selfies.take.sendLateHint') : hint}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  texts: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
