import type { Cost } from '@luffline/core';
import { formatCost, formatLostDistance, formatLostTime } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, iconSizes, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LossBarProps {
  name: string;
  detail?: string;
  cost: Cost;
  /** The loss or gain that fills the width. */
  maxS: number;
  /** Set if a press shows or hides content below the bar. */
  isExpanded?: boolean;
  onPress?(): void;
}

/** Returns the `maxS` of a list of bars. */
export function findMaxCostS(costs: Cost[]): number {
  return Math.max(1, ...costs.map(({ lostS }) => Math.abs(lostS)));
}

/** One row of a bar chart of losses. A gain has an outlined bar. */
export function LossBar({
  name,
  detail,
  cost,
  maxS,
  isExpanded,
  onPress,
}: LossBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isGain = cost.lostS <= -0.5;
  const costText = isGain
    ? t('debrief.losses.gained', { cost: formatCost(cost) })
    : formatCost(cost);
  const expansionIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  const label = t('debrief.losses.barLabel', { name, cost: costText });
  const content = (
    <View style={styles.content}>
      <View style={styles.labels}>
        <Text variant="strong">{name}</Text>
        <View style={styles.cost}>
          <Text variant="caption" color="secondaryText">
            {isGain ? t('debrief.losses.gainedShort') : formatLostDistance(cost.lostM)}
          </Text>
          <Text variant="number">{formatLostTime(cost.lostS)}</Text>
        </View>
      </View>
      <View
        style={[
          styles.bar,
          isGain && styles.gainBar,
          { width: `${(100 * Math.abs(cost.lostS)) / maxS}%` },
        ]}
      />
      {detail ? (
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      ) : null}
    </View>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={label} style={[styles.row, styles.staticRow]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name={isExpanded === undefined ? 'chevron-forward' : expansionIcon} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  // Aligns the bar with those that have a chevron.
  staticRow: { paddingRight: spacing.md + spacing.sm + iconSizes.inline },
  content: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  cost: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, marginLeft: 'auto' },
  bar: { height: 10, borderRadius: radii.badge, backgroundColor: colors.primary },
  gainBar: { borderWidth: 2, borderColor: colors.success, backgroundColor: colors.surface },
}));
