import { countSpeeds, type LearningSample, type SpeedCounts } from '../polar/createPolarLearner';
import { selectRacingSamples } from '../races';
import { mapInSteps, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { joinRuns, sliceAround, splitByDuration } from '../track/timeSeries';
import { calculateMeanWind, calculateMeanWinds } from '../wind/meanWind';
import { calculateTwaDeg } from '../wind/windAngles';
import type { SessionAnalysis } from './types';

const WIND_INTERVAL_S = 60;
/** Twenty minutes span several tacks, and still follow a persistent shift. */
const WIND_HALF_WINDOW_S = 600;

/**
 * A wind that follows the boat's own track takes sailing low and fast for a header, and so would
 * credit that speed to the usual angle. This measures each angle to the mean wind around it.
 */
function* measureAnglesToMeanWind(samples: Sample[]): Steps<LearningSample[]> {
  const winds = calculateMeanWinds(samples, WIND_INTERVAL_S);
  const runs = yield* mapInSteps(splitByDuration(samples, WIND_INTERVAL_S), (run) => {
    const nearbyWinds = sliceAround(winds, run[0].t, -WIND_HALF_WINDOW_S, WIND_HALF_WINDOW_S);
    const { twdDeg } = calculateMeanWind(nearbyWinds);
    return run.map(({ t, sogKn, stwKn, twsKn, headingDeg, isSteady }) => {
      const twaDeg =
        headingDeg === null || twdDeg === null ? null : calculateTwaDeg(headingDeg, twdDeg);
      return { t, sogKn, stwKn, twsKn, twaDeg, isSteady };
    });
  });
  return joinRuns(runs);
}

/** Returns what a polar learns from a session's races, or from the whole of a session without any. */
export function* countSessionSpeeds({ report, samples }: SessionAnalysis): Steps<SpeedCounts> {
  const racingSamples = selectRacingSamples(samples, report.races);
  const isWindFromTrack = report.wind?.source === 'track' || report.wind?.source === 'estimated';
  return yield* countSpeeds(
    isWindFromTrack ? yield* measureAnglesToMeanWind(racingSamples) : racingSamples,
  );
}
