import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { color: 'primary', icon: 'information-circle-outline' },
  success: { color: 'success', icon: 'checkmark-circle-outline' },
  warning: { color: 'warning', icon: 'warning-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
  offline: { color: 'secondaryText', icon: 'cloud-offline-outline' },
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  title?: string;
  message?: string;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

export function Banner({ tone, title, message, children }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { color, icon } = TONES[tone];
  useAnnouncement(tone === 'info' ? null : title || message);

  return (
    <View style={[styles.banner, { backgroundColor: colors.surface, borderColor: colors[color] }]}>
      <View accessible role="alert" aria-live="polite" style={styles.row}>
        <Icon name={icon} color={color} />
        <View style={styles.text}>
          {title ? <Text variant="strong">{title}</Text> : null}
          {message ? <Text>{message}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.md, borderWidth: 1, borderRadius: radii.instrument },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
