import type { Sample } from '../track/sample';
import { smoothSpeedsKn } from '../track/means';
import { sliceByTime } from '../track/timeSeries';
import type { RaceExtent, RaceTimes } from './types';

const MAX_STOPPED_SPEED_KN = 1;
const MIN_STOP_DURATION_MS = 120_000;
/** Long enough that a wave or a noisy fix does not interrupt a stop. */
const STOP_SMOOTHING_WINDOW_S = 10;

/** Returns when the boat, once under way, first stopped. A gap of two minutes is a stop too. */
function findFirstStopT(samples: Sample[]): number | null {
  const speedsKn = smoothSpeedsKn(samples, STOP_SMOOTHING_WINDOW_S);
  let lastMovingT: number | null = null;
  for (let index = 0; index < samples.length; index += 1) {
    const { t } = samples[index];
    if (lastMovingT !== null && t - lastMovingT >= MIN_STOP_DURATION_MS) return lastMovingT;
    if (speedsKn[index] > MAX_STOPPED_SPEED_KN) lastMovingT = t;
  }
  return null;
}

function resolveFinish(
  { gunT, finishT }: RaceTimes,
  nextRace: RaceTimes | undefined,
  samples: Sample[],
): { t: number; source: RaceExtent['finishSource'] } {
  if (finishT !== null) return { t: finishT, source: 'sailor' };

  let limitT = samples[samples.length - 1].t;
  if (nextRace) {
    // An edit can move this race's gun past the start of the next race's countdown.
    const { sequenceStartT } = nextRace;
    limitT = sequenceStartT !== null && sequenceStartT > gunT ? sequenceStartT : nextRace.gunT;
  }
  const stopT = findFirstStopT(sliceByTime(samples, { startT: gunT, endT: limitT }));
  if (stopT !== null) return { t: stopT, source: 'stopped' };
  return { t: limitT, source: nextRace ? 'nextSequence' : 'trackEnd' };
}

/**
 * Numbers `races` by gun time and gives each its time range. `samples` is the whole session.
 * A race whose gun is after the last sample, as in a paused recording, is left out.
 */
export function resolveRaces<Race extends RaceTimes>(
  races: readonly Race[],
  samples: Sample[],
): (Race & RaceExtent)[] {
  const trackEndT = samples.at(-1)?.t ?? -Infinity;
  const sortedRaces = races
    .filter(({ gunT }) => gunT <= trackEndT)
    .sort((first, second) => first.gunT - second.gunT);
  return sortedRaces.map((race, index) => {
    const finish = resolveFinish(race, sortedRaces[index + 1], samples);
    return {
      ...race,
      number: index + 1,
      timeRange: { startT: race.gunT, endT: finish.t },
      finishSource: finish.source,
    };
  });
}
