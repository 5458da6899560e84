import type { LocalPoint } from '../../geometry';
import type { ResolvedRace } from '../../races/types';
import type { TimeRange } from '../../track/types';
import type { PathPoint, PathPosition, Turn } from '../path';
import type { DownsampledSession } from '../downsample';

export interface FleetBoat extends DownsampledSession {
  path: PathPoint[];
  turns: Turn[];
}

/** A boat in one race. */
export interface RaceEntry {
  boat: FleetBoat;
  /** The race as the boat's own track shows it. Null if that track alone shows none. */
  ownRace: ResolvedRace | null;
}

/** `from` is the boat's position at its last rounding, or at the gun. */
export interface BoatProgress extends RaceEntry {
  from: PathPosition;
}

/** A mark, a gate or the finish. */
export interface Waypoint {
  /** One point, or two for a gate. */
  buoys: LocalPoint[];
  /** The usual distance sailed from the previous waypoint, which distinguishes the laps. */
  legM: number;
  /** A boat that stays further away has not passed the waypoint. */
  radiusM: number;
  /** Only the finish has one. It is timed where a boat crosses a line square to this course. */
  crossingCourseDeg?: number;
  /** Only an estimated finish has one. A boat that stops this far short of the line has retired. */
  maxShortfallM?: number;
  /** The sailor's correction that placed the waypoint. */
  correctionId?: string;
}

/** A boat at its closest approach to a waypoint. */
export interface Pass extends PathPosition {
  buoy: LocalPoint;
  distanceM: number;
}

/** One boat's pass of a candidate mark. */
export interface Visit extends BoatProgress {
  pass: Pass;
  /** The sharpest turn nearby that is not a tack. */
  turn: Turn | null;
  /** The boat's own track shows a mark nearby. */
  hasOwnMark: boolean;
}

/** An entry that sailed at least the first leg. Its time range ends at its last pass. */
export interface TimedEntry extends RaceEntry, TimeRange {
  passes: Pass[];
}

export interface FoundRace {
  gunT: number;
  /** Empty for the race of a single boat, which its `ownRace` describes. */
  course: Waypoint[];
  entries: TimedEntry[];
}
