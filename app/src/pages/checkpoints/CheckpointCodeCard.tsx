import { encodeCheckpointCode } from '@dinbahi/domain/attendance';
import type { Checkpoint } from '@dinbahi/domain/outlets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText, Card, StatusChip } from '../../components';
import { radii } from '../../theme';
import { useRelocationStatus } from './useRelocationStatus';

const CODE_SIZE = 240;

/** Scanners need a light margin around the code, also in the dark theme. */
const QUIET_ZONE = 26;

export function CheckpointCodeCard({ checkpoint }: { checkpoint: Checkpoint }): ReactElement {
  const { t } = useTranslation();
  const payload = encodeCheckpointCode({ checkpointId: checkpoint.id, secret: checkpoint.secret });

  return (
    <Card variant="status" style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('checkpoints.qrCode', { name: checkpoint.name })}
        style={styles.code}
      >
        <QRCode value={payload} size={CODE_SIZE} quietZone={QUIET_ZONE} />
      </View>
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
  code: { overflow: 'hidden', borderRadius: radii.card },
});
