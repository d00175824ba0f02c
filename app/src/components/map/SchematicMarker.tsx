import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapMarker } from '../../device/map/MapService';
import { createStyleHook, radii, sizes } from '../../theme';
import { AppText } from '../display/AppText';

const DOT_SIZE = 18;
const WIDTH = 96;

interface SchematicMarkerProps {
  marker: MapMarker;
  /** The centre of the dot, in pixels from the drawing's top left corner. */
  x: number;
  y: number;
  onPress?(markerId: string): void;
}

export function SchematicMarker({ marker, x, y, onPress }: SchematicMarkerProps): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={marker.title}
      onPress={() => onPress?.(marker.id)}
      style={[styles.marker, { left: x - WIDTH / 2, top: y - DOT_SIZE / 2 }]}
    >
      <View style={[styles.dot, { backgroundColor: marker.color }]} />
      <AppText variant="chip" numberOfLines={1} style={styles.label}>
        {marker.title}
      </AppText>
    </Pressable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  marker: {
    position: 'absolute',
    width: WIDTH,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  label: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));
