import type { ManoeuvreType } from '../../manoeuvres/types';
import type { TackSide } from '../../wind/types';

interface ManoeuvreEvidence {
  type: ManoeuvreType;
  /** The number of slow manoeuvres. `speedKeptPct` is their mean. */
  count: number;
  speedKeptPct: number;
}

interface PointingEvidence {
  tackCount: number;
  /** Over the ground, as `twaDeg` is. */
  speedKn: number;
  twaDeg: number;
  targetTwaDeg: number;
}

type Evidence =
  | ({ kind: 'slowManoeuvres'; recoveryS: number } & ManoeuvreEvidence)
  | ({ kind: 'slowDirection'; toSide: TackSide; otherSpeedKeptPct: number } & ManoeuvreEvidence)
  | ({ kind: 'sailingLow' | 'pinching' } & PointingEvidence)
  | { kind: 'slowSide'; side: TackSide; tackCount: number; speedKn: number; otherSpeedKn: number }
  | { kind: 'headedTack'; tackCount: number; liftDeg: number }
  | { kind: 'excessHeel'; heelDeg: number; otherHeelDeg: number; speedLossKn: number };

/**
 * A habit and its evidence. `lostM` is an estimate that ranks it. It overlaps the measured losses,
 * so it is never added to them.
 */
export type Finding = Evidence & { lostM: number };

export type CheckResult = Finding | 'noFault' | 'insufficientData';
