import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { QrScannerProps } from '../../device/camera/Camera';
import { useDevice } from '../../device/DeviceProvider';
import { radii } from '../../theme';

/** Four corner brackets in a view box of 100 by 100. */
const CORNERS_PATH =
  'M2 24V12Q2 2 12 2H24M76 2H88Q98 2 98 12V24M98 76V88Q98 98 88 98H76M24 98H12Q2 98 2 88V76';

/** The camera image with an aiming frame. It is black and white in both themes. */
export function Viewfinder(scannerProps: Omit<QrScannerProps, 'style'>): ReactElement {
  const { camera } = useDevice();

  return (
    <View style={styles.viewfinder}>
      <camera.QrScanner {...scannerProps} style={StyleSheet.absoluteFill} />
      <View aria-hidden style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={CORNERS_PATH} fill="none" stroke="white" strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.statusCard,
    backgroundColor: 'black',
  },
  frame: { width: '68%', height: '68%', pointerEvents: 'none' },
});
