import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDevice } from '../../device/DeviceProvider';
import type { MapMarker, MapSegment } from '../../device/map/MapService';
import { createStyleHook, radii, useAppTheme } from '../../theme';
import { SchematicMap } from './SchematicMap';

interface LocationMapProps {
  /** With none, nothing is rendered. */
  markers: MapMarker[];
  segments?: MapSegment[];
  height?: number;
  onMarkerPress?(markerId: string): void;
}

/** Shows positions on the phone's map, or as a drawing where the build has no map. */
export function LocationMap({
  markers,
  segments = [],
  height = 280,
  onMarkerPress,
}: LocationMapProps): ReactElement | null {
  const { isAvailable, MapView } = useDevice().map;
  const { dark } = useAppTheme();
  const styles = useStyles();
  const content = { markers, segments, onMarkerPress };

  if (markers.length === 0) {
    return null;
  }

  return (
    <View style={styles.frame}>
      {isAvailable ? (
        <MapView {...content} isDark={dark} style={{ height }} />
      ) : (
        <SchematicMap {...content} height={height} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { borderRadius: radii.statusCard, overflow: 'hidden', backgroundColor: colors.surface },
}));
