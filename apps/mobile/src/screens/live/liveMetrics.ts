import type { TFunction } from 'i18next';

import type { UnitFormatter } from '@/i18n/unitFormatter';
import type { LiveState } from '@/store/liveStore';
import { formatMetric, type MetricKey } from '@/widgets/metrics';
import type { Reading } from '@/widgets/ReadingCell';

/** What the sailor must supply before a metric has a value. */
export type Prerequisite =
  'windDirection' | 'windSpeed' | 'polar' | 'level' | 'instruments' | 'mark';

type SensorPrerequisite = Exclude<Prerequisite, 'mark'>;

interface LiveMetricDefinition {
  selectValue(state: LiveState): number | null;
  /** Any of these greys the value. */
  staleFlags: Extract<keyof LiveState, `is${string}Stale`>[];
  prerequisites: SensorPrerequisite[];
}

type MetricSource = Omit<LiveMetricDefinition, 'selectValue'>;

const FROM_FIX: MetricSource = { staleFlags: ['isFixStale'], prerequisites: [] };
const FROM_WIND: MetricSource = {
  staleFlags: ['isFixStale', 'isWindStale'],
  prerequisites: ['windDirection'],
};
const FROM_POLAR: MetricSource = {
  ...FROM_WIND,
  prerequisites: ['polar', 'windDirection', 'windSpeed'],
};
const FROM_MOTION: MetricSource = { staleFlags: ['isMotionStale'], prerequisites: ['level'] };

const LIVE_METRICS = {
  sog: { ...FROM_FIX, selectValue: (state) => state.sogKn },
  stw: {
    staleFlags: ['isStwStale'],
    prerequisites: ['instruments'],
    selectValue: (state) => state.stwKn,
  },
  cog: { ...FROM_FIX, selectValue: (state) => state.fix?.cogDeg ?? null },
  heading: {
    staleFlags: ['isHeadingStale'],
    prerequisites: [],
    selectValue: (state) => state.headingDeg,
  },
  vmg: { ...FROM_WIND, selectValue: (state) => state.vmgKn },
  twa: {
    ...FROM_WIND,
    staleFlags: ['isHeadingStale', 'isWindStale'],
    selectValue: (state) => state.twaDeg,
  },
  pctPolar: { ...FROM_POLAR, selectValue: (state) => state.pctPolar },
  targetSpeed: { ...FROM_POLAR, selectValue: (state) => state.targetSpeedKn },
  targetTwa: { ...FROM_POLAR, selectValue: (state) => state.targetTwaDeg },
  pctTargetVmg: { ...FROM_POLAR, selectValue: (state) => state.pctTargetVmg },
  heel: { ...FROM_MOTION, selectValue: (state) => state.heelDeg },
  trim: { ...FROM_MOTION, selectValue: (state) => state.pitchDeg },
  twd: { staleFlags: ['isWindStale'], prerequisites: [], selectValue: (state) => state.twdDeg },
  tws: { staleFlags: ['isWindStale'], prerequisites: [], selectValue: (state) => state.twsKn },
} satisfies Partial<Record<MetricKey, LiveMetricDefinition>>;

const PREREQUISITE_CHECKS: Record<SensorPrerequisite, (state: LiveState) => boolean> = {
  windDirection: (state) => state.twdDeg !== null,
  windSpeed: (state) => state.twsKn !== null,
  polar: (state) => state.hasPolar,
  level: (state) => state.compassStatus !== 'off' || state.heelDeg !== null,
  instruments: (state) => state.stwKn !== null,
};

export type LiveMetricKey = keyof typeof LIVE_METRICS;

export const LIVE_METRIC_KEYS = Object.keys(LIVE_METRICS) as LiveMetricKey[];

export function isLiveMetric(key: string): key is LiveMetricKey {
  return key in LIVE_METRICS;
}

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
  const { selectValue, staleFlags, prerequisites }: LiveMetricDefinition = LIVE_METRICS[metric];
  const reading = formatMetric(metric, selectValue(state), t, units);
  const isStale = reading.text !== null && staleFlags.some((flag) => state[flag]);
  const isBeyondPolar =
    reading.text === null && prerequisites.includes('polar') && state.twaDeg !== null;

  let { note } = reading;
  if (metric === 'pctPolar' && state.isTargetEstimated) note = t('live.estimated');
  if (isBeyondPolar) note = t('live.noTarget');
  if (isStale) note = t('live.stale');

  return {
    ...reading,
    note,
    isStale,
    missingPrerequisite: prerequisites.find((name) => !PREREQUISITE_CHECKS[name](state)),
  };
}
