import type { Lead, Pair, ReplayFrame, Sample } from '@luffline/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Grid } from '@/components/Grid';
import { Text } from '@/components/Text';
import { formatNumber } from '@/i18n/format';
import { spacing, useTheme } from '@/theme';
import { MetricCell } from '@/widgets/MetricCell';
import { ReadingCell } from '@/widgets/ReadingCell';

import { getSailColors } from './sailColors';

interface InstrumentColumnProps {
  heading: string;
  color: string;
  children: ReactNode;
}

interface LeadColumnProps {
  lead: Lead | null;
  names: Pair<string>;
  isCompact: boolean;
}

function InstrumentColumn({ heading, color, children }: InstrumentColumnProps): ReactElement {
  return (
    <View style={styles.column}>
      <View style={[styles.heading, { borderColor: color }]}>
        <Text variant="strong" align="right" numberOfLines={1}>
          {heading}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** Takes the name and colour of the boat that is ahead. */
function LeadColumn({ lead, names, isCompact }: LeadColumnProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const leadM = Math.round(lead?.distanceM ?? 0);
  const leaderIndex = leadM > 0 ? 0 : 1;
  const hasLeader = leadM !== 0;
  const status = t(lead ? 'compare.headToHead.level' : 'compare.headToHead.noLead');

  return (
    <InstrumentColumn
      heading={hasLeader ? names[leaderIndex] : status}
      color={hasLeader ? getSailColors(theme)[leaderIndex] : theme.colors.border}
    >
      <ReadingCell
        label={t('compare.headToHead.lead')}
        name={hasLeader ? t('compare.headToHead.leadName', { name: names[leaderIndex] }) : status}
        unit="metres"
        text={lead && formatNumber(Math.abs(leadM))}
      />
      {!isCompact && (
        <ReadingCell
          label={lead ? t(`summary.legs.kinds.${lead.leg.name.kind}`) : t('compare.headToHead.leg')}
          text={lead && formatNumber(lead.leg.name.number)}
        />
      )}
    </InstrumentColumn>
  );
}

export function HeadToHeadInstruments({
  boats,
  ...leadProps
}: LeadColumnProps & Pick<ReplayFrame, 'boats'>): ReactElement {
  const colors = getSailColors(useTheme());
  const { names, isCompact } = leadProps;

  const renderBoat = (boat: Sample | null, index: number): ReactElement => (
    <InstrumentColumn key={index} heading={names[index]} color={colors[index]}>
      <MetricCell metric="sog" value={boat?.sogKn ?? null} />
      {!isCompact && <MetricCell metric="vmg" value={boat?.vmgKn ?? null} />}
    </InstrumentColumn>
  );

  return (
    <Grid columnCount={3} gap="md">
      {boats.map(renderBoat)}
      <LeadColumn {...leadProps} />
    </Grid>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
  heading: { borderBottomWidth: 3 },
});
