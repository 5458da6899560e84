import type { SessionAnalysis } from '../analysis/types';
import { selectReferenceKind } from '../debrief/losses/speedLosses';
import type { OwnReference } from '../debrief/types';
import { calculateAvgPctPolar } from '../legs/statistics';
import { roundToDecimals } from '../math';
import { createPolarLookup } from '../polar/createPolarLookup';
import type { PolarGrid } from '../polar/types';
import { selectRacingSamples } from '../races';
import type { Steps } from '../steps/runToCompletion';
import { aggregateCells, setCellPctPolar } from './heatmap';
import { calculateSpeedLossRateS } from './lossRates';
import {
  decodePolarInputs,
  encodePolarInputs,
  type EncodedPolarInputs,
  type PolarInputs,
} from './polarInputs';
import type { SessionAggregates } from './types';
import { aggregateBands, findBandIndex } from './windBands';

/** A session's aggregates, with all that `applyPolar` needs to update them. */
export interface AggregatedSession {
  aggregates: SessionAggregates;
  polarInputs: EncodedPolarInputs;
}

/** Returns a copy of `aggregates` in which each value that depends on the polar is from `inputs`. */
function setPolarValues(
  aggregates: SessionAggregates,
  { samplesByBand, samplesByCell, legs }: PolarInputs,
  referenceKind: OwnReference['kind'],
): SessionAggregates {
  return {
    ...aggregates,
    bands: aggregates.bands.map((band, index) => {
      const bandLegs = legs.filter(({ bandIndex }) => bandIndex === band.bandIndex);
      return {
        ...band,
        avgPctPolar: calculateAvgPctPolar(samplesByBand[index]),
        lossRatesS: { ...band.lossRatesS, speed: calculateSpeedLossRateS(bandLegs, referenceKind) },
      };
    }),
    cells: aggregates.cells.map((cell, index) => setCellPctPolar(cell, samplesByCell[index])),
  };
}

/** Aggregates the steady sailing of a session's races, or of the whole of a session without any. */
export function* aggregateSession(analysis: SessionAnalysis): Steps<AggregatedSession> {
  const { report, samples, speedIntervalsByLeg } = analysis;
  const racingSamples = selectRacingSamples(samples, report.races);
  const steadySamples = racingSamples.filter(({ isSteady }) => isSteady);
  const { bands, samplesByBand } = aggregateBands(steadySamples, report);
  yield;
  const { cells, samplesByCell } = aggregateCells(steadySamples);
  yield;

  const inputs = {
    sailingSamples: samples.filter(({ isSailing }) => isSailing),
    samplesByBand,
    samplesByCell,
    legs: report.legs.map(({ avgTwsKn, raceNumber, durationS }, index) => ({
      bandIndex: findBandIndex(avgTwsKn),
      raceNumber,
      durationS: roundToDecimals(durationS, 3),
      intervals: speedIntervalsByLeg[index],
    })),
  };
  const hasWindSpeed =
    racingSamples.length === 0 || racingSamples.some(({ twsKn }) => twsKn !== null);
  return {
    aggregates: setPolarValues(
      { hasWindSpeed, bands, cells },
      inputs,
      report.review.reference.kind,
    ),
    polarInputs: yield* encodePolarInputs(inputs),
  };
}

/** Returns exactly the aggregates of a new analysis with `polar`, without reading the track. */
export function* applyPolar(
  { aggregates, polarInputs }: AggregatedSession,
  polar: PolarGrid | null,
): Steps<SessionAggregates> {
  const inputs = yield* decodePolarInputs(polarInputs, polar && createPolarLookup(polar));
  const referenceKind = selectReferenceKind(polar, calculateAvgPctPolar(inputs.sailingSamples));
  return setPolarValues(aggregates, inputs, referenceKind);
}
