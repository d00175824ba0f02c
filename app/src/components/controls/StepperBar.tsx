import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii } from '../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface Step {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

interface StepperBarProps {
  title: string;
  previous: Step;
  next: Step;
  onTitlePress?: () => void;
}

export function StepperBar({ title, previous, next, onTitlePress }: StepperBarProps): ReactElement {
  const styles = useStyles();
  const titleText = (
    <AppText variant="button" align="center" aria-live="polite" style={styles.title}>
      {title}
    </AppText>
  );

  return (
    <View style={styles.bar}>
      <IconButton {...previous} icon="back" variant="plain" />
      {onTitlePress ? (
        <Touchable label={title} onPress={onTitlePress} style={styles.middle}>
          {titleText}
          <Icon name="expand" tone="neutral" size={16} />
        </Touchable>
      ) : (
        <View style={styles.middle}>{titleText}</View>
      )}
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
  middle: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  title: { flexShrink: 1 },
}));
