import type { FleetRace } from '@luffline/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabBar } from '@/components/TabBar';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useWindow';
import { formatTime } from '@/i18n/format';
import { describeResult } from '@/i18n/formatFleet';
import { spacing } from '@/theme';

import { BoatSheet } from './BoatSheet';
import { GainsTab } from './tabs/GainsTab';
import type { RaceTabProps } from './tabs/raceTab';
import { ResultsTab } from './tabs/ResultsTab';
import { SpeedTab } from './tabs/SpeedTab';
import { StartTab } from './tabs/StartTab';
import { WindTab } from './tabs/WindTab';

interface FleetRaceSelectorProps {
  races: FleetRace[];
  gunT: number;
}

function FleetRaceSelector({ races, gunT }: FleetRaceSelectorProps): ReactElement | null {
  const { t } = useTranslation();
  if (races.length < 2) return null;
  // Classes that start separately each have a race 1.
  const areNumbersUnique = new Set(races.map(({ number }) => number)).size === races.length;
  return (
    <SegmentedControl
      label={t('fleet.race')}
      options={races.map(({ number, gunT: value }) => ({
        value,
        label: areNumbersUnique
          ? t('races.name', { number })
          : t('fleet.raceAt', { number, time: formatTime(value, 'time') }),
      }))}
      value={gunT}
      onChange={(value) => router.setParams({ gunT: value })}
    />
  );
}

const TABS = [
  { key: 'results', Content: ResultsTab },
  { key: 'gains', Content: GainsTab },
  { key: 'start', Content: StartTab },
  { key: 'wind', Content: WindTab },
  { key: 'speed', Content: SpeedTab },
] as const;

/** One race, relative to the subject. The route's parameters hold the selection. */
export function RaceDebrief(props: RaceTabProps): ReactElement {
  const { fleet, race, subject } = props;
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const tab = TABS.find(({ key }) => key === params.tab) ?? TABS[0];

  return (
    <>
      <FleetRaceSelector races={fleet.report.races} gunT={race.gunT} />
      <View>
        <View style={isLargeText ? styles.stackedHeading : styles.heading}>
          <View style={styles.result}>
            <Text role="heading" variant="title">
              {fleet.names[subject.sessionId]}
            </Text>
            <Text variant="section">{describeResult(race, subject, t)}</Text>
          </View>
          <Button
            variant="plain"
            label={t('fleet.change')}
            accessibilityLabel={t('fleet.changeBoat')}
            onPress={() => setIsSheetOpen(true)}
            style={styles.button}
          />
        </View>
        <TabBar
          rows={[TABS.map(({ key }) => ({ key, label: t(`fleet.tabs.${key}`) }))]}
          selectedKey={tab.key}
          onSelect={(key) => router.setParams({ tab: key })}
        />
      </View>
      <tab.Content key={[fleet.revision, race.gunT].join()} {...props} />
      {isSheetOpen && (
        <BoatSheet
          title={t('fleet.chooseBoat')}
          race={race}
          fleet={fleet}
          selectedId={subject.sessionId}
          onSelect={(boat) => router.setParams({ boat })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedHeading: { alignItems: 'flex-start' },
  result: { flexGrow: 1, flexShrink: 1 },
  button: { paddingHorizontal: 0 },
});
