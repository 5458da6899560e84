import { sliceByTime, type CourseSide } from '@luffline/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeadline } from '@/components/Card';
import { DataTable } from '@/components/table/DataTable';
import { formatDuration, formatNumber } from '@/i18n/format';
import { describeSides } from '@/i18n/formatFleet';
import { formatLegName } from '@/i18n/formatLeg';
import { useTheme } from '@/theme';

import { FleetMap, type TrackSection } from '../FleetMap';
import { FleetWindCard } from './FleetWindCard';
import type { RaceTabProps } from './raceTab';

/** Into the theme's `boatColors`, whose first is the subject's. */
const SIDE_COLOR_INDICES: Record<CourseSide, number> = { left: 1, middle: 3, right: 2 };

function BeatCard({
  fleet: { names },
  race,
  subject,
  trackLoad,
  legIndex,
}: RaceTabProps & { legIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { boatColors } = useTheme();
  const leg = race.legs[legIndex];
  const title = formatLegName(leg, t);
  const subjectName = names[subject.sessionId];

  const sections = useMemo((): TrackSection[] => {
    const sideSections = (leg.sides?.groups ?? []).flatMap(({ side, sessionIds }) =>
      race.boats
        .filter((boat) => boat !== subject && sessionIds.includes(boat.sessionId))
        .map(({ sessionId, legs }, index) => ({
          sessionId,
          startT: legs[legIndex].startT,
          endT: legs[legIndex].endT,
          color: boatColors[SIDE_COLOR_INDICES[side]],
          opacity: 0.45,
          label: index === 0 ? t(`fleet.wind.sides.${side}`) : undefined,
        })),
    );
    const ownSections = subject.legs.slice(legIndex, legIndex + 1).map(({ startT, endT }) => ({
      sessionId: subject.sessionId,
      startT,
      endT,
      color: boatColors[0],
      label: subjectName,
    }));
    return [...ownSections, ...sideSections];
  }, [race, leg, legIndex, subject, subjectName, boatColors, t]);

  return (
    <Card variant="list" icon="git-branch-outline" title={title}>
      <CardHeadline text={describeSides(leg.sides, t)} />
      {leg.sides && (
        <FleetMap
          description={t('fleet.wind.map', { leg: title })}
          trackLoad={trackLoad}
          sections={sections}
          windUpDeg={leg.twdDeg}
          wind={{ twdDeg: leg.twdDeg, twsKn: null }}
        />
      )}
      {leg.sides && (
        <DataTable
          columns={[{ label: t('fleet.wind.boats') }, { label: t('fleet.wind.time') }]}
          rows={leg.sides.groups.map(({ side, sessionIds, medianDurationS }) => {
            const hasSubject = sessionIds.includes(subject.sessionId);
            return {
              key: side,
              label: t(`fleet.wind.sides.${side}`),
              detail: hasSubject ? subjectName : undefined,
              values: [
                formatNumber(sessionIds.length),
                formatDuration(Math.round(medianDurationS)),
              ],
              isSelected: hasSubject,
            };
          })}
          footnote={t('fleet.wind.footnote')}
        />
      )}
    </Card>
  );
}

export function WindTab(props: RaceTabProps): ReactElement {
  const { fleet, race, subject } = props;
  return (
    <>
      <FleetWindCard
        windSeries={sliceByTime(fleet.report.windSeries, race.timeRange)}
        sessionId={subject.sessionId}
      />
      {race.legs.map(
        ({ name }, index) =>
          name.kind === 'beat' && <BeatCard key={index} {...props} legIndex={index} />,
      )}
    </>
  );
}
