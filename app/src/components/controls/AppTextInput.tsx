import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { sizes, typography, useAppTheme } from '../../theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless input in the theme's font and colours. Its parent draws the box and the focus. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, dark, fonts } = useAppTheme();

  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...inputProps}
      style={[
        fonts.default,
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.onSurface },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.bodyLarge,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 220, paddingVertical: 14, textAlignVertical: 'top' },
});
