import { createStartReport } from '../start/startReport';
import { runInSequence, runToCompletion, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { getTrackRange, isMostlyWithin, subtractRange } from '../track/timeRanges';
import { joinRuns, sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { detectFinishT, detectRaces, excludeWarmUps } from './detectRaces';
import { foldTrack, splitAtTows, type FoldedPoint } from './foldedTrack';
import { measureRoundings } from './measureRounding';
import { resolveMarksInSteps } from './resolveMarks';
import type { RaceInput, RaceRecord, ResolvedRace, SharedRace } from './types';

/** A race that is detected to end this close to the end of its track was still being sailed. */
const MIN_TIME_AFTER_FINISH_MS = 10_000;
/** In line lengths from the middle of a line. A boat that crossed further out used another line. */
const MAX_LINE_OFFSET = 1;

type RaceTimes = Omit<ResolvedRace, 'number' | 'timeRange' | 'marks'>;

function getTimeRange({ gunT, finishT }: RaceTimes): TimeRange {
  return { startT: gunT, endT: finishT };
}

function* resolveRecordedRace(
  { id, gunT, finishT, line }: RaceRecord,
  nextRace: RaceRecord | undefined,
  points: FoldedPoint[],
  trackEndT: number,
): Steps<RaceTimes> {
  const race = { id, source: 'recorded' as const, gunT, line };
  if (finishT !== null && finishT <= (nextRace?.gunT ?? Infinity)) {
    return { ...race, finishT, finishSource: 'sailor' };
  }
  let limitT = trackEndT;
  if (nextRace) {
    // An edit can move this race's gun past the start of the next race's countdown.
    const { sequenceStartT } = nextRace;
    limitT = sequenceStartT !== null && sequenceStartT > gunT ? sequenceStartT : nextRace.gunT;
  }
  const detectedT = yield* detectFinishT(sliceByTime(points, { startT: gunT, endT: limitT }));
  return detectedT !== null && limitT - detectedT >= MIN_TIME_AFTER_FINISH_MS
    ? { ...race, finishT: detectedT, finishSource: 'detected' }
    : { ...race, finishT: limitT, finishSource: nextRace ? 'nextSequence' : 'trackEnd' };
}

/** If the boat crossed a pinged line as it accelerated, the crossing is the better gun time. */
function resolveDetectedStart(
  samples: Sample[],
  startT: number,
  { startLines = [], bowOffsetM }: RaceInput,
): Pick<RaceTimes, 'gunT' | 'line'> {
  const line = startLines.findLast(({ t }) => t <= startT) ?? null;
  const crossing = createStartReport({ gunT: startT, line, samples, bowOffsetM })?.line;
  if (!crossing || crossing.lateS === null) return { gunT: startT, line: null };
  return Math.abs(crossing.fractionFromPin - 0.5) <= MAX_LINE_OFFSET
    ? { gunT: startT + Math.floor(crossing.lateS) * 1000, line }
    : { gunT: startT, line: null };
}

function* resolveSharedRace(samples: Sample[], race: SharedRace): Steps<ResolvedRace> {
  const timeRange = getTimeRange(race);
  return { ...race, timeRange, marks: yield* measureRoundings(samples, timeRange, race.marks) };
}

/**
 * Returns a session's recorded races, and those detected outside them, in gun order. A race whose
 * gun is after the last sample, as in a paused recording, is excluded.
 */
export function* resolveRacesInSteps(samples: Sample[], input: RaceInput): Steps<ResolvedRace[]> {
  if (samples.length === 0) return [];
  if (input.sharedRaces) {
    return yield* runInSequence(input.sharedRaces.map((race) => resolveSharedRace(samples, race)));
  }
  const { races = [], dismissedRaces = [], markCorrections } = input;
  const trackRange = getTrackRange(samples);
  const points = foldTrack(samples);
  yield;
  const recordedRaces = yield* runInSequence(
    races
      .filter(({ gunT }) => gunT <= trackRange.endT)
      .sort((first, second) => first.gunT - second.gunT)
      .map((record, index, records) =>
        resolveRecordedRace(record, records.at(index + 1), points, trackRange.endT),
      ),
  );
  const recordedRanges = recordedRaces.map(getTimeRange);
  const detectedRanges = yield* runInSequence(
    recordedRanges
      .reduce(subtractRange, [trackRange])
      .flatMap((range) => splitAtTows(sliceByTime(points, range)))
      .map(detectRaces),
  );
  const detectedRaces = excludeWarmUps(detectedRanges.flat(), recordedRanges, trackRange.endT)
    .filter((range) => !dismissedRaces.some((dismissed) => isMostlyWithin(range, dismissed)))
    .map(({ startT, endT }): RaceTimes => {
      const start = resolveDetectedStart(samples, startT, input);
      const isFinished = trackRange.endT - endT >= MIN_TIME_AFTER_FINISH_MS;
      return {
        id: `detected-${start.gunT}`,
        source: 'detected',
        ...start,
        finishT: endT,
        finishSource: isFinished ? 'detected' : 'trackEnd',
      };
    });
  yield;
  const sortedRaces = [...recordedRaces, ...detectedRaces].sort(
    (first, second) => first.gunT - second.gunT,
  );
  const resolvedRaces: ResolvedRace[] = [];
  for (const [index, race] of sortedRaces.entries()) {
    const timeRange = getTimeRange(race);
    const marks = yield* resolveMarksInSteps(samples, timeRange, markCorrections);
    resolvedRaces.push({ ...race, number: index + 1, timeRange, marks });
  }
  return resolvedRaces;
}

export function resolveRaces(samples: Sample[], input: RaceInput): ResolvedRace[] {
  return runToCompletion(resolveRacesInSteps(samples, input));
}

/** Returns the samples within `races`, or all of them in a session without races. */
export function selectRacingSamples(samples: Sample[], races: ResolvedRace[]): Sample[] {
  if (races.length === 0) return samples;
  // A race's first sample covers the time before its gun.
  return joinRuns(races.map(({ timeRange }) => sliceByTime(samples, timeRange).slice(1)));
}
