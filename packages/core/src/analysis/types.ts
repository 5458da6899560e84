import type { SpeedInterval } from '../debrief/losses/speedIntervals';
import type { SessionReport } from '../debrief/types';
import type { PolarGrid } from '../polar/types';
import type { RaceInput } from '../races/types';
import type { Sample } from '../track/sample';
import type { HeadingSource, TrackPoint } from '../track/types';
import type { WindInput } from '../wind/types';

/** The input of an analysis, apart from the track. */
export interface SampleInput extends WindInput, RaceInput {
  polar: PolarGrid | null;
}

export interface SessionInput extends SampleInput {
  trackPoints: TrackPoint[];
  /** Defaults to `course`. */
  headingSource?: HeadingSource;
}

export interface SessionAnalysis {
  report: SessionReport;
  samples: Sample[];
  /** The straight sailing behind the speed losses, indexed like the whole session's legs. */
  speedIntervalsByLeg: SpeedInterval[][];
}
