import { formatDegrees, formatKnots, type CoachContext } from '@luffline/protocol';

import { joinPhrases } from './sentences';

type Conditions = CoachContext['conditions'];

const WIND_SOURCE_TEXTS = {
  instrument: 'according to your instruments',
  fleet: 'going by the courses of the fleet',
  track: 'going by your tacks',
  manual: 'as you entered it',
  observed: 'as you marked it',
  marine: 'according to the weather model',
  estimated: 'estimated from your track',
};

export function describeWind({ wind }: Conditions): string {
  if (!wind)
    return 'This session has no wind. Set it with Edit wind, and I can judge your legs, tacks and gybes.';
  const speed = wind.twsKn === null ? 'of unknown strength' : formatKnots(wind.twsKn);
  return `The wind was ${speed} from ${formatDegrees(wind.twdDeg)}, ${WIND_SOURCE_TEXTS[wind.source]}.`;
}

export function describeShifts({ shiftRangeDeg }: Conditions): string {
  if (shiftRangeDeg === null) return '';
  return `Going by your close-hauled courses, the wind swung through about ${formatDegrees(shiftRangeDeg)}.`;
}

export function describeSea({ waveHeightM, currentSpeedKn, currentDirDeg }: Conditions): string {
  if (waveHeightM === null && currentSpeedKn === null) {
    return 'This session has no wave or current data, so I cannot say. The Conditions tab shows whether any is available.';
  }
  const set = currentDirDeg === null ? '' : ` setting towards ${formatDegrees(currentDirDeg)}`;
  const figures = joinPhrases([
    waveHeightM !== null && `waves of ${waveHeightM.toFixed(1)} m`,
    currentSpeedKn !== null && `a current of ${formatKnots(currentSpeedKn)}${set}`,
  ]);
  return `The weather model gives ${figures}. That is modelled, not measured on your boat.`;
}
