import { calculateCircularMeanDeg, calculateSeparationDeg, normalizeDeg } from '../geometry';
import { findMaxBy } from '../math';
import { MIN_SAILING_SPEED_KN } from '../track/velocity';
import { countSamplesNear } from './motionSamples';
import type { TrackEvidence } from './trackEvidence';
import { resemblesTack, type Turn } from './turns';

const BIN_COUNT = 72;
const BIN_WIDTH_DEG = 360 / BIN_COUNT;
/** Close-hauled. A heading or a bisector counts more as it nears the wind from this angle. */
const NO_GO_TWA_DEG = 42;
/** Speed is the weakest evidence, because the wind's strength changes it too. */
const SPEED_EVIDENCE_WEIGHT = 0.5;
/** A turn that resembles a tack is sometimes a gybe, in a wind from the opposite direction. */
const GYBE_EVIDENCE_WEIGHT = 0.1;
const MIN_CANDIDATE_SEPARATION_DEG = 60;
/** A board that reaches to and fro spends this much of its straight sailing on each reach. */
const MIN_REACH_FRACTION = 0.4;
const REACH_RADIUS_DEG = 25;
const MIN_REVERSAL_ANGLE_DEG = 180 - 2 * REACH_RADIUS_DEG;
const MIN_REVERSAL_COUNT = 3;

/** The motion samples in which the boat was under way. */
interface MotionSums {
  sampleCount: number;
  straightSampleCount: number;
  speedSumKn: number;
}

interface HeadingBin extends MotionSums {
  headingDeg: number;
}

/** The first bin is centred on `originDeg`. */
function createHeadingBins(evidence: TrackEvidence, originDeg: number): HeadingBin[] {
  const bins = Array.from({ length: BIN_COUNT }, (_, index) => ({
    headingDeg: normalizeDeg(originDeg + index * BIN_WIDTH_DEG),
    sampleCount: 0,
    straightSampleCount: 0,
    speedSumKn: 0,
  }));
  for (const motion of evidence.motions) {
    if (motion.speedKn < MIN_SAILING_SPEED_KN) continue;
    const offsetDeg = normalizeDeg(motion.headingDeg - originDeg);
    const bin = bins[Math.round(offsetDeg / BIN_WIDTH_DEG) % BIN_COUNT];
    bin.sampleCount += 1;
    bin.speedSumKn += motion.speedKn;
    if (evidence.straightMotions.has(motion)) bin.straightSampleCount += 1;
  }
  return bins;
}

function sumBins(bins: HeadingBin[], getWeight: (headingDeg: number) => number): MotionSums {
  const sums = { sampleCount: 0, straightSampleCount: 0, speedSumKn: 0 };
  for (const bin of bins) {
    const weight = getWeight(bin.headingDeg);
    sums.sampleCount += weight * bin.sampleCount;
    sums.straightSampleCount += weight * bin.straightSampleCount;
    sums.speedSumKn += weight * bin.speedSumKn;
  }
  return sums;
}

/** Returns 1 if `directionDeg` is `twdDeg`, falling to 0 at the edge of the no-go zone. */
function calculateNoGoWeight(directionDeg: number, twdDeg: number): number {
  return Math.max(1 - calculateSeparationDeg(directionDeg, twdDeg) / NO_GO_TWA_DEG, 0);
}

/** A boat loses speed turning through the wind, is slow near it, and holds no course into it. */
function scoreDirection(
  twdDeg: number,
  possibleTacks: Turn[],
  bins: HeadingBin[],
  total: MotionSums,
): number {
  let squaredLossSum = 0;
  for (const { bisectorDeg, speedLossFraction } of possibleTacks) {
    const tackWeight = calculateNoGoWeight(bisectorDeg, twdDeg);
    const gybeWeight = calculateNoGoWeight(bisectorDeg + 180, twdDeg) * GYBE_EVIDENCE_WEIGHT;
    squaredLossSum += (tackWeight + gybeWeight) * speedLossFraction ** 2;
  }
  const noGo = sumBins(bins, (headingDeg) => calculateNoGoWeight(headingDeg, twdDeg));
  const meanSpeedKn = total.speedSumKn / total.sampleCount;
  const noGoSpeedKn = noGo.sampleCount > 0 ? noGo.speedSumKn / noGo.sampleCount : meanSpeedKn;
  const noGoFraction = noGo.straightSampleCount / Math.max(total.straightSampleCount, 1);
  return (
    Math.sqrt(squaredLossSum) +
    SPEED_EVIDENCE_WEIGHT * (1 - noGoSpeedKn / meanSpeedKn) -
    noGoFraction
  );
}

/** Returns the two directions abeam of a track that only reaches to and fro, or else null. */
function findBeamDirectionsDeg({ straightMotions, turns }: TrackEvidence): number[] | null {
  const reversals = turns.filter(({ angleDeg }) => Math.abs(angleDeg) >= MIN_REVERSAL_ANGLE_DEG);
  if (reversals.length < MIN_REVERSAL_COUNT) return null;
  const motions = [...straightMotions];
  // Doubling makes opposite headings equal.
  const doubledDeg = calculateCircularMeanDeg(motions.map(({ headingDeg }) => 2 * headingDeg));
  if (doubledDeg === null) return null;
  const reachesDeg = [doubledDeg / 2, doubledDeg / 2 + 180];
  const isReaching = reachesDeg.every(
    (reachDeg) =>
      countSamplesNear(motions, reachDeg, REACH_RADIUS_DEG) >= motions.length * MIN_REACH_FRACTION,
  );
  return isReaching ? reachesDeg.map((reachDeg) => normalizeDeg(reachDeg + 90)) : null;
}

/** Returns the two likeliest wind directions, likelier first, or none for a track without a turn. */
export function listCandidateTwdsDeg(evidence: TrackEvidence): number[] {
  if (evidence.turns.length === 0) return [];
  const beamDirectionsDeg = findBeamDirectionsDeg(evidence);
  if (beamDirectionsDeg) return beamDirectionsDeg;

  // Bins are relative to a turn, so that rotating the track rotates the result exactly.
  const slowestTurn = findMaxBy(evidence.turns, ({ speedLossFraction }) => speedLossFraction);
  const bins = createHeadingBins(evidence, slowestTurn.bisectorDeg);
  const total = sumBins(bins, () => 1);
  const possibleTacks = evidence.turns.filter(resemblesTack);
  const directions = bins.map(({ headingDeg: twdDeg }) => ({
    twdDeg,
    score: scoreDirection(twdDeg, possibleTacks, bins, total),
  }));

  const first = findMaxBy(directions, ({ score }) => score);
  const otherDirections = directions.filter(
    ({ twdDeg }) => calculateSeparationDeg(twdDeg, first.twdDeg) >= MIN_CANDIDATE_SEPARATION_DEG,
  );
  return [first.twdDeg, findMaxBy(otherDirections, ({ score }) => score).twdDeg];
}
