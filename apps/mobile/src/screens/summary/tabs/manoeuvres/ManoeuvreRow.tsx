import type { Leg, Manoeuvre } from '@luffline/core';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { GradeBadge } from '@/components/GradeBadge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatNumber, formatTime, joinDetails } from '@/i18n/format';
import { formatLegNameAt } from '@/i18n/formatLeg';
import { formatManoeuvreName, formatRecovery, isGain } from '@/i18n/formatManoeuvre';
import { createStylesHook, radii, spacing } from '@/theme';

import { openManoeuvre } from '../../summaryNavigation';

interface ManoeuvreRowProps {
  manoeuvre: Manoeuvre;
  number: number | null;
  legs: Leg[];
  sessionId: string;
  raceId?: string;
  /** Adjacent rows form one card, whose corners the first and last rows round. */
  isFirst: boolean;
  isLast: boolean;
}

function describeManoeuvre(manoeuvre: Manoeuvre, legs: Leg[], t: TFunction): string {
  const { grade, recoveryS, turnAngleDeg, distanceLostM } = manoeuvre;
  return joinDetails([
    formatLegNameAt(legs, manoeuvre.t, t),
    formatTime(manoeuvre.t, 'time'),
    grade
      ? t('summary.manoeuvres.recovery', { value: formatRecovery(recoveryS) })
      : t('summary.manoeuvres.turn', { value: formatNumber(turnAngleDeg) }),
    grade &&
      distanceLostM !== null &&
      t(`summary.manoeuvres.${isGain(distanceLostM) ? 'gained' : 'lost'}`, {
        value: formatNumber(Math.abs(distanceLostM)),
      }),
  ]);
}

export const ManoeuvreRow = memo(function ManoeuvreRow({
  manoeuvre,
  number,
  legs,
  sessionId,
  raceId,
  isFirst,
  isLast,
}: ManoeuvreRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}>
      <Touchable style={styles.row} onPress={() => openManoeuvre(sessionId, manoeuvre, raceId)}>
        <GradeBadge grade={manoeuvre.grade} />
        <View style={styles.text}>
          <View style={styles.headline}>
            <Text variant="strong">{formatManoeuvreName(manoeuvre, t, number)}</Text>
            {manoeuvre.grade && (
              <Text variant="number">
                {t('summary.manoeuvres.kept', { value: manoeuvre.speedKeptPct })}
              </Text>
            )}
          </View>
          <Text variant="caption" color="secondaryText">
            {describeManoeuvre(manoeuvre, legs, t)}
          </Text>
          {manoeuvre.context !== 'racing' && (
            <View style={styles.context}>
              <Badge label={t(`summary.manoeuvres.context.${manoeuvre.context}`)} />
            </View>
          )}
        </View>
        <Icon name="chevron-forward" />
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  frame: {
    marginHorizontal: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstFrame: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.instrument,
    borderTopRightRadius: radii.instrument,
  },
  lastFrame: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.instrument,
    borderBottomRightRadius: radii.instrument,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 2, marginLeft: spacing.xs },
  context: { flexDirection: 'row' },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
