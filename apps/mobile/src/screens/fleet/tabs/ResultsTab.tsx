import type { FleetRace } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DataTable } from '@/components/table/DataTable';
import { Text } from '@/components/Text';
import { selectFleetRaceLayers } from '@/components/track/raceLayers';
import { formatNumber, formatSignedNumber } from '@/i18n/format';
import { formatGap } from '@/i18n/formatFleet';
import { formatLegName } from '@/i18n/formatLeg';

import { FleetMap } from '../FleetMap';
import { openFleetReplay } from '../fleetNavigation';
import { MarkOrderCard } from './MarkOrderCard';
import { DebriefButton, EditRaceButton } from './RaceButtons';
import { useRaceSections, type RaceTabProps } from './raceTab';

/** Returns the leader's margin at the end of a leg, as a negative gap. */
function formatLead({ boats }: FleetRace, legIndex: number): string {
  const [, marginS = 0] = boats
    .flatMap(({ legs }) => legs.at(legIndex)?.gapS ?? [])
    .sort((first, second) => first - second);
  return marginS > 0 ? `-${formatGap(marginS)}` : formatGap(0);
}

export function ResultsTab(props: RaceTabProps): ReactElement {
  const { fleet, race, subject, params, trackLoad } = props;
  const { t } = useTranslation();
  const sections = useRaceSections(props, race.timeRange);
  const name = fleet.names[subject.sessionId];

  return (
    <>
      <Card variant="flush">
        <FleetMap
          description={t('fleet.results.map', { name })}
          trackLoad={trackLoad}
          sections={sections}
          height={300}
          {...selectFleetRaceLayers(race)}
        />
      </Card>
      {subject.legs.length > 0 && (
        <Card variant="flush" icon="git-commit-outline" title={t('fleet.results.byLeg')}>
          <DataTable
            columns={[
              { label: t('fleet.results.place') },
              { label: t('fleet.results.placesGained') },
              { label: t('fleet.results.behind') },
            ]}
            rows={subject.legs.map(({ rank, rankGain, gapS, startT }, index) => ({
              key: index,
              label: formatLegName(race.legs[index], t),
              detail:
                index < race.marks.length
                  ? t('fleet.results.toMark', { number: index + 1 })
                  : t('fleet.results.toFinish'),
              values: [
                formatNumber(rank),
                formatSignedNumber(rankGain),
                gapS > 0 ? formatGap(gapS) : formatLead(race, index),
              ],
              onPress: () => openFleetReplay(params, startT),
            }))}
            footnote={t('fleet.results.legFootnote')}
          />
        </Card>
      )}
      <DebriefButton race={race} subject={subject} />
      <MarkOrderCard {...props} />
      <EditRaceButton race={race} subject={subject} label={t('races.marks.edit')} panel="marks" />
      <Text variant="caption" color="secondaryText" align="center">
        {t('fleet.results.editHint')}
      </Text>
    </>
  );
}
