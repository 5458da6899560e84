import { median } from 'simple-statistics';

import type { LocalProjection } from '../../geometry';
import { MINUTE_MS } from '../../math';
import type { Steps } from '../../steps/runToCompletion';
import { getDurationMs } from '../../track/timeSeries';
import { calculateMedianPoint, findGunPosition, findPathPosition, measureDistanceM } from '../path';
import { correctCourse } from './correctCourse';
import { detectCourse } from './detectCourse';
import { hasReachedLine, doesTrackContinue } from './finish';
import { listPasses } from './passes';
import { excludePowerboats } from './powerboats';
import { selectGunT, type StartCandidate } from './starts';
import type { RaceEntry, FoundRace, TimedEntry, Waypoint } from './types';

/**
 * A race course returns to its start or to an earlier mark, to within this fraction of its longest
 * leg. Boats that follow a channel together do not.
 */
const MAX_RETURN_DISTANCE_RATIO = 0.2;
/** A smaller fraction of finishers indicates a wrongly detected finish, and not retirements. */
const MIN_FINISHER_FRACTION = 2 / 3;
/** A shorter race can have legs that are too short for one track to show. */
const SHORT_RACE_DURATION_MS = 20 * MINUTE_MS;

export function createTimedEntry(
  { boat, ownRace }: RaceEntry,
  gunT: number,
  course: Waypoint[],
): TimedEntry {
  const passes = listPasses(boat.path, findGunPosition(boat.path, gunT), course);
  return { boat, ownRace, passes, startT: gunT, endT: passes.at(-1)?.t ?? gunT };
}

function* createFoundRace(
  entries: RaceEntry[],
  gunT: number,
  course: Waypoint[],
): Steps<FoundRace> {
  yield;
  const timedEntries = entries.map((entry) => createTimedEntry(entry, gunT, course));
  yield;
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

export function isClosedCourse({ gunT, course, entries }: FoundRace): boolean {
  const start = calculateMedianPoint(entries.map(({ boat }) => findPathPosition(boat.path, gunT)));
  const points = [start, ...course.map(({ buoys }) => buoys[0])];
  const maxDistanceM = Math.max(...course.map(({ legM }) => legM)) * MAX_RETURN_DISTANCE_RATIO;
  return points.some((point, index) =>
    points.slice(index + 2).some((later) => measureDistanceM(point, later) <= maxDistanceM),
  );
}

function isShortRace(entries: RaceEntry[]): boolean {
  const durationsMs = entries.flatMap(({ ownRace }) =>
    ownRace ? getDurationMs(ownRace.timeRange) : [],
  );
  return durationsMs.length > 0 && median(durationsMs) < SHORT_RACE_DURATION_MS;
}

/** Removes the marks and the finish that the boat's own track shows, except a finish that the sailor set. */
function omitOwnCourse({ boat, ownRace }: RaceEntry): RaceEntry {
  return { boat, ownRace: ownRace?.finishSource === 'sailor' ? { ...ownRace, marks: [] } : null };
}

/**
 * A short race takes its course from the boats' common turns alone, if that explains more legs and
 * ends before `nextGunT`.
 */
function* estimateRace(candidates: StartCandidate[], nextGunT: number): Steps<FoundRace> {
  const gunT = selectGunT(candidates);
  const race = yield* createFoundRace(candidates, gunT, yield* detectCourse(candidates, gunT));
  if (!isShortRace(candidates)) return race;
  const turnRace = yield* createFoundRace(
    candidates,
    gunT,
    yield* detectCourse(candidates.map(omitOwnCourse), gunT),
  );
  if (listFinishers(turnRace).some(({ endT }) => endT > nextGunT)) return race;
  return countFinishersLegs(turnRace) > countFinishersLegs(race) && isClosedCourse(turnRace)
    ? turnRace
    : race;
}

/** Prefers the boats that crossed the line, because one that stopped just before it may have retired. */
function selectFinisherCandidates(candidates: StartCandidate[], race: FoundRace): StartCandidate[] {
  const finishers = listFinishers(race);
  const lastIndex = race.course.length - 1;
  const arrivals = finishers.filter(({ passes }) =>
    hasReachedLine(passes[lastIndex], race.course[lastIndex]),
  );
  const certainFinishers = arrivals.filter(({ boat, passes }) =>
    doesTrackContinue(boat, passes[lastIndex]),
  );
  const entries = [certainFinishers, arrivals, finishers].find(
    ({ length }) => length >= candidates.length * MIN_FINISHER_FRACTION,
  );
  return entries
    ? candidates.filter((candidate) => entries.some(({ boat }) => boat === candidate.boat))
    : candidates;
}

/** The boats that finished define the gun and the course, so that the others cannot move a mark. */
export function* detectRace(
  candidates: StartCandidate[],
  projection: LocalProjection,
  nextGunT = Infinity,
): Steps<FoundRace> {
  let race = yield* estimateRace(candidates, nextGunT);
  const finisherCandidates = selectFinisherCandidates(candidates, race);
  if (finisherCandidates.length < candidates.length)
    race = yield* estimateRace(finisherCandidates, nextGunT);
  const { gunT } = race;
  // The first boat's corrections take precedence, so they are applied last.
  const course = candidates.reduceRight(
    (corrected, { boat }) => correctCourse(corrected, boat, gunT, projection),
    race.course,
  );
  return yield* createFoundRace(candidates, gunT, course);
}
