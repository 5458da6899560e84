import {
  calculateCircularMeanDeg,
  calculateSeparationDeg,
  findNearestByTime,
  measureShiftGain,
  sliceAround,
  sliceByTime,
  type SessionAnalysis,
  type WindShift,
} from '@luffline/core';

import { calculateMeanTwdDeg, interpolateTrueTwdDeg, type Truth } from './truth';

/** A smaller gain has no sign worth comparing. */
const MIN_WITHHELD_GAIN_M = 10;

export interface WindScore {
  /** The error of `windSeries` in each minute of the truth. */
  windErrorsDeg: number[];
  /** For each minute that the shift timeline covers: its error, and that of a constant wind. */
  shiftErrors: { timelineDeg: number; constantDeg: number }[];
  /** For each shift gain in the report, whether the true wind gives the same sign. */
  shownGainAgreements: boolean[];
  /** The same for the gains that the other beats would have had. */
  withheldGainAgreements: boolean[];
}

function calculateShiftErrors(timeline: WindShift[], truth: Truth): WindScore['shiftErrors'] {
  const meanTwdDeg = calculateMeanTwdDeg(truth);
  return truth.wind.flatMap(({ t, twdDeg }) => {
    const minute = sliceAround(timeline, t, -30, 30);
    const estimateDeg = calculateCircularMeanDeg(minute.map((shift) => shift.twdDeg));
    if (estimateDeg === null) return [];
    return {
      timelineDeg: calculateSeparationDeg(estimateDeg, twdDeg),
      constantDeg: calculateSeparationDeg(meanTwdDeg, twdDeg),
    };
  });
}

export function scoreWind({ report, samples }: SessionAnalysis, truth: Truth): WindScore {
  const { windSeries, shifts } = report;
  const shownGainAgreements: boolean[] = [];
  const withheldGainAgreements: boolean[] = [];
  for (const beat of shifts?.beats ?? []) {
    const beatSamples = sliceByTime(samples, beat);
    const trueGain = measureShiftGain(
      beatSamples.map((sample) => ({ ...sample, twdDeg: interpolateTrueTwdDeg(truth, sample.t) })),
    );
    const gain = measureShiftGain(beatSamples);
    if (!gain || !trueGain) continue;
    const hasSameSign = Math.sign(gain.gainM) === Math.sign(trueGain.gainM);
    const isShown = shifts?.legGains.some(({ legIndex }) => legIndex === beat.legIndex);
    if (isShown) shownGainAgreements.push(hasSameSign);
    else if (Math.abs(gain.gainM) >= MIN_WITHHELD_GAIN_M) withheldGainAgreements.push(hasSameSign);
  }

  return {
    windErrorsDeg: truth.wind.flatMap(({ t, twdDeg }) => {
      const point = findNearestByTime(windSeries, t);
      return point ? calculateSeparationDeg(point.twdDeg, twdDeg) : [];
    }),
    shiftErrors: calculateShiftErrors(shifts?.timeline ?? [], truth),
    shownGainAgreements,
    withheldGainAgreements,
  };
}
