import {
  findLeg,
  findTimeInterval,
  REPLAY_LEAD_IN_MS,
  sliceByTime,
  type LossEvent,
} from '@luffline/core';
import { formatCost } from '@luffline/protocol';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { selectRaceLayers } from '@/components/track/raceLayers';
import { TrackView } from '@/components/track/TrackView';
import { formatTime, joinDetails } from '@/i18n/format';
import { formatLegNameAmong } from '@/i18n/formatLeg';

import { openManoeuvre, openReplay } from '../../summaryNavigation';
import type { SummaryTabProps } from '../../types';

const MAX_EVENT_COUNT = 3;
/** The map also fits this much of the track before and after an event. */
const MAP_MARGIN_MS = 45_000;

function EventMap({
  report,
  event,
}: Pick<SummaryTabProps, 'report'> & { event: LossEvent }): ReactElement {
  const { t } = useTranslation();
  const { vertices, wind, legs } = report;
  const { startT, endT } = event;
  const layers = useMemo(() => {
    // The drawn track is simplified, so a range is extended to the vertices on each side of it.
    const extendRange = (marginMs: number): { startT: number; endT: number } => ({
      startT: findTimeInterval(vertices, startT - marginMs).from.t,
      endT: findTimeInterval(vertices, endT + marginMs).to.t,
    });
    return {
      tracks: [{ vertices }],
      highlightedRange: extendRange(0),
      focus: sliceByTime(vertices, extendRange(MAP_MARGIN_MS)),
    };
  }, [vertices, startT, endT]);
  return (
    <TrackView
      description={t('debrief.events.mapDescription', { time: formatTime(event.t, 'time') })}
      wind={wind}
      {...selectRaceLayers(report, findLeg(legs, event.legIndex)?.raceNumber)}
      {...layers}
      height={200}
    />
  );
}

/** Lists the first of `events`, which are in descending order of loss, and maps the selected one. */
export function LossEvents({
  session,
  report,
  race,
  events,
}: SummaryTabProps & { events: LossEvent[] }): ReactElement {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const listedEvents = events.filter(({ lostS }) => lostS > 0).slice(0, MAX_EVENT_COUNT);
  const selectedEvent = listedEvents.at(selectedIndex) ?? listedEvents[0];
  const manoeuvre = report.manoeuvres.find((turn) => turn.t === selectedEvent.t);
  return (
    <>
      <Card variant="list">
        {listedEvents.map((event, index) => (
          <ListRow
            key={`${event.kind}-${event.t}`}
            title={joinDetails([t(`debrief.events.kinds.${event.kind}`), formatCost(event)])}
            subtitle={joinDetails([
              formatLegNameAmong(report.legs, event.legIndex, t),
              formatTime(event.t, 'time'),
            ])}
            isSelected={event === selectedEvent}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
        <EventMap report={report} event={selectedEvent} />
      </Card>
      <Button
        variant="secondary"
        icon="play-outline"
        label={t('debrief.events.replay')}
        onPress={() => openReplay(session.id, selectedEvent.t - REPLAY_LEAD_IN_MS, race?.id)}
      />
      {manoeuvre && (
        <Button
          variant="plain"
          label={t('debrief.events.details')}
          onPress={() => openManoeuvre(session.id, manoeuvre, race?.id)}
        />
      )}
    </>
  );
}
