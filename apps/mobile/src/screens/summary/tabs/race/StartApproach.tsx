import {
  findNearestByTime,
  sliceAround,
  type ApproachPoint,
  type RaceReport,
  type StartReport,
} from '@luffline/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DataTable } from '@/components/table/DataTable';
import { TrackView } from '@/components/track/TrackView';
import type { OverlayPoint } from '@/components/track/types';
import { useUnits } from '@/hooks/useUnits';
import { formatNumber } from '@/i18n/format';
import { useTheme } from '@/theme';

interface StartApproachProps {
  race: RaceReport;
  start: StartReport;
}

const CHECKPOINTS_S = [60, 30, 10];
const MAX_CHECKPOINT_ERROR_S = 3;

function findCheckpoint(approach: ApproachPoint[], t: number): ApproachPoint | null {
  const nearbyPoints = sliceAround(approach, t, -MAX_CHECKPOINT_ERROR_S, MAX_CHECKPOINT_ERROR_S);
  return findNearestByTime(nearbyPoints, t);
}

/** The last minute before the gun, on the map and as a table. */
export const StartApproach = memo(function StartApproach({
  race: { gunT, line },
  start: { approach, wind },
}: StartApproachProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const gunPoint = findCheckpoint(approach, gunT);
  const checkpoints = CHECKPOINTS_S.flatMap((remainingS) => {
    const point = findCheckpoint(approach, gunT - remainingS * 1000);
    return point ? [{ ...point, remainingS }] : [];
  });
  const hasDistances = checkpoints.some(({ distanceM }) => distanceM !== null);

  const points: OverlayPoint[] = checkpoints.map((checkpoint) => ({
    position: checkpoint,
    label: t('races.report.checkpointLabel', { count: checkpoint.remainingS }),
    color: colors.secondaryText,
  }));
  if (line) {
    points.push(
      { position: line.pin, label: t('races.line.pin'), color: colors.warning },
      { position: line.boatEnd, label: t('races.line.boatEnd'), color: colors.text },
    );
  }

  return (
    <>
      <TrackView
        description={t('races.report.approachMap')}
        tracks={[{ vertices: approach }]}
        colorMetric="sog"
        hasEndSymbols={false}
        course={{ line, marks: [] }}
        points={points}
        boats={
          gunPoint
            ? [{ position: gunPoint, headingDeg: gunPoint.headingDeg, color: colors.primary }]
            : []
        }
        wind={wind}
        windUpDeg={wind?.twdDeg}
        height={240}
      />
      <DataTable
        columns={[
          { label: t('metrics.sog.label'), unit: 'speed' },
          ...(hasDistances ? [{ label: t('start.line.distance'), unit: 'metres' } as const] : []),
        ]}
        rows={checkpoints.map(({ remainingS, sogKn, distanceM }) => ({
          key: remainingS,
          label: t('races.report.checkpoint', { count: remainingS }),
          values: [
            units.formatValue(sogKn, 'speed'),
            ...(hasDistances ? [formatNumber(distanceM)] : []),
          ],
        }))}
        footnote={t('races.report.approachFootnote')}
      />
    </>
  );
});
