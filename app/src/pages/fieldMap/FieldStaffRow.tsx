import type { FieldStaffEntry } from '@dinbahi/domain/locations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Row } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { spacing } from '../../theme';
import { RequestSelfieButton } from '../selfies/RequestSelfieButton';
import { describeLatestPing, describePresence } from './describeFieldStaff';

interface FieldStaffRowProps {
  entry: FieldStaffEntry;
  nowMs: number;
  onPress: () => void;
}

export function FieldStaffRow({ entry, nowMs, onPress }: FieldStaffRowProps): ReactElement {
  const { t } = useTranslation();
  const { staffId, name, isCheckedIn, trackingStatus } = entry;
  const isOwnRecord = useMembership().staffId === staffId;

  return (
    <View>
      <Row
        avatarName={name}
        title={name}
        detail={describeLatestPing(t, entry, nowMs)}
        chip={describePresence(t, entry, nowMs)}
        onPress={onPress}
      />
      {trackingStatus !== null && trackingStatus !== 'enabled' && (
        <View style={styles.inset}>
          <Banner
            tone="warning"
            icon="locationOff"
            message={t(`locations.map.problems.${trackingStatus}`)}
          />
        </View>
      )}
      {isCheckedIn && !isOwnRecord && (
        <View style={styles.inset}>
          <RequestSelfieButton staffId={staffId} variant="tonal" isCompact />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.cardPadding, paddingBottom: 12 },
});
