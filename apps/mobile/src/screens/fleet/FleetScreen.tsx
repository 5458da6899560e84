import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import { formatTime, joinDetails } from '@/i18n/format';
import { openRaces } from '@/screens/navigation';
import { shareFleetPdf } from '@/services/fleet/fleetPage';

import { FleetLoader, type FleetContentProps } from './FleetLoader';
import { openFleetReplay, START_LEAD_IN_MS } from './fleetNavigation';
import { RaceDebrief } from './RaceDebrief';
import { FleetWindCard } from './tabs/FleetWindCard';
import { SpeedTest } from './tabs/SpeedTest';

function FleetContent({ fleet, selection, trackLoad }: FleetContentProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { pdf } = useServices().ports;
  const { subjectId, raceSelection, params } = selection;
  const {
    names,
    report: { windSeries },
  } = fleet;
  const { tracks } = trackLoad;
  const race = raceSelection?.race;
  const boatCount = (race?.boats ?? fleet.sessionIds).length;
  const shareAction = useAction(
    () => race && tracks && shareFleetPdf(pdf, { race, windSeries, tracks, names, units, t }),
  );

  return (
    <Screen
      title={t('fleet.title')}
      headerActions={
        race && (
          <IconButton
            icon="share-outline"
            label={t('fleet.pdf.share')}
            isDisabled={!tracks || shareAction.isPending}
            onPress={shareAction.run}
          />
        )
      }
      footer={
        <Button
          icon="play-outline"
          label={t(boatCount === 2 ? 'fleet.replay.openPair' : 'fleet.replay.open')}
          onPress={() =>
            openFleetReplay(params, race ? race.gunT - START_LEAD_IN_MS : fleet.startT)
          }
        />
      }
    >
      <Text color="secondaryText">
        {joinDetails([
          race && t('races.name', { number: race.number }),
          formatTime(race?.gunT ?? fleet.startT, 'dateTime'),
          t('fleet.boatCount', { count: boatCount }),
        ])}
      </Text>
      {raceSelection ? (
        <RaceDebrief {...raceSelection} fleet={fleet} params={params} trackLoad={trackLoad} />
      ) : (
        <>
          <Banner tone="info" title={t('fleet.noRace.title')} message={t('fleet.noRace.message')}>
            <Button
              variant="secondary"
              label={t('races.edit')}
              onPress={() => openRaces(subjectId)}
            />
          </Banner>
          <SpeedTest fleet={fleet} subjectId={subjectId} timeRange={fleet} trackLoad={trackLoad} />
          <FleetWindCard windSeries={windSeries} sessionId={subjectId} />
        </>
      )}
    </Screen>
  );
}

export function FleetScreen(): ReactElement {
  const { t } = useTranslation();
  return <FleetLoader title={t('fleet.title')} Content={FleetContent} />;
}
