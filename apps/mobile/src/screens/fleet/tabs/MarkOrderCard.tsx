import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Stepper } from '@/components/Stepper';
import { DataTable } from '@/components/table/DataTable';
import { Text } from '@/components/Text';
import { formatSignedNumber } from '@/i18n/format';
import { describeMarksLed, formatGap, formatRankedName } from '@/i18n/formatFleet';
import { formatLegName } from '@/i18n/formatLeg';
import { spacing } from '@/theme';

import type { RaceTabProps } from './raceTab';

/** Every boat's rank and gap at one mark, by default the finish. */
export function MarkOrderCard({ fleet: { names }, race, subject }: RaceTabProps): ReactElement {
  const { t } = useTranslation();
  const [legIndex, setLegIndex] = useState(race.legs.length - 1);
  const headline = describeMarksLed(race, names, t);
  const legName = formatLegName(race.legs[legIndex], t);
  const lastRank = race.boats.length + 1;
  const entries = race.boats
    .map(({ sessionId, legs }) => ({ sessionId, leg: legs.at(legIndex) }))
    .sort((first, second) => (first.leg?.rank ?? lastRank) - (second.leg?.rank ?? lastRank));

  return (
    <Card variant="flush" icon="podium-outline" title={t('fleet.results.order')}>
      {headline && (
        <View style={styles.header}>
          <Text variant="section">{headline}</Text>
          <Stepper
            index={legIndex}
            itemCount={race.legs.length}
            previousLabel={t('fleet.results.previousMark')}
            nextLabel={t('fleet.results.nextMark')}
            onChange={setLegIndex}
          >
            <Text variant="section" align="center">
              {legIndex < race.marks.length
                ? t('fleet.results.mark', { number: legIndex + 1 })
                : t('fleet.results.finish')}
            </Text>
            <Text variant="caption" color="secondaryText" align="center">
              {t('fleet.results.endOfLeg', { leg: legName })}
            </Text>
          </Stepper>
        </View>
      )}
      <DataTable
        columns={[{ label: t('fleet.results.placesGained') }, { label: t('fleet.results.behind') }]}
        rows={entries.map(({ sessionId, leg }) => ({
          key: sessionId,
          label: formatRankedName(leg?.rank, names[sessionId]),
          values: [formatSignedNumber(leg?.rankGain), formatGap(leg?.gapS)],
          isSelected: sessionId === subject.sessionId,
          onPress: () => router.setParams({ boat: sessionId }),
        }))}
        footnote={t('fleet.results.orderFootnote', { leg: legName })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: spacing.md, paddingBottom: 0 },
});
