import type { Position } from '../geometry';
import type { LegName } from '../legs/types';
import type { RaceSource, SharedRace } from '../races/types';
import type { StartLine } from '../start/types';
import type { Sample } from '../track/sample';
import type { TimeRange } from '../track/types';
import type { WindPoint } from '../wind/types';

/** What a fleet adds to the input of one member's analysis. It is empty if the wind is unknown. */
export interface FleetInput {
  fleetWindSeries?: WindPoint[];
  sharedRaces?: SharedRace[];
}

export interface PlannedEntry {
  sessionId: string;
  race: SharedRace;
  /** The end of each leg that the boat completed. */
  legEndTs: number[];
  hasFinished: boolean;
}

/** The shared wind and races of sessions that overlap in time and position. */
export interface FleetPlan {
  sessionIds: string[];
  windSeries: WindPoint[];
  /** The entries of each race, in gun order. A race may have a single one. */
  races: PlannedEntry[][];
  /** The sessions that started and did not round the first mark. Indexed like `races`. */
  firstLegRetirementIds: string[][];
}

/** A boat at the gun. */
export interface BoatStart {
  sogKn: number | null;
  /** Behind the line. Negative when the boat was over. */
  distanceM: number;
  /** From the gun to the crossing. */
  lateS: number | null;
  /** 0 at the pin and 1 at the committee boat. Null if too few boats show an inferred line's ends. */
  fractionFromPin: number | null;
}

/** Looking along a leg towards its mark. */
export type CourseSide = 'left' | 'middle' | 'right';

/** The values of a leg that `calculateLegGains` compares. */
export interface LegPerformance {
  durationS: number;
  /** From the gun to the line on the first leg, and 0 on the others. */
  startLossS: number;
  manoeuvreLossS: number;
  /** Over the ground. The first leg's begins at the line. */
  sailedM: number;
}

/** One boat on one leg. `endT` is its rounding of the leg's mark, or its finish. */
export interface BoatLeg extends TimeRange, LegPerformance {
  /** At `endT`. 1 is the leader. */
  rank: number;
  /** Behind the leader at `endT`. */
  gapS: number;
  /** Positive for places gained. Null on the first leg. */
  rankGain: number | null;
  /** `distanceNm`, `avgSogKn` and `avgVmgKn` equal those of the leg in the boat's own report. */
  distanceNm: number;
  avgSogKn: number | null;
  avgVmgKn: number | null;
  manoeuvreCount: number;
  /** The mean distance from the straight line between the leg's ends. Positive is right. */
  lateralOffsetM: number;
}

export interface BoatResult {
  sessionId: string;
  /** `rank`, `finishT` and `gapS` are null for a boat that retired or whose track ends early. */
  rank: number | null;
  finishT: number | null;
  /** Behind the winner. */
  gapS: number | null;
  /** Null if the track has no fix at the gun. */
  start: BoatStart | null;
  /** The legs that the boat completed, indexed like those of its race. */
  legs: BoatLeg[];
}

export interface SideGroup {
  side: CourseSide;
  sessionIds: string[];
  medianDurationS: number;
}

/** The boats of a beat, divided by how far left or right of each other they sailed. */
export interface BeatSides {
  /** From left to right. A small fleet has no middle. */
  groups: SideGroup[];
  /** Null if the boats' differences in speed could explain `advantageS`. */
  favouredSide: 'left' | 'right' | null;
  /** The difference between the median durations of the left and right groups. */
  advantageS: number;
}

export interface FleetLeg {
  name: LegName;
  /** The middle of the line, mark or gate at each end. */
  from: Position;
  to: Position;
  /** The mean while the fleet sailed the leg. */
  twdDeg: number;
  /** Null except on a beat on which the boats separated. */
  sides: BeatSides | null;
}

interface FleetMark {
  /** 1 for the first mark of the race. */
  number: number;
  /** One position, or two for a gate. */
  positions: Position[];
}

export interface FleetRace {
  /** As in each boat's own report. Classes that race separately each have a race 1. */
  number: number;
  source: RaceSource;
  /** Equals the `gunT` of this race in each boat's own report. */
  gunT: number;
  /** From the gun until the last boat finished. */
  timeRange: TimeRange;
  line: StartLine;
  /** Nobody placed `line`, so it runs through the front row of boats at the gun. */
  isLineInferred: boolean;
  /** Without the start and the finish. */
  marks: FleetMark[];
  /** Leg `index` ends at mark `index`, and the last leg at the finish. */
  legs: FleetLeg[];
  /** At least two, in finishing order. Those that did not finish are last. */
  boats: BoatResult[];
}

/** Everything that is derived from boats that sailed together. Plain JSON. */
export interface FleetReport {
  /** One point a minute. Empty if the wind is unknown. */
  windSeries: WindPoint[];
  /** Empty for boats that only trained together. */
  races: FleetRace[];
}

export type GainReference = 'median' | 'winner' | { sessionId: string };

export const GAIN_CAUSES = ['start', 'manoeuvres', 'distance', 'speed'] as const;

export type GainCause = (typeof GAIN_CAUSES)[number];

/** Seconds gained on the reference over one leg. Negative is a loss. */
export interface LegGain {
  gainS: number;
  /** These sum to `gainS`. */
  gainsByCauseS: Record<GainCause, number>;
}

/** A boat's samples with their wind, downsampled so that a whole fleet fits in memory. */
export interface FleetTrack {
  sessionId: string;
  samples: Sample[];
}
