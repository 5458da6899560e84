import { findBoatState, type BoatStart } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card, CardHeadline } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { DataTable } from '@/components/table/DataTable';
import { Text } from '@/components/Text';
import type { BoatMarker } from '@/components/track/types';
import { useUnits } from '@/hooks/useUnits';
import { formatNumber, formatTime, joinDetails } from '@/i18n/format';
import { formatRank } from '@/i18n/formatFleet';
import { useTheme } from '@/theme';

import { FleetMap } from '../FleetMap';
import { openFleetReplay, START_LEAD_IN_MS } from '../fleetNavigation';
import { EditRaceButton } from './RaceButtons';
import { useRaceSections, type RaceTabProps } from './raceTab';

const APPROACH_MS = 30_000;

function getLineSection({ fractionFromPin }: BoatStart): 'pin' | 'middle' | 'boat' | null {
  if (fractionFromPin === null) return null;
  if (fractionFromPin < 1 / 3) return 'pin';
  return fractionFromPin > 2 / 3 ? 'boat' : 'middle';
}

/** An inferred line passes through the front row, so it cannot show where the real line was. */
function classifyStart(
  start: BoatStart,
  isLineInferred: boolean,
): 'behind' | 'on' | 'over' | 'behindFrontRow' | 'frontRow' {
  const distanceM = Math.round(start.distanceM);
  if (isLineInferred) return distanceM > 0 ? 'behindFrontRow' : 'frontRow';
  if (distanceM === 0) return 'on';
  return distanceM > 0 ? 'behind' : 'over';
}

function StartMap(props: RaceTabProps): ReactElement {
  const {
    race: { gunT, line, legs },
    trackLoad,
  } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sections = useRaceSections(props, { startT: gunT - APPROACH_MS, endT: gunT });
  const boats = sections.flatMap(({ sessionId, color }): BoatMarker[] => {
    const track = trackLoad.tracks?.find((candidate) => candidate.sessionId === sessionId);
    const state = track && findBoatState(track.samples, gunT);
    if (!state) return [];
    return [
      {
        position: state,
        headingDeg: state.smoothedHeadingDeg,
        color: color ?? colors.secondaryText,
        isMuted: !color,
      },
    ];
  });

  return (
    <FleetMap
      description={t('fleet.start.map')}
      trackLoad={trackLoad}
      sections={sections}
      boats={boats}
      course={{ line, marks: [] }}
      focus={[line.pin, line.boatEnd, ...boats.map(({ position }) => position)]}
      windUpDeg={legs[0].twdDeg}
      height={200}
    />
  );
}

export function StartTab(props: RaceTabProps): ReactElement {
  const {
    fleet: { names },
    race,
    subject,
    params,
  } = props;
  const { t } = useTranslation();
  const units = useUnits();
  const starters = race.boats
    .flatMap(({ sessionId, start, legs }) =>
      start ? { sessionId, start, rank: legs.at(0)?.rank } : [],
    )
    .sort((first, second) => first.start.distanceM - second.start.distanceM);
  const notes = [
    race.source === 'detected' &&
      t('fleet.start.estimatedGun', { time: formatTime(race.gunT, 'preciseTime') }),
    race.isLineInferred && t('fleet.start.inferredLine'),
    t('fleet.results.editHint'),
  ];

  return (
    <>
      <Card variant="list">
        {subject.start && (
          <CardHeadline
            text={t(`fleet.start.headline.${classifyStart(subject.start, race.isLineInferred)}`, {
              name: names[subject.sessionId],
              distance: units.format(Math.abs(subject.start.distanceM), 'metres'),
            })}
          />
        )}
        <StartMap {...props} />
        <Button
          variant="plain"
          icon="play-outline"
          label={t('fleet.start.replay')}
          onPress={() => openFleetReplay(params, race.gunT - START_LEAD_IN_MS)}
        />
      </Card>
      <Card variant="flush" icon="flag-outline" title={t('fleet.start.title')}>
        <DataTable
          columns={[
            { label: t('fleet.start.behind'), unit: 'metres' },
            { label: t('metrics.sog.label'), unit: 'speed' },
            { label: t('fleet.start.late'), unit: 'seconds' },
          ]}
          rows={starters.map(({ sessionId, start, rank }) => {
            const section = getLineSection(start);
            return {
              key: sessionId,
              label: names[sessionId],
              detail: joinDetails([
                section && t(`fleet.start.sections.${section}`),
                rank !== undefined && t('fleet.start.firstLegPlace', { place: formatRank(rank) }),
              ]),
              values: [
                formatNumber(start.distanceM),
                units.formatValue(start.sogKn, 'speed'),
                formatNumber(start.lateS),
              ],
              isSelected: sessionId === subject.sessionId,
            };
          })}
          footnote={t(
            race.isLineInferred ? 'fleet.start.inferredFootnote' : 'fleet.start.footnote',
          )}
        />
      </Card>
      <Text variant="caption" color="secondaryText">
        {notes.filter(Boolean).join(' ')}
      </Text>
      <Grid columnCount={2}>
        <EditRaceButton
          race={race}
          subject={subject}
          label={t(race.isLineInferred ? 'races.line.place' : 'races.line.edit')}
          panel="line"
        />
        <EditRaceButton
          race={race}
          subject={subject}
          label={t('fleet.start.setGun')}
          panel="times"
        />
      </Grid>
    </>
  );
}
