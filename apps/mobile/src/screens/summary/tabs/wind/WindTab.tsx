import type { SessionReport, ShiftAnalysis } from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';

import type { SummaryTabProps } from '../../types';
import { WindEmptyState } from '../WindEmptyState';
import { WindSourceCard } from '../WindSourceCard';
import { BeatWindCard } from './BeatWindCard';
import { ShiftTimeline } from './ShiftTimeline';

/** A long day has dozens of beats, and drawing all their charts would delay the tab. */
const BEAT_PAGE_SIZE = 6;

function BeatList({
  report,
  shifts,
}: {
  report: SessionReport;
  shifts: ShiftAnalysis;
}): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(BEAT_PAGE_SIZE);
  return (
    <>
      {shifts.beats.slice(0, visibleCount).map((beat) => (
        <BeatWindCard key={beat.legIndex} beat={beat} report={report} />
      ))}
      {shifts.beats.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('weather.shifts.more')}
          onPress={() => setVisibleCount(visibleCount + BEAT_PAGE_SIZE)}
        />
      )}
      <Text variant="caption" color="secondaryText">
        {t(
          report.wind?.source === 'instrument'
            ? 'weather.shifts.loggedNote'
            : 'weather.shifts.estimatedNote',
        )}
      </Text>
    </>
  );
}

export function WindTab({ session, report }: SummaryTabProps): ReactElement {
  const { t } = useTranslation();
  const { wind, windSeries, shifts, manoeuvres, excludedPeriods } = report;
  if (!wind) return <WindEmptyState session={session} report={report} />;
  const sailingWinds = windSeries.filter((point) =>
    excludedPeriods.every(({ startT, endT }) => point.t < startT || point.t > endT),
  );

  return (
    <>
      <WindSourceCard session={session} report={report}>
        <ShiftTimeline
          name={t('weather.shifts.overTime')}
          winds={sailingWinds}
          meanTwdDeg={wind.twdDeg}
          manoeuvres={manoeuvres}
        />
      </WindSourceCard>
      {shifts ? (
        <BeatList report={report} shifts={shifts} />
      ) : (
        <EmptyState
          icon="swap-horizontal-outline"
          title={t('weather.shifts.none.title')}
          message={t(
            session.isWindExact ? 'weather.shifts.none.exact' : 'weather.shifts.none.message',
          )}
        />
      )}
    </>
  );
}
