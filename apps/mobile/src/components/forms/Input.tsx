import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, MAX_FONT_SCALE, radii, spacing, touchTargets, useTheme } from '@/theme';

interface InputProps extends TextInputProps {
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ isInvalid = false, style, ...inputProps }: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      style={[styles.input, isInvalid && styles.invalid, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: touchTargets.regular,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.secondaryText,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 16,
  },
  invalid: { borderColor: colors.error, borderWidth: 2 },
}));
