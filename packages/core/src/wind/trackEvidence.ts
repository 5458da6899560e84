import { calculateSeparationDeg } from '../geometry';
import { mapInSteps, runInSequence, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { joinRuns } from '../track/timeSeries';
import { MIN_SAILING_SPEED_KN } from '../track/velocity';
import { countSamplesIn, createMotionSamples, type MotionSample } from './motionSamples';
import { findTurns, type Turn } from './turns';

const STRAIGHT_RADIUS_S = 15;
const MAX_STRAIGHT_DEVIATION_DEG = 20;

/** What a track shows of the wind, measured without knowing it. */
export interface TrackEvidence {
  motions: MotionSample[];
  /** The samples in which the boat is under way and holds its course. */
  straightMotions: Set<MotionSample>;
  turns: Turn[];
}

function selectStraightMotions(motions: MotionSample[]): MotionSample[] {
  const offset = countSamplesIn(motions, STRAIGHT_RADIUS_S);
  const isAligned = (motion: MotionSample, other?: MotionSample): boolean =>
    other !== undefined &&
    calculateSeparationDeg(motion.headingDeg, other.headingDeg) < MAX_STRAIGHT_DEVIATION_DEG;
  return motions.filter(
    (motion, index) =>
      motion.speedKn >= MIN_SAILING_SPEED_KN &&
      isAligned(motion, motions[index - offset]) &&
      isAligned(motion, motions[index + offset]),
  );
}

export function* measureTrackEvidence(segments: Sample[][]): Steps<TrackEvidence> {
  const motionsBySegment = yield* mapInSteps(segments, createMotionSamples);
  const turnsBySegment = yield* runInSequence(
    segments.map((segment, index) => findTurns(segment, motionsBySegment[index])),
  );
  yield;
  return {
    motions: joinRuns(motionsBySegment),
    straightMotions: new Set(joinRuns(motionsBySegment.map(selectStraightMotions))),
    turns: joinRuns(turnsBySegment),
  };
}
