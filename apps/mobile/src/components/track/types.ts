import type {
  LineEnds,
  Manoeuvre,
  Position,
  Sample,
  TimeRange,
  TouchedPosition,
  TrackVertex,
} from '@luffline/core';
import type { DerivedValue } from 'react-native-reanimated';

/** `x` increases to the right and `y` downwards. */
export interface Point {
  x: number;
  y: number;
}

export type ColorMetric = 'pctPolar' | 'sog';

export interface DrawnTrack {
  /** At most 2,000 vertices, in time order. */
  vertices: TrackVertex[];
  /** Without a colour, the track is coloured by the view's `colorMetric`. */
  color?: string;
  isDashed?: boolean;
  /** In (0, 1]. Defaults to 1. */
  opacity?: number;
  /** Names a one-colour track in the legend. */
  label?: string;
}

/** A square centred on its position. `value` is in the unit of the view's `colorMetric`. */
export interface ColoredCell extends Position {
  sizeM: number;
  value: number;
}

export interface OverlayLine {
  from: Position;
  to: Position;
  color: string;
  isDashed?: boolean;
  /** A hairline, for a guide that must not compete with the tracks. */
  isThin?: boolean;
  /** Draws an arrowhead at `to`. */
  hasArrowhead?: boolean;
  /** Names the line in the legend. */
  label?: string;
}

export interface OverlayPoint {
  position: Position;
  label: string;
  color: string;
}

/** A race's start line and marks. */
export interface DrawnCourse {
  line: LineEnds | null;
  /** In rounding order. They are numbered from 1. A gate has two `positions`. */
  marks: (Position & { positions?: Position[] })[];
}

/** A point that the sailor can drag. */
export interface MapHandle {
  /** Unique within the view. Screen readers read it. */
  name: string;
  /** The text on the handle: a number or one short word. */
  label: string;
  position: Position;
  /** A handle that this one must not cover. If they are level, `defaultSign` -1 moves this one up. */
  neighbour?: { position: Position; defaultSign: -1 | 1 };
  onDrop(touch: TouchedPosition): void;
}

export interface BoatMarker {
  position: Position;
  /** Null draws a dot in place of a hull. */
  headingDeg: number | null;
  color: string;
  /** Draws the boat smaller and translucent, as a boat that is not highlighted. */
  isMuted?: boolean;
}

/** A boat that is drawn larger, with its name and a longer tail. */
export interface BoatHighlight {
  trackIndex: number;
  name: string;
  color: string;
}

/** Boats that move with a replay. The arrays must keep their identity while it plays. */
export interface Playback {
  /** The time that React renders, which changes a few times a second. */
  t: number;
  /** The time on the screen. It advances on the UI thread, on every frame. */
  liveT: DerivedValue<number>;
  /** Each has at least one sample. */
  tracks: Sample[][];
  highlights: BoatHighlight[];
  /** The tracks that the camera keeps in view. With none, the view does not move. */
  followedIndices: number[];
}

/** The SVG is redrawn only when one of these changes identity, or the viewport moves. */
export interface TrackLayers {
  tracks?: DrawnTrack[];
  cells?: ColoredCell[];
  lines?: OverlayLine[];
  points?: OverlayPoint[];
  course?: DrawnCourse | null;
  manoeuvres?: Manoeuvre[];
  /** Dims the tracks, and hides the manoeuvres, outside this range. No finish is marked. */
  highlightedRange?: TimeRange | null;
  /** Whether the tracks are drawn at all outside `highlightedRange`. Defaults to true. */
  hasDimmedTracks?: boolean;
  /** Whether the start and finish of each track are marked. Defaults to true. */
  hasEndSymbols?: boolean;
}
