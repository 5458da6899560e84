import type { Leg } from '../../legs/types';
import { calculateMean, clampValue } from '../../math';
import type { RaceReport } from '../../report/types';
import { calculateBowLineOffset } from '../../start/startReport';
import type { LineReport, OrientedLine } from '../../start/types';
import type { Sample } from '../../track/sample';
import { sliceAround } from '../../track/timeSeries';
import type { LossKind } from '../causes';
import type { Cost, LossEvent } from '../types';
import { createCostFromMetres, createCostFromSeconds } from './costs';

/** A boat this near the line is on it, within the GPS error of the pings and of its position. */
export const LINE_TOLERANCE_M = 5;
/** A smaller bias is within the error of the wind direction. */
const MIN_BIAS_DEG = 6;
const MAX_RETURN_DURATION_S = 180;
const ACCELERATION_DURATION_S = 20;

interface StartCost extends Cost {
  kind: LossKind;
}

/** Returns the seconds from the gun until a boat that was over is behind the line again. */
function measureReturnS(
  line: OrientedLine,
  gunT: number,
  samples: Sample[],
  bowOffsetM: number,
): number | null {
  const returnSample = sliceAround(samples, gunT, 0, MAX_RETURN_DURATION_S).findLast(
    (sample) => calculateBowLineOffset(line, sample, bowOffsetM).distanceM >= 0,
  );
  return returnSample ? (returnSample.t - gunT) / 1000 : null;
}

function measureDelay(
  { gunT, line, start }: RaceReport,
  leg: Leg,
  samples: Sample[],
): StartCost | null {
  if (!line || !start?.line) return null;
  const { distanceM, lateS, twdDeg } = start.line;
  if (distanceM < 0) {
    const returnS = measureReturnS({ ...line, twdDeg }, gunT, samples, start.bowOffsetM);
    return returnS === null ? null : { kind: 'earlyStart', ...createCostFromSeconds(returnS, leg) };
  }
  if (distanceM <= LINE_TOLERANCE_M || lateS === null) return null;
  return { kind: 'lateStart', lostM: distanceM, lostS: lateS };
}

function measureWrongEnd(line: LineReport, leg: Leg): StartCost | null {
  const { bias, advantageM, fractionFromPin, lateS } = line;
  if (bias.biasDeg < MIN_BIAS_DEG || lateS === null) return null;
  const fraction = bias.favoured === 'pin' ? fractionFromPin : 1 - fractionFromPin;
  return {
    kind: 'wrongEnd',
    ...createCostFromMetres(advantageM * clampValue(fraction, 0, 1), leg),
  };
}

function measureAcceleration(
  samples: Sample[],
  settledSogKn: number | null,
  leg: Leg,
): StartCost | null {
  const sogKn = calculateMean(samples, (sample) => sample.sogKn);
  if (sogKn === null || settledSogKn === null || sogKn >= settledSogKn) return null;
  const lostS = (1 - sogKn / settledSogKn) * ACCELERATION_DURATION_S;
  return { kind: 'slowStart', ...createCostFromSeconds(lostS, leg) };
}

/** A detected gun is the time of the boat's own acceleration, so it shows no loss. */
export function isStartMeasurable({ source, start, legs }: RaceReport): boolean {
  return source === 'recorded' && start !== null && legs.length > 0;
}

/** Measures the delay in crossing the line, the position along it, and the speed after crossing. */
export function measureStartLosses(race: RaceReport, samples: Sample[]): LossEvent[] {
  const { gunT, start } = race;
  if (!start || !isStartMeasurable(race)) return [];
  const [leg] = race.legs;
  const delay = measureDelay(race, leg, samples);
  const crossingT = gunT + (delay?.lostS ?? 0) * 1000;
  const accelerationSamples = sliceAround(samples, crossingT, 0, ACCELERATION_DURATION_S);
  return [
    delay,
    start.line && measureWrongEnd(start.line, leg),
    measureAcceleration(accelerationSamples, start.settledSogKn, leg),
  ]
    .filter((cost) => cost !== null)
    .filter(({ lostS }) => lostS >= 1)
    .map((cost) => ({
      ...cost,
      legIndex: leg.index,
      t: gunT,
      startT: gunT,
      endT: crossingT + ACCELERATION_DURATION_S * 1000,
      avoidableS: cost.lostS,
    }));
}
