import { findMaxBy, type Debrief } from '@luffline/core';
import { describeHeadline, formatLegLabel, formatLostTime } from '@luffline/protocol';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDebrief } from '@/hooks/useDebrief';
import { useIsPro } from '@/hooks/usePro';
import { formatLossName } from '@/i18n/formatDebrief';
import { createStylesHook, radii, spacing } from '@/theme';

import type { SummaryTabProps } from './types';

/** Of the first losses, which the legend names. */
const NAMED_LOSS_OPACITIES = [1, 0.62, 0.36];
const OTHER_LOSS_OPACITY = 0.16;

/** One bar, divided among the losses in proportion to their time. */
function StackedLossBar({ debrief: { losses, reference } }: { debrief: Debrief }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const segments = losses.map((loss, index) => ({
    name: formatLossName(loss, reference, t),
    lostS: loss.lostS,
    opacity: NAMED_LOSS_OPACITIES.at(index) ?? OTHER_LOSS_OPACITY,
  }));

  return (
    <>
      <View style={styles.bar}>
        {segments.map(({ name, lostS, opacity }) => (
          <View key={name} style={[styles.segment, { flexGrow: lostS, opacity }]} />
        ))}
      </View>
      <View style={styles.wrappingRow}>
        {segments.slice(0, NAMED_LOSS_OPACITIES.length).map(({ name, lostS, opacity }) => (
          <View key={name} style={styles.inline}>
            <View style={[styles.segment, styles.swatch, { opacity }]} />
            <Text variant="caption">{`${name} ${formatLostTime(lostS)}`}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

/** Returns null if no leg lost time, or if `headline` already names the leg. */
function describeWorstLeg({ legs }: Debrief, headline: string, t: TFunction): string | null {
  if (legs.length < 2) return null;
  const worstLeg = findMaxBy(legs, ({ lostS }) => lostS);
  const name = formatLegLabel(worstLeg);
  return worstLeg.lostS > 0 && !headline.includes(name) ? t('debrief.worstLeg', { name }) : null;
}

/** The largest loss, its share of all losses, and the worst leg. A press opens the debrief. */
export function DebriefHeadline({
  session,
  report,
  onPress,
}: SummaryTabProps & { onPress(): void }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPro = useIsPro();
  const { debrief } = useDebrief(session.id, report);
  const title = describeHeadline(debrief, isPro ? 'pro' : 'free');
  if (!title) return null;
  // The free debrief omits some causes, so it cannot rank the legs.
  const worstLegText = isPro ? describeWorstLeg(debrief, title, t) : null;

  return (
    <Card variant="flush">
      <Touchable onPress={onPress} style={styles.content}>
        <Text variant="section">{title}</Text>
        {debrief.losses.length > 1 && <StackedLossBar debrief={debrief} />}
        <View style={styles.wrappingRow}>
          <Text color="secondaryText" style={styles.worstLeg}>
            {worstLegText}
          </Text>
          <View style={styles.inline}>
            <Text variant="strong" color="primary">
              {t('debrief.open')}
            </Text>
            <Icon name="chevron-forward" color="primary" />
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { gap: spacing.sm, padding: spacing.md },
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: radii.badge, overflow: 'hidden' },
  segment: { backgroundColor: colors.primary },
  swatch: { width: 10, height: 10, borderRadius: 2 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  worstLeg: { flexGrow: 1, maxWidth: '100%' },
}));
