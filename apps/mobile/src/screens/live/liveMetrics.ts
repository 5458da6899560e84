import type { TFunction } from 'i18next';

import type { UnitFormatter } from '@/i18n/unitFormatter';
import type { LiveState } from '@/store/liveStore';
import { formatMetric } from '@/widgets/formatMetric';
import type { MetricKey } from '@/widgets/metrics';
import type { Reading } from '@/widgets/ReadingCell';

/** What the sailor must supply before a metric has a value. */
export type Prerequisite = 'windDirection' | 'windSpeed' | 'polar' | 'level';

interface LiveMetricDefinition {
  selectValue(state: LiveState): number | null;
  /** The flag that greys the value. The entered wind has none. */
  staleFlag?: 'isFixStale' | 'isMotionStale';
  prerequisites: Prerequisite[];
}

type MetricSource = Omit<LiveMetricDefinition, 'selectValue'>;

const FROM_FIX: MetricSource = { staleFlag: 'isFixStale', prerequisites: [] };
const FROM_WIND: MetricSource = { ...FROM_FIX, prerequisites: ['windDirection'] };
const FROM_POLAR: MetricSource = {
  ...FROM_FIX,
  prerequisites: ['polar', 'windDirection', 'windSpeed'],
};
const FROM_MOTION: MetricSource = { staleFlag: 'isMotionStale', prerequisites: ['level'] };

const LIVE_METRICS = {
  sog: { ...FROM_FIX, selectValue: (state) => state.sogKn },
  heading: { ...FROM_FIX, selectValue: (state) => state.headingDeg },
  vmg: { ...FROM_WIND, selectValue: (state) => state.vmgKn },
  twa: { ...FROM_WIND, selectValue: (state) => state.twaDeg },
  pctPolar: { ...FROM_POLAR, selectValue: (state) => state.pctPolar },
  targetSpeed: { ...FROM_POLAR, selectValue: (state) => state.targetSpeedKn },
  targetTwa: { ...FROM_POLAR, selectValue: (state) => state.targetTwaDeg },
  pctTargetVmg: { ...FROM_POLAR, selectValue: (state) => state.pctTargetVmg },
  heel: { ...FROM_MOTION, selectValue: (state) => state.heelDeg },
  trim: { ...FROM_MOTION, selectValue: (state) => state.pitchDeg },
  twd: { prerequisites: [], selectValue: (state) => state.twdDeg },
  tws: { prerequisites: [], selectValue: (state) => state.twsKn },
} satisfies Partial<Record<MetricKey, LiveMetricDefinition>>;

const PREREQUISITE_CHECKS: Record<Prerequisite, (state: LiveState) => boolean> = {
  windDirection: (state) => state.twdDeg !== null,
  windSpeed: (state) => state.twsKn !== null,
  polar: (state) => state.hasPolar,
  level: (state) => state.compassStatus !== 'off',
};

export type LiveMetricKey = keyof typeof LIVE_METRICS;

interface LiveReading extends Reading {
  isStale: boolean;
  missingPrerequisite: Prerequisite | undefined;
}

/** Every field of the result is a primitive, so a shallow comparison detects a visible change. */
export function selectLiveReading(
  metric: LiveMetricKey,
  state: LiveState,
  t: TFunction,
  units: UnitFormatter,
): LiveReading {
  const { selectValue, staleFlag, prerequisites }: LiveMetricDefinition = LIVE_METRICS[metric];
  const reading = formatMetric(metric, selectValue(state), t, units);
  return {
    ...reading,
    note: metric === 'pctPolar' && state.isTargetEstimated ? t('live.estimated') : reading.note,
    isStale: reading.text !== null && staleFlag !== undefined && state[staleFlag],
    missingPrerequisite: prerequisites.find((name) => !PREREQUISITE_CHECKS[name](state)),
  };
}
