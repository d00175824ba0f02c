import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Switch } from 'react-native-paper';

import { sizes, type IconName } from '../../theme';
import { AppText } from '../display/AppText';
import { IconTile } from '../display/IconTile';
import { Touchable } from './Touchable';

export interface LabeledSwitchProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The whole line is the touch target; the switch only shows the state. */
export function LabeledSwitch({
  label,
  hint,
  icon,
  value,
  onChange,
  isDisabled,
  style,
}: LabeledSwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.line, style]}
    >
      {icon && <IconTile icon={icon} />}
      <View style={styles.texts}>
        <AppText variant="rowTitle">{label}</AppText>
        {hint ? (
          <AppText variant="detail" tone="neutral">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} disabled={isDisabled} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: sizes.touchTarget },
  texts: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
