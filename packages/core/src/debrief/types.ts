import type { LegName } from '../legs/types';
import type { ManoeuvreType } from '../manoeuvres/types';
import type { MarineRecord } from '../marine/types';
import type { SessionMeasurements } from '../report/types';
import type { TimeRange } from '../track/types';
import type { TackSide } from '../wind/types';
import type { CheckName, LossCause, LossKind } from './causes';
import type { Finding } from './findings/types';

/** Metres along the course, and the time that they took. A negative value is a gain. */
export interface Cost {
  lostM: number;
  lostS: number;
}

/** One loss at one time, such as a tack or a slow period. */
export interface LossEvent extends Cost, TimeRange {
  kind: LossKind;
  legIndex: number;
  /** The moment to show, such as the time of a tack. */
  t: number;
  /** The part of `lostS` that the reference would not have lost. */
  avoidableS: number;
}

/** The reference for boat speed in one boat's own track. */
export interface OwnReference {
  kind: 'polar' | 'own';
  /** An instrument logged the wind speed, so lulls are not counted as losses. */
  hasLoggedWind: boolean;
}

export interface FleetReference {
  kind: 'fleet';
  /** `boat` is the other boat of a pair. */
  basis: 'median' | 'boat';
  /** Includes the sailor's boat. */
  boatCount: number;
}

export type Reference = OwnReference | FleetReference;

/** What the analysis measures for the debrief. It is stored, and covers the whole session. */
export interface SessionReview {
  reference: OwnReference;
  /** In time order. */
  events: LossEvent[];
  /** In descending order of `lostM`. */
  findings: Finding[];
  /** The checks that had too little data to run. */
  skippedChecks: CheckName[];
}

/** The side that the boat took on a beat where the left or the right was clearly faster. */
export interface SideChoice {
  side: 'left' | 'right';
  /** The median time by which the boats on `side` beat those on the other. Negative if they lost. */
  gainS: number;
}

/** One leg against the fleet. Each cause is in seconds, and negative for a gain. */
export interface FleetLegLoss extends TimeRange {
  startS: number;
  manoeuvresS: number;
  distanceS: number;
  speedS: number;
  sideChoice: SideChoice | null;
}

export interface FleetComparison extends Omit<FleetReference, 'kind'> {
  /** Each time range is the sailor's own, from mark to mark. */
  legs: FleetLegLoss[];
}

/** `free` has the losses from speed, tacks and gybes, and no finding, observation or practice. */
export type DebriefTier = 'free' | 'pro';

export interface DebriefOptions {
  /** It is the reference if it covers every race of the report. */
  fleet?: FleetComparison | null;
  /** In time order. A finding that their current explains is dropped. */
  marineRecords?: MarineRecord[];
  /** Defaults to `pro`. */
  tier?: DebriefTier;
}

export interface LegLabel {
  index: number;
  name: LegName;
  /** Null unless the debrief covers several races. */
  raceNumber: number | null;
}

export interface CauseCost extends Cost {
  cause: LossCause;
}

export interface LossPart extends Cost {
  kind: LossKind;
  count: number;
}

/** The net loss from one cause. */
export interface Loss extends CauseCost {
  avoidable: Cost;
  /** In descending order of `lostS`. */
  parts: LossPart[];
  worstLeg: LegLabel & Cost;
}

export interface LegLoss extends LegLabel, Cost {
  /** In descending order of `lostS`. */
  causes: CauseCost[];
}

export interface SideResult<Kind> extends SideChoice {
  kind: Kind;
  leg: LegLabel;
}

export type Strength =
  | SideResult<'favouredSide'>
  | { kind: 'gain'; cause: LossCause; gainS: number }
  | { kind: 'goodStart'; raceNumber: number | null; sogKn: number }
  | { kind: 'goodManoeuvres'; type: ManoeuvreType; count: number; totalCount: number }
  | { kind: 'bestManoeuvre'; type: ManoeuvreType; speedKeptPct: number; leg: LegLabel }
  | { kind: 'goodLaylines' | 'cleanRoundings'; count: number; totalCount: number };

/** A fact about the day, which is not added to the losses. */
export type Observation =
  | SideResult<'unfavouredSide'>
  | { kind: 'sideDifference'; slowSide: TackSide; speedKn: number; otherSpeedKn: number }
  /** `distanceM` is behind the line at the gun, and negative when over it. */
  | { kind: 'missedLine'; raceNumber: number | null; distanceM: number };

export interface LossPractice {
  /** `ownTrack` is a loss measured without the fleet, for a boat that lost nothing clear to it. */
  source: 'loss' | 'ownTrack';
  kind: LossKind;
  avoidable: Cost;
}

export type Practice =
  | LossPractice
  | { source: 'courseSide'; worstBeat: SideResult<'unfavouredSide'>; avoidable: Cost }
  | { source: 'finding'; finding: Finding };

/** The losses that the boat's track shows without its fleet. */
export interface OwnTrackLosses {
  reference: OwnReference;
  losses: Loss[];
}

/** Numbers and enums only, with no time or position, so that the coach may receive all of it. */
export interface Debrief {
  reference: Reference;
  /** The sum of `losses` and `gains`, which is also the sum of `legs`. */
  total: Cost;
  /** In descending order of `lostS`, except that a loss that may be lulls is last. */
  losses: Loss[];
  /**
   * Null unless the boat lost to its fleet on fewer than two causes. It omits the cause in `losses`,
   * and is no part of `total`, because the times against the fleet already include it.
   */
  ownTrack: OwnTrackLosses | null;
  /** The causes with a negative net cost, largest gain first. */
  gains: CauseCost[];
  /** In the order sailed. A leg without a loss or a gain is absent. */
  legs: LegLoss[];
  /** Habits over the whole session, even in the debrief of one race. */
  findings: Finding[];
  strengths: Strength[];
  observations: Observation[];
  /** Null without a loss or a finding. */
  practice: Practice | null;
  skippedChecks: CheckName[];
}

export interface DebriefWithEvents {
  debrief: Debrief;
  /** The events behind `debrief`, in descending order of `lostS`. */
  events: LossEvent[];
}

/** Everything that Session Summary shows. Plain JSON, of a size that suits storing. */
export interface SessionReport extends SessionMeasurements {
  /** The input of `createDebrief`. */
  review: SessionReview;
}
