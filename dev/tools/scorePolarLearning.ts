import { analyzeSession, createPolarLearner, createPolarLookup } from '@luffline/core';
import { max, median } from 'simple-statistics';

import { simulateSail, SIMULATOR_POLAR } from '../simulator';
import { runTool } from './runTool';

const SEASON_COUNT = 10;
const SEASON_WIND_SPEEDS_KN = [6, 8, 10, 12, 14, 16, 18, 20];
const FIRST_SEED = 90_000;

/** Learns one polar from a two-hour sail in each wind, and returns the error of each filled bin. */
function measureErrorsPct(seasonIndex: number, hasTrueWind: boolean): number[] {
  const learner = createPolarLearner();
  for (const twsKn of SEASON_WIND_SPEEDS_KN) {
    const seed = FIRST_SEED + 100 * seasonIndex + twsKn;
    // The start time selects the phase of the shifts and gusts.
    const sail = simulateSail({ seed, twsKn, durationS: 7200, startT: seed * 20_000_000 });
    const windRecords = hasTrueWind ? sail.trueWind : [sail.meanWind];
    learner.addSamples(analyzeSession({ ...sail, windRecords, polar: null }).samples);
  }

  const { twsBins, twaBins, targets } = learner.buildPolar().grid;
  const { getTarget } = createPolarLookup(SIMULATOR_POLAR);
  return targets.flatMap((row, twaIndex) =>
    row.flatMap((learnedKn, twsIndex) => {
      const expected = getTarget(twsBins[twsIndex], twaBins[twaIndex]);
      return learnedKn && expected ? 100 * Math.abs(learnedKn / expected.speedKn - 1) : [];
    }),
  );
}

// Prints how far learned polars are from the simulator's own.
runTool(() =>
  [true, false].map((hasTrueWind) => {
    const errorsPct = Array.from({ length: SEASON_COUNT }, (_, seasonIndex) =>
      measureErrorsPct(seasonIndex, hasTrueWind),
    ).flat();
    return {
      wind: hasTrueWind ? 'true wind each second' : 'one mean record a sail',
      filledBinCount: errorsPct.length,
      binCountWithin5Pct: errorsPct.filter((errorPct) => errorPct <= 5).length,
      medianErrorPct: median(errorsPct),
      maxErrorPct: max(errorsPct),
    };
  }),
);
