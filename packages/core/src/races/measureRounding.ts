import { median } from 'simple-statistics';

import { METRES_PER_SECOND_PER_KN } from '../geometry';
import { hasDenseFixes } from '../manoeuvres/measureManoeuvre';
import { calculateMean } from '../math';
import { mapInSteps, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { sliceAround } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import type { Mark, ResolvedRace, Rounding } from './types';

/** A rounding lasts this long on each side of its mark, and includes any tack or gybe in that time. */
const ROUNDING_WINDOW_S = 30;
/** The steady speed of each leg is measured from the end of the rounding to this offset. */
const STEADY_WINDOW_S = 90;
/** On a shorter leg, both windows shrink in proportion, so that neither reaches another rounding. */
const FULL_WINDOW_LEG_S = STEADY_WINDOW_S + ROUNDING_WINDOW_S;
const TURN_WINDOW_S = 5;
const SPEED_WINDOW_S = 15;

type RoundingSide = Pick<Rounding, 'lostM' | 'lostS'> & { speedKn: number };

/** Returns the factor for the windows on each leg of a race, from the gun to the finish. */
function listWindowScales({ startT, endT }: TimeRange, marks: Pick<Mark, 't'>[]): number[] {
  const times = [startT, ...marks.map(({ t }) => t), endT];
  return times
    .slice(1)
    .map((t, index) => Math.min((t - times[index]) / 1000 / FULL_WINDOW_LEG_S, 1));
}

/** `sign` is -1 for the approach to the mark at `t`, and 1 for the departure from it. */
function measureSide(
  samples: Sample[],
  t: number,
  sign: -1 | 1,
  windowScale: number,
): RoundingSide | null {
  const sliceSide = (nearS: number, farS: number): Sample[] =>
    sign > 0 ? sliceAround(samples, t, nearS, farS) : sliceAround(samples, t, -farS, -nearS);
  const roundingS = ROUNDING_WINDOW_S * windowScale;
  const roundingSamples = sliceSide(0, roundingS);
  const speedKn = calculateMean(sliceSide(TURN_WINDOW_S, SPEED_WINDOW_S), ({ sogKn }) => sogKn);
  const roundingKn = calculateMean(roundingSamples, ({ sogKn }) => sogKn);
  const steadySpeedsKn = sliceSide(roundingS, STEADY_WINDOW_S * windowScale).flatMap(
    ({ sogKn }) => sogKn ?? [],
  );
  if (speedKn === null || roundingKn === null || steadySpeedsKn.length === 0) return null;
  if (!hasDenseFixes(roundingSamples)) return null;

  // The median ignores a tack within the steady window.
  const steadyKn = median(steadySpeedsKn);
  if (roundingKn >= steadyKn) return { speedKn, lostM: 0, lostS: 0 };
  const lostS = (1 - roundingKn / steadyKn) * roundingS;
  return { speedKn, lostS, lostM: lostS * steadyKn * METRES_PER_SECOND_PER_KN };
}

function combineSides(entry: RoundingSide, exit: RoundingSide): Rounding {
  return {
    entrySpeedKn: entry.speedKn,
    exitSpeedKn: exit.speedKn,
    lostM: entry.lostM + exit.lostM,
    lostS: entry.lostS + exit.lostS,
  };
}

/** Compares each side of each of a race's `marks` with the steady speed of its own leg. */
export function* measureRoundings(
  samples: Sample[],
  raceRange: TimeRange,
  marks: Omit<Mark, 'rounding'>[],
): Steps<Mark[]> {
  const windowScales = listWindowScales(raceRange, marks);
  return yield* mapInSteps(marks.entries(), ([index, mark]) => {
    const entry = measureSide(samples, mark.t, -1, windowScales[index]);
    const exit = measureSide(samples, mark.t, 1, windowScales[index + 1]);
    return { ...mark, rounding: entry && exit && combineSides(entry, exit) };
  });
}

/** Returns the time range of the rounding of each of `marks`. */
export function listRoundingRanges({ timeRange, marks }: ResolvedRace): TimeRange[] {
  const windowsMs = listWindowScales(timeRange, marks).map(
    (scale) => scale * ROUNDING_WINDOW_S * 1000,
  );
  return marks.map(({ t }, index) => ({
    startT: t - windowsMs[index],
    endT: t + windowsMs[index + 1],
  }));
}
