import type { PointOfSail, TackSide } from '@luffline/core';

/** Each has an entry in `TOPICS`. */
export const SPECIFIC_SUBJECTS = [
  'tacks',
  'gybes',
  'marks',
  'start',
  'finish',
  'laylines',
  'shifts',
  'courseSide',
  'route',
  'stops',
  'sides',
  'wind',
  'speedByWind',
  'heel',
  'current',
  'waves',
  'causeGroups',
  'fleet',
] as const;

/** These apply only to a question without a specific subject. */
const GENERAL_SUBJECTS = ['legs', 'races', 'eachRace', 'strengths', 'overview'] as const;

export const SUBJECTS = [...SPECIFIC_SUBJECTS, ...GENERAL_SUBJECTS] as const;

export const POINTS_OF_SAIL: PointOfSail[] = ['upwind', 'reach', 'downwind'];

/** In order of precedence: "time lost" is a loss, and "how long to recover" is a recovery. */
export const METRICS = [
  'rank',
  'bias',
  'lineDistance',
  'recovery',
  'grade',
  'entrySpeed',
  'exitSpeed',
  'speedKept',
  'loss',
  'gain',
  'polar',
  'vmg',
  'angle',
  'topSpeed',
  'count',
  'distance',
  'duration',
  'speed',
] as const;

export const RANKINGS = ['best', 'worst', 'most', 'least'] as const;

export const OPERATIONS = [
  ...RANKINGS,
  // "The angle of my best tack" ranks by the usual measure, and only quotes the angle.
  'rankOverall',
  // "My worst manoeuvre" ranks tacks and gybes in one list.
  'rankTogether',
  // "My three worst tacks" lists the items in ranked order.
  'rankAll',
  'compare',
  // "Which beat was slower?" is a comparison that names the worse item.
  'nameWorse',
  // "Who was fastest?" ranks boats, and not the legs or turns of one boat.
  'nameBoat',
  // "How close was the next boat?" is about the boats that finished just ahead and just behind.
  'compareAdjacent',
  'list',
  'trend',
  'spread',
  // "Were my tacks any good?" requests a judgement before the values.
  'assess',
  'advise',
  'explain',
  'define',
] as const;

/** Subjects on which a request holds no data. */
export const UNSUPPORTED_SUBJECTS = [
  'rules',
  'forecast',
  'otherDays',
  'timeOfDay',
  'interval',
  'instant',
  'boatLength',
  'calibration',
  'accuracy',
  'unrelated',
  'smallTalk',
  'crew',
  'instruments',
  'traffic',
  'turnTechnique',
  'steering',
  'setup',
] as const;

export type SpecificSubject = (typeof SPECIFIC_SUBJECTS)[number];
export type Subject = (typeof SUBJECTS)[number];
export type Metric = (typeof METRICS)[number];
export type Ranking = (typeof RANKINGS)[number];
type Operation = (typeof OPERATIONS)[number];
export type UnsupportedSubject = (typeof UNSUPPORTED_SUBJECTS)[number];

/** The meaning of one word or phrase. */
export type Term =
  | Subject
  | Metric
  | Operation
  | UnsupportedSubject
  | PointOfSail
  | TackSide
  | 'wholeSession'
  | 'rival';

/** One numbered item, such as "the second beat", "mark 3" or, in the fleet, "fourth place". */
export interface Reference {
  subject: 'races' | 'legs' | 'marks' | 'tacks' | 'gybes' | 'fleet';
  /** Of a leg, or of the leg that ends at a mark. Null for any. */
  pointOfSail: PointOfSail | null;
  /** 1 is the first, and -1 the last. */
  ordinal: number;
}

/** The independent parts of a question. Each list is empty if the question lacks that part. */
export interface Question {
  subjects: Subject[];
  metrics: Metric[];
  operations: Operation[];
  references: Reference[];
  /** The whole part of the percentage in a question such as "Is 65% speed kept bad?" */
  statedPct: number | null;
  pointsOfSail: PointOfSail[];
  sides: TackSide[];
  /** Overrides the race that is selected in the app. */
  isWholeSession: boolean;
  /** Compares with one boat, and not with the fleet's median. */
  isAboutRival: boolean;
  unsupportedSubject: UnsupportedSubject | null;
  /**
   * Decides the answer if no other part does. `general` has no unknown word, as in "Anything
   * else?". `ownSailing` has some, but asks what the sailor did.
   */
  wording: 'general' | 'ownSailing' | 'unknown';
}
