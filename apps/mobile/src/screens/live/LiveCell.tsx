import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveState, useRecorderState, useTacticsState } from '@/hooks/useRecording';
import { useUnits } from '@/hooks/useUnits';
import { formatMetric } from '@/widgets/metrics';

import { FittedCell } from './FittedCell';
import { LiftHistoryCell } from './LiftHistoryCell';
import {
  isLiveMetric,
  selectLiveReading,
  type LiveMetricKey,
  type Prerequisite,
} from './liveMetrics';
import type { CellKey } from './pages';
import { PromptCell } from './PromptCell';
import { selectTacticsReading, type TacticsKey } from './tacticsReadings';

interface CellProps<Key> {
  cell: Key;
  onPrerequisitePress(prerequisite: Prerequisite): void;
}

const RECORDER_FIELDS = { duration: 'elapsedS', distance: 'distanceNm' } as const;

function SensorCell({ cell, onPrerequisitePress }: CellProps<LiveMetricKey>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { missingPrerequisite, ...reading } = useLiveState((state) =>
    selectLiveReading(cell, state, t, units),
  );
  if (!missingPrerequisite) return <FittedCell {...reading} />;
  return (
    <PromptCell
      reading={reading}
      prerequisite={missingPrerequisite}
      onPress={onPrerequisitePress}
    />
  );
}

function TacticsCell({ cell, onPrerequisitePress }: CellProps<TacticsKey>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const reading = useTacticsState((state) => selectTacticsReading(cell, state, t, units));
  const isMarkMissing = useTacticsState((state) => cell !== 'lift' && !state.hasMark);
  const needsWind = cell !== 'markBearing' && cell !== 'markDistance';
  const isWindMissing = useLiveState((state) => needsWind && state.twdDeg === null);
  if (!isMarkMissing && !isWindMissing) return <FittedCell {...reading} />;
  return (
    <PromptCell
      reading={reading}
      prerequisite={isMarkMissing ? 'mark' : 'windDirection'}
      onPress={onPrerequisitePress}
    />
  );
}

function RecorderCell({ cell }: { cell: keyof typeof RECORDER_FIELDS }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const reading = useRecorderState((state) =>
    formatMetric(cell, state[RECORDER_FIELDS[cell]], t, units),
  );
  return <FittedCell {...reading} />;
}

/** Each cell subscribes to its own text, so that a new value renders only the cells that change. */
export function LiveCell({ cell, ...props }: CellProps<CellKey>): ReactElement {
  if (cell === 'liftHistory') return <LiftHistoryCell />;
  if (cell === 'duration' || cell === 'distance') return <RecorderCell cell={cell} />;
  return isLiveMetric(cell) ? (
    <SensorCell cell={cell} {...props} />
  ) : (
    <TacticsCell cell={cell} {...props} />
  );
}
