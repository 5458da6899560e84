import { calculateSeparationDeg } from '../geometry';
import type { Sample } from '../track/sample';
import { joinRuns } from '../track/timeSeries';
import { MIN_SAILING_SPEED_KN } from '../track/velocity';
import { countStepsIn, measureSteps, type Step } from './steps';
import { findTurns, type Turn } from './turns';

const STRAIGHT_RADIUS_S = 15;
const MAX_STRAIGHT_DEVIATION_DEG = 20;

/** What a track shows of the wind, measured without knowing it. */
export interface TrackEvidence {
  steps: Step[];
  /** The steps in which the boat is under way and holds its course. */
  straightSteps: Set<Step>;
  turns: Turn[];
}

function selectStraightSteps(steps: Step[]): Step[] {
  const offset = countStepsIn(steps, STRAIGHT_RADIUS_S);
  const isAligned = (step: Step, other?: Step): boolean =>
    other !== undefined &&
    calculateSeparationDeg(step.headingDeg, other.headingDeg) < MAX_STRAIGHT_DEVIATION_DEG;
  return steps.filter(
    (step, index) =>
      step.speedKn >= MIN_SAILING_SPEED_KN &&
      isAligned(step, steps[index - offset]) &&
      isAligned(step, steps[index + offset]),
  );
}

export function measureTrackEvidence(segments: Sample[][]): TrackEvidence {
  const stepsBySegment = segments.map(measureSteps);
  return {
    steps: joinRuns(stepsBySegment),
    straightSteps: new Set(joinRuns(stepsBySegment.map(selectStraightSteps))),
    turns: segments.flatMap((segment, index) => findTurns(segment, stepsBySegment[index])),
  };
}
