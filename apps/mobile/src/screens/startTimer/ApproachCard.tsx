import { isInFinalMinute } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { useCurrentBoat, useLiveState } from '@/hooks/useRecording';
import { useApproach, useIsAfterGun, useTimerState } from '@/hooks/useTimer';
import { useIsLandscape } from '@/hooks/useWindow';
import { formatNumber } from '@/i18n/format';
import { formatLineDistance, formatStartTiming } from '@/widgets/formatStartReadings';
import { MetricCell } from '@/widgets/MetricCell';
import { ReadingCell, type CellAppearance } from '@/widgets/ReadingCell';

const TIMING_FIELDS = { timeToBurn: 'timeToBurnS', targetTimeToBurn: 'targetTimeToBurnS' } as const;

function DistanceCell(appearance: CellAppearance): ReactElement {
  const { t } = useTranslation();
  const distanceM = useApproach()?.distanceM ?? null;
  const boatLengthM = useCurrentBoat((boat) => boat?.lengthM ?? null);
  const isAfterGun = useIsAfterGun();
  const reading = formatLineDistance(distanceM, t);
  const isOnCourseSide = distanceM !== null && distanceM < 0;

  let { note } = reading;
  if (isOnCourseSide && isAfterGun) note = t('start.line.courseSide');
  if (distanceM !== null && !isOnCourseSide && boatLengthM !== null) {
    const lengthCount = distanceM / boatLengthM;
    note = t('start.line.boatLengths', {
      lengths: formatNumber(lengthCount, lengthCount < 10 ? 1 : 0),
    });
  }
  return (
    <ReadingCell
      {...reading}
      {...appearance}
      note={note}
      color={isOnCourseSide && !isAfterGun ? 'error' : 'text'}
    />
  );
}

function TimingCell({
  timing,
  ...appearance
}: CellAppearance & { timing: keyof typeof TIMING_FIELDS }): ReactElement {
  const { t } = useTranslation();
  const earlyS = useApproach()?.[TIMING_FIELDS[timing]] ?? null;
  return (
    <ReadingCell
      {...formatStartTiming(earlyS, t)}
      {...appearance}
      label={t(`start.line.${timing}`)}
      name={t(`start.line.${timing}Name`)}
      color={earlyS !== null && Math.round(earlyS) < 0 ? 'warning' : 'text'}
    />
  );
}

function SpeedCell(appearance: CellAppearance): ReactElement {
  const sogKn = useLiveState((state) => (state.isFixStale ? null : state.sogKn));
  return <MetricCell metric="sog" value={sogKn} {...appearance} />;
}

interface ApproachCardProps {
  hasLine: boolean;
  /** Shows only two cells, one above the other. */
  isNarrow?: boolean;
}

/**
 * Distance and time to the line. The last minute adds the speed and enlarges the values. Outside a
 * countdown there is no time to burn, so the speed replaces it.
 */
export function ApproachCard({ hasLine, isNarrow = false }: ApproachCardProps): ReactElement {
  const isLandscape = useIsLandscape();
  const isCountingDown = useTimerState(({ remainingS }) => remainingS !== null && remainingS > 0);
  const isFinalMinute = useTimerState(({ remainingS }) => isInFinalMinute(remainingS));
  const hasTargetSpeed = useLiveState((state) => state.closeHauledSpeedKn !== null);
  const appearance = { size: isFinalMinute && !isLandscape ? 72 : 44, minCharacterCount: 4 };
  const hasTargetCell = isCountingDown && hasTargetSpeed && !isNarrow;
  const hasSpeedCell = !isCountingDown || ((isFinalMinute || isLandscape) && !isNarrow);
  const columnCount = hasTargetCell && !hasSpeedCell ? 3 : 2;

  return (
    <Card>
      {hasLine ? (
        <Grid columnCount={isNarrow ? 1 : columnCount}>
          <DistanceCell {...appearance} />
          {isCountingDown && <TimingCell timing="timeToBurn" {...appearance} />}
          {hasSpeedCell && <SpeedCell {...appearance} />}
          {hasTargetCell && <TimingCell timing="targetTimeToBurn" {...appearance} />}
        </Grid>
      ) : (
        <SpeedCell {...appearance} size={2 * appearance.size} />
      )}
    </Card>
  );
}
