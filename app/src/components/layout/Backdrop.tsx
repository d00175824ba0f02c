import { useId, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { sizes, useAppTheme } from '../../theme';

/** Fills the window with the gradient, and keeps `children` clear of the status bar and cutouts. */
export function Backdrop({ children }: PropsWithChildren): ReactElement {
  const { colors } = useAppTheme();
  const { top, left, right } = useSafeAreaInsets();
  const gradientId = useId();
  const fill = `url(#${gradientId})`;

  return (
    <View style={[styles.window, { backgroundColor: colors.background }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={colors.gradient} stopOpacity={0.38} />
              <Stop offset={0.45} stopColor={colors.gradient} stopOpacity={0.17} />
              <Stop offset={1} stopColor={colors.gradient} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Ellipse cx={84} cy={5} rx={76} ry={52} fill={fill} />
          <Ellipse cx={20} cy={82} rx={76} ry={46} fill={fill} fillOpacity={0.6} />
        </Svg>
      </View>
      <View style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  content: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
});
