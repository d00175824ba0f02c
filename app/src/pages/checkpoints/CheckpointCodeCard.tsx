import { encodeCheckpointCode } from '@dinbahi/domain/attendance';
import type { Checkpoint } from '@dinbahi/domain/outlets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, QrCode, StatusChip } from '../../components';
import { useRelocationStatus } from './useRelocationStatus';

export function CheckpointCodeCard({ checkpoint }: { checkpoint: Checkpoint }): ReactElement {
  const { t } = useTranslation();
  const payload = encodeCheckpointCode({ checkpointId: checkpoint.id, secret: checkpoint.secret });

  return (
    <Card variant="status" style={styles.card}>
      <QrCode payload={payload} label={t('checkpoints.qrCode', { name: checkpoint.name })} />
      <RelocationNote checkpoint={checkpoint} />
    </Card>
  );
}

function RelocationNote({ checkpoint }: { checkpoint: Checkpoint }): ReactElement {
  const { t } = useTranslation();
  const { isUnlocked, description } = useRelocationStatus(checkpoint);

  return (
    <>
      <View>
        <StatusChip
          label={description}
          icon={isUnlocked ? 'unlock' : 'lock'}
          tone={isUnlocked ? 'warning' : 'success'}
        />
      </View>
      {isUnlocked && (
        <AppText variant="detail" tone="neutral" align="center">
          {t('checkpoints.relocation.countdownDetail')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});
