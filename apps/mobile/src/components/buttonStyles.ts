import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme';

export const BUTTON_VARIANTS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surface', border: 'primary', content: 'primary' },
  danger: { fill: 'error', border: 'error', content: 'onError' },
  plain: { fill: null, border: null, content: 'primary' },
} as const;

export const BUTTON_STYLES = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { flexDirection: 'column', gap: 0, paddingHorizontal: 2, paddingVertical: 2 },
});
