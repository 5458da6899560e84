import type { Grade, SessionReport } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { GradeBadge } from '@/components/GradeBadge';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

const GRADES: Grade[] = ['A', 'B', 'C', 'D', 'E'];

export function GradesCard({ manoeuvres }: Pick<SessionReport, 'manoeuvres'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card icon="ribbon-outline" title={t('summary.manoeuvres.grades')}>
      <View style={styles.grades}>
        {GRADES.map((grade) => {
          const gradeCount = manoeuvres.filter((manoeuvre) => manoeuvre.grade === grade).length;
          const label = t('summary.manoeuvres.gradeCount', { grade, count: gradeCount });
          return (
            <View key={grade} accessible aria-label={label}>
              <View aria-hidden style={styles.grade}>
                <GradeBadge grade={grade} />
                <Text variant="number" color={gradeCount > 0 ? 'text' : 'secondaryText'}>
                  {gradeCount}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
      <Text variant="caption" color="secondaryText">
        {t('summary.manoeuvres.gradeRule')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grades: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: spacing.xs,
  },
  grade: { alignItems: 'center', gap: spacing.xs },
});
