import type { Manoeuvre } from '@luffline/core';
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
import { formatManoeuvreName, formatRecovery, isGain } from '@/i18n/formatManoeuvre';
import { createStylesHook, radii, spacing } from '@/theme';

import { openManoeuvre } from '../../summaryNavigation';

interface ManoeuvreRowProps {
  manoeuvre: Manoeuvre;
  number: number | null;
  sessionId: string;
  raceId?: string;
  /** Adjacent rows form one card, whose corners the first and last rows round. */
  isFirst: boolean;
  isLast: boolean;
}

/** Counts from 1 among the racing turns of the same type, as the coach does. Null for any other turn. */
export function getRacingNumber(manoeuvre: Manoeuvre, manoeuvres: Manoeuvre[]): number | null {
  const index = manoeuvres
    .filter(({ type, context }) => type === manoeuvre.type && context === 'racing')
    .indexOf(manoeuvre);
  return index < 0 ? null : index + 1;
}

function describeManoeuvre(manoeuvre: Manoeuvre, number: number | null, t: TFunction): string {
  const { grade, recoveryS, turnAngleDeg, distanceLostM } = manoeuvre;
  return joinDetails([
    number !== null && t(`summary.manoeuvres.numbered.${manoeuvre.type}`, { number }),
    formatTime(manoeuvre.t, 'time'),
    grade && t('summary.manoeuvres.recovery', { value: formatRecovery(recoveryS) }),
    t('summary.manoeuvres.turn', { value: formatNumber(turnAngleDeg) }),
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
            <Text variant="strong">{formatManoeuvreName(manoeuvre, t)}</Text>
            {manoeuvre.grade && (
              <Text variant="number">
                {t('summary.manoeuvres.kept', { value: manoeuvre.speedKeptPct })}
              </Text>
            )}
          </View>
          <Text variant="caption" color="secondaryText">
            {describeManoeuvre(manoeuvre, number, t)}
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
