import type { Position } from '../geometry';
import type { StartLine } from '../start/types';
import type { TimedPosition, TimeRange } from '../track/types';

/** A race whose gun is known: from the timer, from a file, or set by the sailor. */
export interface RaceRecord {
  id: string;
  gunT: number;
  /** Null unless it was recorded. The finish is then detected in the track. */
  finishT: number | null;
  /** When the countdown began. Null for a race that was added afterwards. */
  sequenceStartT: number | null;
  line: StartLine | null;
}

/** A start line, with the time at which it was pinged. */
export interface TimedStartLine extends StartLine {
  t: number;
}

/** The sailor's change to one rounding of a mark. A mark that is rounded twice takes two. */
export interface MarkCorrection {
  id: string;
  /** `moved` and `removed` replace the detected mark that is nearest to `t`. */
  kind: 'added' | 'moved' | 'removed';
  /** The `t` of the detected mark, or for `added`, approximately when the boat passed the mark. */
  t: number;
  /** One position, or two for a gate. Empty for `removed`. */
  positions: Position[];
}

/** Overrides the detection of sailing within its time range. */
export interface PeriodCorrection extends TimeRange {
  isSailing: boolean;
}

/** What is known of the racing besides the track. Each list defaults to empty. */
export interface CourseInput {
  races?: RaceRecord[];
  /** A detected race takes the last line that was pinged before its gun. */
  startLines?: TimedStartLine[];
  /** A detected race is dropped if most of it is within one of these. */
  dismissedRaces?: TimeRange[];
  markCorrections?: MarkCorrection[];
  /** Where two overlap, the later in the list applies. */
  periodCorrections?: PeriodCorrection[];
}

/** A period that no total, manoeuvre, leg or learned polar includes. */
export interface ExcludedPeriod extends TimeRange {
  /** `stationary` is moored or on land. `powered` is towed, motoring or in a vehicle. */
  reason: 'stationary' | 'powered' | 'sailor';
}

export interface Rounding {
  /** The mean from 15 s to 5 s before the mark. */
  entrySpeedKn: number;
  /** The mean from 5 s to 15 s after the mark. */
  exitSpeedKn: number;
  /** Against the steady speeds before and after the mark. Never negative. */
  lostM: number;
  lostS: number;
}

/** One rounding of a mark. `t` is its time, and the position is that of the buoy that was rounded. */
export interface Mark extends TimedPosition {
  /** 1 for the first mark of the race. */
  number: number;
  /** One position, or two for a gate. */
  positions: Position[];
  /** The `MarkCorrection` that placed the mark. Null for a detected mark. */
  correctionId: string | null;
  /** Null if the fixes around the mark are too sparse to measure it. */
  rounding: Rounding | null;
}

export type LegKind = 'beat' | 'reach' | 'run';

export type RaceSource = 'recorded' | 'detected';

export interface ResolvedRace {
  /** The id of the `RaceRecord`, or `detected-` and the gun time. */
  id: string;
  /** 1 for the session's first gun. */
  number: number;
  source: RaceSource;
  gunT: number;
  finishT: number;
  /** From `gunT` to `finishT`. */
  timeRange: TimeRange;
  finishSource: 'sailor' | 'detected' | 'nextSequence' | 'trackEnd';
  line: StartLine | null;
  /** In the order of rounding, without the start and the finish. */
  marks: Mark[];
  /** Set in a fleet's race, so that every boat gives a leg the same name. */
  legKinds?: LegKind[];
}

/** One boat's part in a race that was resolved from its whole fleet. */
export interface SharedRace extends Omit<ResolvedRace, 'timeRange' | 'marks'> {
  marks: Omit<Mark, 'rounding'>[];
}

export interface RaceInput extends CourseInput {
  /** Replaces the races and marks that the track and the other lists would give. */
  sharedRaces?: SharedRace[];
  /** From the receiver forward to the bow, which is what crosses a start line. Defaults to 0. */
  bowOffsetM?: number;
}
