import { requireBoth, type Pair } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LoadingState } from '@/components/LoadingState';
import { useSessionAnalysis } from '@/hooks/useSessionAnalysis';

import { FleetButton } from '../fleet/FleetButton';
import { openFleetReplay } from '../fleet/fleetNavigation';
import { openWindEntry } from '../navigation';
import { ManoeuvreCards } from './ManoeuvreCards';
import { SpeedByTwaCard } from './SpeedByTwaCard';
import { TotalsCard } from './TotalsCard';
import { useComparedNames, useSharedFleet, type ComparedSession } from './useComparedSessions';

/** A race that is chosen on one side applies to another boat that sailed it too. */
function findRaceId(
  { session, race, races }: ComparedSession,
  other: ComparedSession,
): string | undefined {
  if (race || session.id === other.session.id) return race?.id;
  return races?.find(({ gunT }) => gunT === other.race?.gunT)?.id;
}

export function ComparisonCards({
  selections,
}: {
  selections: Pair<ComparedSession>;
}): ReactElement {
  const { t } = useTranslation();
  const [first, second] = selections;
  const analyses = requireBoth([
    useSessionAnalysis(first.session, findRaceId(first, second)),
    useSessionAnalysis(second.session, findRaceId(second, first)),
  ]);
  const names = useComparedNames(selections);
  const fleetParams = useSharedFleet(selections);
  if (!analyses) return <LoadingState message={t('compare.loading')} />;

  if (first.session.id === second.session.id && first.race?.id === second.race?.id) {
    return <Banner tone="info" message={t('compare.sameSession')} />;
  }

  const sessionWithoutWind = selections.find(
    (_, index) => analyses[index].report.wind === null,
  )?.session;

  return (
    <>
      {fleetParams && (
        <>
          <FleetButton {...fleetParams} />
          <Button
            icon="play-outline"
            label={t('fleet.replay.openPair')}
            onPress={() =>
              openFleetReplay(
                fleetParams,
                Math.max(first.session.startedAt, second.session.startedAt),
              )
            }
          />
        </>
      )}
      {sessionWithoutWind && (
        <Banner tone="warning" message={t('compare.noWind', { name: sessionWithoutWind.name })}>
          <Button
            variant="secondary"
            label={t('weather.prompt.set')}
            onPress={() => openWindEntry(sessionWithoutWind.id)}
          />
        </Banner>
      )}
      <SpeedByTwaCard analyses={analyses} names={names} />
      <TotalsCard analyses={analyses} names={names} />
      <ManoeuvreCards analyses={analyses} names={names} />
    </>
  );
}
