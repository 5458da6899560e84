import { sliceAround, type Manoeuvre, type Sample } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { LoadingState } from '@/components/LoadingState';
import { TrackView } from '@/components/track/TrackView';
import { useTheme } from '@/theme';

import { ManoeuvreMetrics } from './ManoeuvreMetrics';
import { SpeedTraceChart, TRACE_WINDOW_S } from './SpeedTraceChart';

interface ManoeuvreDetailsProps {
  manoeuvre: Manoeuvre;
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
        height={200}
      />
    </Card>
  );
}

export function ManoeuvreDetails({ manoeuvre, samples }: ManoeuvreDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ManoeuvreMetrics manoeuvre={manoeuvre} />
      {manoeuvre.overlapsPrevious && (
        <Banner tone="warning" message={t('summary.manoeuvre.overlap')} />
      )}
      {manoeuvre.isShallow && <Banner tone="info" message={t('summary.manoeuvre.shallow')} />}
      <Card icon="pulse-outline" title={t('summary.manoeuvre.trace')}>
        {samples ? (
          <SpeedTraceChart key={manoeuvre.t} manoeuvre={manoeuvre} samples={samples} />
        ) : (
          <LoadingState />
        )}
      </Card>
      {samples && <TurnMap manoeuvre={manoeuvre} samples={samples} />}
    </>
  );
}
