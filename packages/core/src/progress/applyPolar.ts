import { calculateIntervalPctPolar } from '../debrief/losses/speedIntervals';
import { selectReferenceKind } from '../debrief/losses/speedLosses';
import { applyMinCoverage } from '../legs/statistics';
import { createPolarLookup } from '../polar/createPolarLookup';
import { calculatePctPolar, createTargetFinder } from '../polar/pctPolar';
import type { PolarGrid } from '../polar/types';
import { ITEMS_PER_STEP, type Steps } from '../steps/runToCompletion';
import { calculateSpeedLossRateS, type RatedLeg } from './lossRates';
import {
  decodePolarInputs,
  TABLE_SCALES,
  type EncodedPolarInputs,
  type PolarInputs,
  type RunColumns,
} from './polarInputs';
import type { SessionAggregates } from './types';

/** A session's aggregates, with all that `applyPolar` needs to update them. */
export interface AggregatedSession {
  aggregates: SessionAggregates;
  polarInputs: EncodedPolarInputs;
}

/** Indexed like the columns of `PolarInputs.samples`. */
type PctPolars = (number | null)[];

function* calculatePctPolars(
  { speedKn, twsKn, twaDeg }: PolarInputs['samples'],
  polar: PolarGrid | null,
): Steps<PctPolars> {
  const pctPolars: PctPolars = Array(speedKn.length).fill(null);
  if (!polar) return pctPolars;
  const findTarget = createTargetFinder(createPolarLookup(polar));
  for (let index = 0; index < pctPolars.length; index += 1) {
    if (index % ITEMS_PER_STEP === 0) yield;
    const scaledSpeed = speedKn[index];
    const scaledTws = twsKn[index];
    const scaledTwa = twaDeg[index];
    if (scaledSpeed === null || scaledTws === null || scaledTwa === null) continue;
    const target = findTarget(scaledTws, scaledTwa);
    if (target) pctPolars[index] = calculatePctPolar(scaledSpeed, target);
  }
  return pctPolars;
}

/** Returns the mean % polar of each group of `runs`, weighted by `durations`. */
function calculateGroupMeans(
  runs: RunColumns,
  pctPolars: PctPolars,
  durations: number[],
): PctPolars {
  const sumsByGroup: { totalWeight: number; coveredWeight: number; weightedSum: number }[] = [];
  runs.groupIndex.forEach((groupIndex, runIndex) => {
    let { totalWeight, coveredWeight, weightedSum } = sumsByGroup[groupIndex] ?? {
      totalWeight: 0,
      coveredWeight: 0,
      weightedSum: 0,
    };
    const endIndex = runs.firstIndex[runIndex] + runs.sampleCount[runIndex];
    for (let index = runs.firstIndex[runIndex]; index < endIndex; index += 1) {
      const pctPolar = pctPolars[index];
      const duration = durations[index];
      totalWeight += duration;
      if (pctPolar === null) continue;
      coveredWeight += duration;
      weightedSum += pctPolar * duration;
    }
    sumsByGroup[groupIndex] = { totalWeight, coveredWeight, weightedSum };
  });
  return sumsByGroup.map(({ totalWeight, coveredWeight, weightedSum }) =>
    applyMinCoverage(coveredWeight, totalWeight) > 0 ? weightedSum / coveredWeight : null,
  );
}

function createRatedLegs({ legs, intervals }: PolarInputs, pctPolars: PctPolars): RatedLeg[] {
  const ratedLegs = legs.durationS.map((scaledDuration, index): RatedLeg => ({
    bandIndex: legs.bandIndex[index],
    raceNumber: legs.raceNumber[index],
    durationS: scaledDuration / TABLE_SCALES.legs.durationS,
    intervals: [],
  }));
  intervals.firstIndex.forEach((firstIndex, index) => {
    const endIndex = firstIndex + intervals.sampleCount[index];
    ratedLegs[intervals.groupIndex[index]].intervals.push({
      startT: intervals.startT[index],
      durationS: intervals.durationS[index] / TABLE_SCALES.intervals.durationS,
      paceRatio: intervals.paceRatio[index] / TABLE_SCALES.intervals.paceRatio,
      isStalled: intervals.stalledFlag[index] === 1,
      pctPolar: calculateIntervalPctPolar(pctPolars.slice(firstIndex, endIndex)),
    });
  });
  return ratedLegs;
}

/** Returns a copy of the aggregates in which each value that depends on a polar is from `polar`. */
export function* applyPolar(
  { aggregates, polarInputs }: AggregatedSession,
  polar: PolarGrid | null,
): Steps<SessionAggregates> {
  const inputs = decodePolarInputs(polarInputs);
  const pctPolars = yield* calculatePctPolars(inputs.samples, polar);
  const calculateMeans = (runs: RunColumns): PctPolars =>
    calculateGroupMeans(runs, pctPolars, inputs.samples.durationS);
  const [sessionMean] = calculateMeans({
    groupIndex: [0],
    firstIndex: [0],
    sampleCount: [pctPolars.length],
  });
  const bandMeans = calculateMeans(inputs.bandRuns);
  const cellMeans = calculateMeans(inputs.cellRuns);
  yield;

  const legs = createRatedLegs(inputs, pctPolars);
  const referenceKind = selectReferenceKind(polar, sessionMean);
  return {
    hasWindSpeed: aggregates.hasWindSpeed,
    bands: aggregates.bands.map((band, index) => {
      const bandLegs = legs.filter(({ bandIndex }) => bandIndex === band.bandIndex);
      const speed = calculateSpeedLossRateS(bandLegs, referenceKind);
      return { ...band, avgPctPolar: bandMeans[index], lossRatesS: { ...band.lossRatesS, speed } };
    }),
    cells: aggregates.cells.map(([rowIndex, columnIndex, durationS, sogKn], index) => {
      const pctPolar = cellMeans[index];
      return [rowIndex, columnIndex, durationS, sogKn, pctPolar && Math.round(pctPolar)];
    }),
  };
}
