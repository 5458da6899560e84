import { modeFast } from 'simple-statistics';

import type { LocalProjection } from '../geometry';
import { createRaceLegs } from '../legs/createLegs';
import { resolveMarksInSteps } from '../races/resolveMarks';
import { resolveRaces } from '../races/resolveRaces';
import type { LegKind } from '../races/types';
import { runInSequence, type Steps } from '../steps/runToCompletion';
import { isRaceRecorded, haveCommonBoat } from './course/findFleetRaces';
import type { FoundRace, TimedEntry } from './course/types';
import type { PlannedEntry } from './types';

/** A leg's kind is the most common one among this many boats. */
const NAMING_BOAT_COUNT = 3;

function* createPlannedEntry(
  race: FoundRace,
  { boat, ownRace, passes, endT }: TimedEntry,
  number: number,
  { unproject }: LocalProjection,
): Steps<PlannedEntry> {
  const { gunT, course, entries } = race;
  const { sessionId, samples, input } = boat;
  const { markCorrections = [] } = input;
  if (ownRace && course.length === 0) {
    const marks = yield* resolveMarksInSteps(samples, ownRace.timeRange, markCorrections);
    return {
      sessionId,
      race: { ...ownRace, number, marks },
      legEndTs: [...marks.map(({ t }) => t), ownRace.finishT],
      hasFinished: true,
    };
  }
  // Whole seconds from the gun make the times, gaps and gains that are shown add up exactly.
  const roundTime = (t: number): number => gunT + 1000 * Math.round((t - gunT) / 1000);
  const hasFinished = passes.length === course.length;
  // Finishers are all timed at one line, however late a sailor stopped the timer.
  const isSailorFinish =
    !hasFinished && ownRace?.finishSource === 'sailor' && ownRace.finishT > endT;
  const finishT = isSailorFinish ? ownRace.finishT : roundTime(endT);
  const marks = passes.slice(0, course.length - 1).map(({ t, buoy }, index) => ({
    ...unproject(buoy),
    t: roundTime(t),
    number: index + 1,
    positions: course[index].buoys.map(unproject),
    correctionId: markCorrections.find(({ id }) => id === course[index].correctionId)?.id ?? null,
  }));

  return {
    sessionId,
    legEndTs: passes.map(({ t }) => roundTime(t)),
    hasFinished,
    race: {
      id: ownRace?.source === 'recorded' ? ownRace.id : `detected-${gunT}`,
      number,
      source: isRaceRecorded(race) ? 'recorded' : 'detected',
      gunT,
      finishT,
      finishSource: isSailorFinish ? 'sailor' : 'detected',
      line: entries.find((entry) => entry.ownRace?.line)?.ownRace?.line ?? null,
      marks: marks.filter(({ t }) => t < finishT),
    },
  };
}

/** `planned` is indexed like `entries`. */
function* selectLegKinds(entries: TimedEntry[], planned: PlannedEntry[]): Steps<LegKind[]> {
  const length = Math.max(...planned.map(({ legEndTs }) => legEndTs.length));
  const kindLists = Array.from({ length }, (): LegKind[] => []);
  for (const [index, { race, legEndTs }] of planned.entries()) {
    if (kindLists.every((kinds) => kinds.length >= NAMING_BOAT_COUNT)) break;
    const { samples } = entries[index].boat;
    const resolvedRaces = resolveRaces(samples, { sharedRaces: [race] });
    for (const { endT, name } of yield* createRaceLegs(samples, resolvedRaces)) {
      kindLists[legEndTs.indexOf(endT)]?.push(name.kind);
    }
  }
  return kindLists.map((kinds) => (kinds.length > 0 ? modeFast(kinds) : 'reach'));
}

/** Returns each boat's part in each of `races`. A race is numbered after those that its boats sailed. */
export function* createPlannedRaces(
  races: FoundRace[],
  projection: LocalProjection,
): Steps<PlannedEntry[][]> {
  const numbers: number[] = [];
  const plannedRaces: PlannedEntry[][] = [];
  for (const race of races) {
    const number =
      1 + Math.max(0, ...numbers.filter((_, index) => haveCommonBoat(race, races[index])));
    numbers.push(number);
    const planned = yield* runInSequence(
      race.entries.map((entry) => createPlannedEntry(race, entry, number, projection)),
    );
    const legKinds = yield* selectLegKinds(race.entries, planned);
    plannedRaces.push(planned.map((entry) => ({ ...entry, race: { ...entry.race, legKinds } })));
  }
  return plannedRaces;
}
