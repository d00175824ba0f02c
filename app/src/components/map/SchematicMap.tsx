import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';

import type { MapViewProps } from '../../device/map/MapService';
import { spacing, useAppTheme } from '../../theme';
import { AppText } from '../display/AppText';
import { fitProjection, type Size } from './fitProjection';
import { ScaleBar } from './ScaleBar';
import { SchematicMarker } from './SchematicMarker';

const GRID_STEP = 32;

/** Leaves room for a marker's label above the legend. */
const PADDING = 56;

type SchematicMapProps = Pick<MapViewProps, 'markers' | 'segments' | 'onMarkerPress'> & {
  height: number;
};

function buildGridPath({ width, height }: Size): string {
  const lineCount = Math.floor(Math.max(width, height) / GRID_STEP);

  return Array.from({ length: lineCount }, (_, index) => (index + 1) * GRID_STEP)
    .map((offset) => `M${offset} 0V${height}M0 ${offset}H${width}`)
    .join('');
}

/** Draws markers and segments to scale on a grid, with no map tiles. */
export function SchematicMap(props: SchematicMapProps): ReactElement {
  const { markers, segments, height, onMarkerPress } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const window = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);

  const width = measuredWidth || window.width - 2 * spacing.gutter;
  const points = [...markers, ...segments.flatMap((segment) => segment.points)];
  const { metresPerPixel, projectPoint } = fitProjection(points, { width, height }, PADDING);

  return (
    <View onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={height}>
        <Path d={buildGridPath({ width, height })} stroke={colors.surfaceVariant} />
        {segments.map((segment, index) => (
          <Polyline
            key={index}
            points={segment.points
              .map(projectPoint)
              .flatMap(({ x, y }) => [x, y])
              .join(' ')}
            fill="none"
            stroke={segment.color}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={segment.isDashed ? '2 8' : undefined}
          />
        ))}
      </Svg>
      <View style={styles.legend}>
        <ScaleBar metresPerPixel={metresPerPixel} />
        <AppText variant="caption" tone="neutral">
          {t('locations.northIsUp')}
        </AppText>
      </View>
      {markers.map((marker) => (
        <SchematicMarker
          key={marker.id}
          marker={marker}
          {...projectPoint(marker)}
          onPress={onMarkerPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: 14,
    right: 14,
    bottom: 8,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
