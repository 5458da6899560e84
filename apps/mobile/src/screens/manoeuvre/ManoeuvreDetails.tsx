import { sliceAround, TRACE_WINDOW_S, type Manoeuvre, type Sample } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { LoadingState } from '@/components/LoadingState';
import { TrackView } from '@/components/track/TrackView';
import { useTheme } from '@/theme';

import { ManoeuvreMetrics } from './ManoeuvreMetrics';
import { TurnCharts } from './TurnCharts';

interface ManoeuvreDetailsProps {
  manoeuvre: Manoeuvre;
  /** The best turn of the same type. Null when there are too few to compare. */
  bestManoeuvre: Manoeuvre | null;
  /** The whole session's samples, or null while they load. */
  samples: Sample[] | null;
}

function TurnMap({
  manoeuvre,
  samples,
}: {
  manoeuvre: Manoeuvre;
  samples: Sample[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const vertices = sliceAround(samples, manoeuvre.t, ...TRACE_WINDOW_S);
  const exitSample = vertices.at(-1);
  if (!exitSample) return null;
  const { twdDeg, twsKn, headingDeg } = exitSample;

  return (
    <Card variant="flush">
      <TrackView
        description={t('summary.manoeuvre.mapDescription')}
        tracks={[{ vertices }]}
        highlightedRange={{ startT: vertices[0].t, endT: exitSample.t }}
        boats={[{ position: exitSample, headingDeg, color: colors.text }]}
        colorMetric="sog"
        manoeuvres={[manoeuvre]}
        wind={twdDeg === null ? null : { twdDeg, twsKn }}
        hasGrades
        windUpDeg={twdDeg}
        height={200}
      />
    </Card>
  );
}

export function ManoeuvreDetails({
  manoeuvre,
  bestManoeuvre,
  samples,
}: ManoeuvreDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ManoeuvreMetrics manoeuvre={manoeuvre} />
      {manoeuvre.overlapsPrevious && (
        <Banner tone="warning" message={t('summary.manoeuvre.overlap')} />
      )}
      {manoeuvre.context !== 'racing' && (
        <Banner tone="info" message={t(`charts.turn.uncounted.${manoeuvre.context}`)} />
      )}
      {manoeuvre.isShallow && <Banner tone="info" message={t('summary.manoeuvre.shallow')} />}
      {samples ? (
        <TurnCharts
          key={manoeuvre.t}
          manoeuvre={manoeuvre}
          bestManoeuvre={bestManoeuvre}
          samples={samples}
        />
      ) : (
        <LoadingState />
      )}
      {samples && <TurnMap manoeuvre={manoeuvre} samples={samples} />}
    </>
  );
}
