import type { Sample } from '../track/sample';
import { resolveMarks } from './resolveMarks';
import type { CourseInput, RaceRecord, ResolvedRace } from './types';

function resolveFinish(
  { gunT, finishT }: RaceRecord,
  nextRace: RaceRecord | undefined,
  trackEndT: number,
): Pick<ResolvedRace, 'finishT' | 'finishSource'> {
  if (finishT !== null) return { finishT, finishSource: 'sailor' };
  if (!nextRace) return { finishT: trackEndT, finishSource: 'trackEnd' };
  // An edit can move this race's gun past the start of the next race's countdown.
  const { sequenceStartT } = nextRace;
  const limitT = sequenceStartT !== null && sequenceStartT > gunT ? sequenceStartT : nextRace.gunT;
  return { finishT: limitT, finishSource: 'nextSequence' };
}

/** Returns a session's races in gun order. A race whose gun is after the last sample is excluded. */
export function resolveRaces(samples: Sample[], input: CourseInput): ResolvedRace[] {
  const trackEndT = samples.at(-1)?.t ?? -Infinity;
  const records = (input.races ?? [])
    .filter(({ gunT }) => gunT <= trackEndT)
    .sort((first, second) => first.gunT - second.gunT);
  return records.map((record, index) => {
    const { id, gunT, line } = record;
    const finish = resolveFinish(record, records[index + 1], trackEndT);
    const timeRange = { startT: gunT, endT: finish.finishT };
    const marks = resolveMarks(samples, timeRange, input.markCorrections);
    return { id, number: index + 1, source: 'recorded', gunT, ...finish, timeRange, line, marks };
  });
}
