import type { LocalPoint } from '../../geometry';
import type { ResolvedRace } from '../../races/types';
import type { TimeRange } from '../../track/types';
import type { PathPoint, PathPosition, Turn } from '../path';
import type { Survey } from '../survey';

export interface Boat extends Survey {
  path: PathPoint[];
  turns: Turn[];
}

/** A boat in one race. */
export interface Entry {
  boat: Boat;
  /** The race as the boat's own track shows it. Null if that track alone shows none. */
  ownRace: ResolvedRace | null;
}

/** An entry, with the boat as it rounded the last mark, or at the gun. */
export interface Progress extends Entry {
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
  /** Only an estimated finish has one. A boat that turns away further before it has retired. */
  maxShortfallM?: number;
  /** The sailor's correction that placed the waypoint. */
  correctionId?: string;
}

/** A boat at its closest approach to a waypoint. */
export interface Pass extends PathPosition {
  buoy: LocalPoint;
  distanceM: number;
}

/** One boat near a possible mark. */
export interface Visit extends Progress {
  pass: Pass;
  /** The sharpest turn nearby that is not a tack. */
  turn: Turn | null;
  /** The boat's own track shows a mark nearby. */
  hasOwnMark: boolean;
}

/** An entry that sailed at least the first leg. Its time range ends at its last pass. */
export interface TimedEntry extends Entry, TimeRange {
  passes: Pass[];
}

export interface FoundRace {
  gunT: number;
  /** Empty for the race of a single boat, which its `ownRace` describes. */
  course: Waypoint[];
  entries: TimedEntry[];
}
