import type {
  LineEnds,
  Manoeuvre,
  Position,
  TackSide,
  TrackPoint,
  WindRecord,
} from '@luffline/core';

/** Mistakes that the simulated sailor makes on every beat. */
export interface SimulationFaults {
  /** Tacks that start on this side lose over half of their speed and recover slowly. */
  slowTacksFrom?: TackSide | 'both';
  /** Added to the polar's best upwind angle. */
  sailingLowDeg?: number;
  /** The angle, seen from the windward mark, by which the boat passes the layline. */
  overstandDeg?: number;
}

export interface SimulationOptions {
  /** Selects the steering, the quality of each turn and the sensor noise, but not the wind. */
  seed: number;
  /** Epoch milliseconds of the first track point. */
  startT: number;
  /** The middle of the start line. */
  origin: Position;
  /** The mean wind direction, with which the course is aligned. */
  twdDeg: number;
  /** The mean wind speed. */
  twsKn: number;
  /** Equals the number of track points. */
  durationS: number;
  /** The mean boat speed in steady sailing, as a fraction of `SIMULATOR_POLAR`. */
  speedFactor: number;
  faults: SimulationFaults;
  /** Where the boat is at the gun. By default it is on the line, near the committee boat. */
  gunPoint?: CoursePoint;
}

export type TrueManoeuvre = Pick<Manoeuvre, 'type' | 't' | 'fromSide'>;

export type MarkName = 'windward' | 'leeward';

export interface MarkRounding {
  mark: MarkName;
  t: number;
}

export interface Simulation {
  /** One point a second, with sensor noise. */
  trackPoints: TrackPoint[];
  /** The wind at each track point. */
  trueWind: WindRecord[];
  /** The record that a sailor would enter by hand. */
  meanWind: WindRecord;
  manoeuvres: TrueManoeuvre[];
  roundings: MarkRounding[];
  marks: Record<MarkName, Position>;
  startLine: LineEnds;
  gunT: number;
}

/** Metres from the middle of the start line, as seen when looking into the mean wind. */
export interface CoursePoint {
  rightM: number;
  upwindM: number;
}

/** The wind relative to the course. */
export interface CourseWind {
  /** Positive when the wind has veered from its mean direction. */
  shiftDeg: number;
  twsKn: number;
}

/** The boat's true state in one second. */
export interface BoatState extends CoursePoint {
  /** Positive on port tack. */
  twaDeg: number;
  speedKn: number;
}
