import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { radii } from '../../theme';

const CODE_SIZE = 240;

/** Scanners need a light margin around the code, also in the dark theme. */
const QUIET_ZONE = 26;

export function QrCode({ payload, label }: { payload: string; label: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <QrCodeSvg value={payload} size={CODE_SIZE} quietZone={QUIET_ZONE} />
    </View>
  );
}

const styles = StyleSheet.create({
  code: { overflow: 'hidden', borderRadius: radii.card },
});
