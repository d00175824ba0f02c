import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii } from '../../theme';
import { AppText } from '../display/AppText';
import { IconButton } from './IconButton';

interface Step {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

interface StepperBarProps {
  title: string;
  previous: Step;
  next: Step;
}

export function StepperBar({ title, previous, next }: StepperBarProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <IconButton {...previous} icon="back" variant="plain" />
      <AppText variant="button" align="center" aria-live="polite" style={styles.title}>
        {title}
      </AppText>
      <IconButton {...next} icon="next" variant="plain" />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
}));
