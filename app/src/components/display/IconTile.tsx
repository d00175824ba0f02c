import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, useAppTheme, type IconName, type Tone } from '../../theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = sizes.iconTile,
  isRound,
}: IconTileProps): ReactElement {
  const backgroundColor = useAppTheme().tones[tone].container;
  const borderRadius = isRound ? radii.pill : (radii.tile * size) / sizes.iconTile;

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
