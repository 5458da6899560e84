import { measureBeats, type BeatInput } from '../legs/beats';
import { splitSegments } from '../track/timeSeries';
import { UNBOUNDED_TIME_RANGE } from '../track/types';
import { measureCloseHauledWind } from './closeHauledWind';
import { analyzeShifts } from './shifts';
import type { ShiftAnalysis, WindOrigin } from './types';

export function analyzeBeatShifts(input: BeatInput, { source }: WindOrigin): ShiftAnalysis | null {
  if (source === null) return null;
  const readings = splitSegments(input.samples).flatMap((segment) =>
    measureCloseHauledWind(segment, input.manoeuvres),
  );
  return analyzeShifts(input.samples, readings, measureBeats(input, UNBOUNDED_TIME_RANGE));
}
