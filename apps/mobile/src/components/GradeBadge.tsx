import type { Grade } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Colors } from '@/theme';

import { Text } from './Text';

export const GRADE_COLORS: Record<Grade, keyof Colors> = {
  A: 'success',
  B: 'primary',
  C: 'secondaryText',
  D: 'warning',
  E: 'error',
};

interface GradeBadgeProps {
  grade: Grade;
  size?: 'regular' | 'large';
}

export function GradeBadge({ grade, size = 'regular' }: GradeBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={t('charts.grade', { grade })}
      style={[styles.badge, styles[size], { borderColor: colors[GRADE_COLORS[grade]] }]}
    >
      <Text variant={size === 'large' ? 'display' : 'section'}>{grade}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs },
  regular: { minWidth: 32, minHeight: 32, borderWidth: 2, borderRadius: radii.badge },
  large: { minWidth: 56, minHeight: 56, borderWidth: 3, borderRadius: radii.instrument },
});
