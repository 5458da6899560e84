import type { Grade } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Colors } from '@/theme';

import { Text } from './Text';

const GRADE_COLORS: Record<Grade, keyof Colors> = {
  A: 'success',
  B: 'primary',
  C: 'secondaryText',
  D: 'warning',
  E: 'error',
};

/** The symbol of a turn whose fixes are too far apart to grade it. */
export const NO_GRADE_TEXT = '–';

export function getGradeColor(grade: Grade | null): keyof Colors {
  return grade ? GRADE_COLORS[grade] : 'border';
}

interface GradeBadgeProps {
  grade: Grade | null;
  size?: 'regular' | 'large';
}

export function GradeBadge({ grade, size = 'regular' }: GradeBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={grade ? t('charts.grade', { grade }) : t('charts.noGrade')}
      style={[styles.badge, styles[size], { borderColor: colors[getGradeColor(grade)] }]}
    >
      <Text variant={size === 'large' ? 'display' : 'section'}>{grade ?? NO_GRADE_TEXT}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs },
  regular: { minWidth: 32, minHeight: 32, borderWidth: 2, borderRadius: radii.badge },
  large: { minWidth: 48, minHeight: 48, borderWidth: 3, borderRadius: radii.instrument },
});
