import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { TabBar } from '@/components/TabBar';
import { Text } from '@/components/Text';
import { describeResult } from '@/i18n/formatFleet';
import { spacing } from '@/theme';

import { BoatSheet } from './BoatSheet';
import { FleetRaceSelector } from './FleetRaceSelector';
import { GainsTab } from './tabs/GainsTab';
import { ResultsTab } from './tabs/ResultsTab';
import { SpeedTest } from './tabs/SpeedTest';
import { StartTab } from './tabs/StartTab';
import type { RaceTabProps } from './tabs/types';
import { WindTab } from './tabs/WindTab';

function SpeedTab({ fleet, race, subject, load }: RaceTabProps): ReactElement {
  return (
    <SpeedTest
      names={fleet.names}
      subjectId={subject.sessionId}
      timeRange={race.timeRange}
      race={race}
      load={load}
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

/** One race as one boat saw it. The route's parameters hold what is selected. */
export function RaceDebrief(props: RaceTabProps): ReactElement {
  const { fleet, race, subject } = props;
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tab = TABS.find(({ key }) => key === params.tab) ?? TABS[0];

  return (
    <>
      <FleetRaceSelector races={fleet.report.races} gunT={race.gunT} />
      <View>
        <View style={styles.heading}>
          <Text role="heading" variant="title" style={styles.name}>
            {fleet.names[subject.sessionId]}
          </Text>
          <Button
            variant="plain"
            label={t('fleet.changeBoat')}
            onPress={() => setIsSheetOpen(true)}
            style={styles.button}
          />
        </View>
        <Text variant="section">{describeResult(race, subject, t)}</Text>
        <TabBar
          rows={[TABS.map(({ key }) => ({ key, label: t(`fleet.tabs.${key}`) }))]}
          selectedKey={tab.key}
          onSelect={(key) => router.setParams({ tab: key })}
        />
      </View>
      <tab.Content key={race.gunT} {...props} />
      {isSheetOpen && (
        <BoatSheet
          title={t('fleet.chooseBoat')}
          race={race}
          names={fleet.names}
          selectedId={subject.sessionId}
          onSelect={(boat) => router.setParams({ boat })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The button's touch target is taller than its text.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: -spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  button: { paddingHorizontal: 0 },
});
