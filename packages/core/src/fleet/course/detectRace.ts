import { median } from 'simple-statistics';

import type { LocalProjection } from '../../geometry';
import { MINUTE_MS } from '../../math';
import type { Steps } from '../../steps/runToCompletion';
import { getDurationMs } from '../../track/timeSeries';
import { calculateMedianPoint, findGunPosition, findPathPosition, measureDistanceM } from '../path';
import { correctCourse } from './correctCourse';
import { detectCourse } from './detectCourse';
import { hasReachedLine, hasSailedOn } from './finish';
import { listPasses } from './passes';
import { excludePowerboats } from './powerboats';
import { selectGunT, type StartVote } from './starts';
import type { Entry, FoundRace, TimedEntry, Waypoint } from './types';

/** Of the longest leg. A course returns to its start or to a mark, and a channel does not. */
const MAX_RETURN_DISTANCE_RATIO = 0.2;
/** With fewer finishers, the finish is in doubt, and not the other boats. */
const MIN_FINISHER_FRACTION = 2 / 3;
/** A shorter race can have legs that are too short for one track to show. */
const SHORT_RACE_DURATION_MS = 20 * MINUTE_MS;

export function createTimedEntry(
  { boat, ownRace }: Entry,
  gunT: number,
  course: Waypoint[],
): TimedEntry {
  const passes = listPasses(boat.path, findGunPosition(boat.path, gunT), course);
  return { boat, ownRace, passes, startT: gunT, endT: passes.at(-1)?.t ?? gunT };
}

function createFoundRace(entries: Entry[], gunT: number, course: Waypoint[]): FoundRace {
  const timedEntries = entries.map((entry) => createTimedEntry(entry, gunT, course));
  return {
    gunT,
    course,
    entries: excludePowerboats(timedEntries.filter(({ passes }) => passes.length > 0)),
  };
}

function listFinishers({ course, entries }: FoundRace): TimedEntry[] {
  return entries.filter(({ passes }) => passes.length === course.length);
}

function countFinishersLegs(race: FoundRace): number {
  return listFinishers(race).length * race.course.length;
}

export function hasReturn({ gunT, course, entries }: FoundRace): boolean {
  const start = calculateMedianPoint(entries.map(({ boat }) => findPathPosition(boat.path, gunT)));
  const points = [start, ...course.map(({ buoys }) => buoys[0])];
  const maxDistanceM = Math.max(...course.map(({ legM }) => legM)) * MAX_RETURN_DISTANCE_RATIO;
  return points.some((point, index) =>
    points.slice(index + 2).some((later) => measureDistanceM(point, later) <= maxDistanceM),
  );
}

function isShortRace(entries: Entry[]): boolean {
  const durationsMs = entries.flatMap(({ ownRace }) =>
    ownRace ? getDurationMs(ownRace.timeRange) : [],
  );
  return durationsMs.length > 0 && median(durationsMs) < SHORT_RACE_DURATION_MS;
}

/** Of the boat's own race, it keeps only a finish that the sailor set. */
function omitOwnCourse({ boat, ownRace }: Entry): Entry {
  return { boat, ownRace: ownRace?.finishSource === 'sailor' ? { ...ownRace, marks: [] } : null };
}

/**
 * A short race takes its course from the boats' common turns alone, if that explains more legs and
 * ends before `nextGunT`.
 */
function* estimateRace(votes: StartVote[], nextGunT: number): Steps<FoundRace> {
  const gunT = selectGunT(votes);
  const race = createFoundRace(votes, gunT, yield* detectCourse(votes, gunT));
  if (!isShortRace(votes)) return race;
  const turnRace = createFoundRace(
    votes,
    gunT,
    yield* detectCourse(votes.map(omitOwnCourse), gunT),
  );
  if (listFinishers(turnRace).some(({ endT }) => endT > nextGunT)) return race;
  return countFinishersLegs(turnRace) > countFinishersLegs(race) && hasReturn(turnRace)
    ? turnRace
    : race;
}

/** Prefers the boats that crossed the line, because one that stopped just before it may have retired. */
function selectDefiningVotes(votes: StartVote[], race: FoundRace): StartVote[] {
  const finishers = listFinishers(race);
  const lastIndex = race.course.length - 1;
  const arrivals = finishers.filter(({ passes }) =>
    hasReachedLine(passes[lastIndex], race.course[lastIndex]),
  );
  const certainFinishers = arrivals.filter(({ boat, passes }) =>
    hasSailedOn(boat, passes[lastIndex]),
  );
  const entries = [certainFinishers, arrivals, finishers].find(
    ({ length }) => length >= votes.length * MIN_FINISHER_FRACTION,
  );
  return entries ? votes.filter((vote) => entries.some(({ boat }) => boat === vote.boat)) : votes;
}

/** The boats that finished define the gun and the course, so that the others cannot move a mark. */
export function* detectRace(
  votes: StartVote[],
  projection: LocalProjection,
  nextGunT = Infinity,
): Steps<FoundRace> {
  let race = yield* estimateRace(votes, nextGunT);
  const definingVotes = selectDefiningVotes(votes, race);
  if (definingVotes.length < votes.length) race = yield* estimateRace(definingVotes, nextGunT);
  const { gunT } = race;
  // The first boat's corrections take precedence, so they are applied last.
  const course = votes.reduceRight(
    (corrected, { boat }) => correctCourse(corrected, boat, gunT, projection),
    race.course,
  );
  return createFoundRace(votes, gunT, course);
}
