import type { SessionAnalysis } from '../analysis/types';
import type { ManoeuvreType } from '../manoeuvres/types';
import type { MarineRecord } from '../marine/types';
import type { PolarGrid } from '../polar/types';
import type { TackSide } from '../wind/types';

export const CHECK_NAMES = [
  'tacks',
  'gybes',
  'pointing',
  'sideSpeed',
  'shifts',
  'laylines',
  'start',
  'heel',
] as const;

export type CheckName = (typeof CHECK_NAMES)[number];

interface ManoeuvreEvidence {
  type: ManoeuvreType;
  /** The number of slow manoeuvres. `speedKeptPct` is their mean. */
  count: number;
  speedKeptPct: number;
}

export interface ManoeuvreComparison extends ManoeuvreEvidence {
  otherSpeedKeptPct: number;
}

type Evidence =
  | ({ kind: 'slowManoeuvres'; recoveryS: number } & ManoeuvreEvidence)
  | ({ kind: 'slowDirection'; toSide: TackSide } & ManoeuvreComparison)
  | ({ kind: 'slowOutliers' } & ManoeuvreComparison)
  | { kind: 'sailingLow' | 'pinching'; tackCount: number; twaDeg: number; targetTwaDeg: number }
  | { kind: 'slowSide'; side: TackSide; tackCount: number; speedKn: number; otherSpeedKn: number }
  | { kind: 'headedTack'; tackCount: number; liftDeg: number }
  | {
      kind: 'overstanding';
      count: number;
      markCount: number;
      excessAngleDeg: number;
      overstoodM: number;
    }
  | { kind: 'lateStart'; count: number; lateS: number }
  | { kind: 'excessHeel'; heelDeg: number; otherHeelDeg: number; speedLossKn: number };

/**
 * A fault and its evidence, as numbers and enums only. `lostM` is the estimated total loss along
 * the wind, which makes findings of different kinds comparable.
 */
export type Finding = Evidence & { lostM: number };

/** The clearest example of a finding. */
export type FindingLink =
  | { target: 'leg'; legIndex: number }
  | { target: 'manoeuvre'; type: ManoeuvreType; t: number }
  | { target: 'start'; gunT: number };

export interface LinkedFinding {
  finding: Finding;
  link: FindingLink;
}

export type CheckResult = LinkedFinding | 'noFault' | 'insufficientData';

export interface ReviewInput {
  analysis: SessionAnalysis;
  polar: PolarGrid | null;
  /** In time order. A finding that their current explains is dropped. */
  marineRecords?: MarineRecord[];
}

export interface SessionReview {
  /** In descending order of `lostM`. */
  findings: LinkedFinding[];
  /** The checks that had too little data to run. */
  skippedChecks: CheckName[];
}
