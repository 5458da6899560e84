import {
  findBoatState,
  runSpeedTest,
  type FleetTrack,
  type SpeedTestBoat,
  type TimeRange,
} from '@luffline/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card, CardHeadline } from '@/components/Card';
import { DataTable } from '@/components/table/DataTable';
import { useUnits } from '@/hooks/useUnits';
import { useTheme } from '@/theme';

import { FleetMap, highlightPair } from '../FleetMap';
import type { LoadedFleet } from '../fleetSelection';
import type { TrackLoad } from '../useFleet';
import { listRoundingTs } from './testPeriod';

interface SpeedTestResultsProps {
  fleet: LoadedFleet;
  subjectId: string;
  trackLoad: TrackLoad;
  /** Those of `load` that take part. */
  tracks: FleetTrack[];
  period: TimeRange;
}

/** Boats of one class differ by hundredths of a knot. */
const COLUMNS = [
  { metric: 'sog', field: 'avgSog', unit: 'speed', decimalCount: 2 },
  { metric: 'twa', field: 'avgTwaDeg', unit: 'degrees', decimalCount: 0 },
  { metric: 'vmg', field: 'avgVmg', unit: 'speed', decimalCount: 2 },
  { metric: 'heel', field: 'avgHeelDeg', unit: 'degrees', decimalCount: 0 },
] as const;

export const SpeedTestResults = memo(function SpeedTestResults({
  fleet: { names, report },
  subjectId,
  trackLoad,
  tracks,
  period,
}: SpeedTestResultsProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const theme = useTheme();
  const { pointOfSail, boats } = runSpeedTest(tracks, period);
  if (boats.length === 0) return <Banner tone="info" message={t('fleet.speed.empty')} />;

  const columns = COLUMNS.filter(({ field }) => boats.some((boat) => boat[field] !== null)).filter(
    ({ metric }) => metric !== 'vmg' || pointOfSail !== 'reach',
  );
  const sessionIds = [...new Set([subjectId, ...boats.map(({ sessionId }) => sessionId)])];
  const sections = highlightPair(
    sessionIds.map((sessionId) => ({ ...period, sessionId })),
    names,
    theme,
  );
  const twdDeg = tracks
    .map(({ samples }) => findBoatState(samples, period.startT))
    .find(Boolean)?.twdDeg;
  const hasRounding = listRoundingTs(report.races, period).length > 0;

  function describeDistanceMadeGood(boat: SpeedTestBoat): string {
    return boat === boats[0]
      ? t('fleet.speed.madeGood', { distance: units.format(boat.madeGoodM, 'metres') })
      : t('fleet.speed.lost', { distance: units.format(boat.lostM, 'metres') });
  }

  return (
    <Card variant="list">
      <CardHeadline
        text={
          hasRounding
            ? t('fleet.speed.rounding')
            : t(`fleet.speed.best.${pointOfSail ?? 'reach'}`, { name: names[boats[0].sessionId] })
        }
      />
      <FleetMap
        description={t('fleet.speed.map')}
        trackLoad={trackLoad}
        sections={sections}
        windUpDeg={twdDeg}
        height={200}
      />
      <DataTable
        columns={columns.map(({ metric, unit }) => ({ label: t(`metrics.${metric}.label`), unit }))}
        rows={boats.map((boat) => ({
          key: boat.sessionId,
          label: names[boat.sessionId],
          detail: hasRounding ? undefined : describeDistanceMadeGood(boat),
          values: columns.map(({ field, unit, decimalCount }) => {
            const value = boat[field];
            return units.formatValue(value && Math.abs(value), unit, decimalCount);
          }),
          isSelected: boat.sessionId === subjectId,
        }))}
        footnote={t('fleet.speed.footnote')}
      />
    </Card>
  );
});
