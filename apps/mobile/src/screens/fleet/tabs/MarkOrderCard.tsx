import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { DataTable } from '@/components/table/DataTable';
import { Text } from '@/components/Text';
import { formatSignedNumber } from '@/i18n/format';
import { describeMarksLed, formatGap } from '@/i18n/formatFleet';
import { formatLegName } from '@/i18n/formatLeg';
import { spacing } from '@/theme';

import type { RaceTabProps } from './raceTab';

/** Every boat's rank and gap at one mark, by default the finish. */
export function MarkOrderCard({ fleet: { names }, race, subject }: RaceTabProps): ReactElement {
  const { t } = useTranslation();
  const [legIndex, setLegIndex] = useState(race.legs.length - 1);
  const headline = describeMarksLed(race, names, t);
  const lastRank = race.boats.length + 1;
  const entries = race.boats
    .map(({ sessionId, legs }) => ({ sessionId, leg: legs.at(legIndex) }))
    .sort((first, second) => (first.leg?.rank ?? lastRank) - (second.leg?.rank ?? lastRank));

  return (
    <Card variant="flush" icon="podium-outline" title={t('fleet.results.order')}>
      {headline && (
        <View style={styles.header}>
          <Text variant="section">{headline}</Text>
          <SegmentedControl
            label={t('fleet.results.mark')}
            options={race.legs.map((_, index) => ({
              value: index,
              label: index < race.marks.length ? String(index + 1) : t('fleet.results.finish'),
            }))}
            value={legIndex}
            onChange={setLegIndex}
          />
        </View>
      )}
      <DataTable
        columns={[{ label: t('fleet.results.placesGained') }, { label: t('fleet.results.behind') }]}
        rows={entries.map(({ sessionId, leg }) => ({
          key: sessionId,
          label: leg ? `${leg.rank}. ${names[sessionId]}` : names[sessionId],
          values: [formatSignedNumber(leg?.rankGain), formatGap(leg?.gapS)],
          isSelected: sessionId === subject.sessionId,
          onPress: () => router.setParams({ boat: sessionId }),
        }))}
        footnote={t('fleet.results.orderFootnote', { leg: formatLegName(race.legs[legIndex], t) })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: spacing.md, paddingBottom: 0 },
});
