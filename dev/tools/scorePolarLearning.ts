import { max, median } from 'simple-statistics';

import { runSimulation } from '../simulator';
import { runTool } from './runTool';
import { measurePolarErrorsPct, type LearningSession } from './scoring/measurePolarErrors';

const SEASON_COUNT = 10;
const SEASON_WIND_SPEEDS_KN = [6, 8, 10, 12, 14, 16, 18, 20];
const FIRST_SEED = 90_000;

/** Returns a two-hour session in each wind speed. */
function simulateSeason(seasonIndex: number, hasTrueWind: boolean): LearningSession[] {
  return SEASON_WIND_SPEEDS_KN.map((twsKn) => {
    const seed = FIRST_SEED + 100 * seasonIndex + twsKn;
    // The start time selects the phase of the shifts and gusts.
    const simulation = runSimulation({ seed, twsKn, durationS: 7200, startT: seed * 20_000_000 });
    return {
      ...simulation,
      windRecords: hasTrueWind ? simulation.trueWind : [simulation.meanWind],
    };
  });
}

// Prints how far learned polars are from the simulator's own.
runTool(() =>
  [true, false].map((hasTrueWind) => {
    const errorsPct = Array.from({ length: SEASON_COUNT }, (_, seasonIndex) =>
      measurePolarErrorsPct(simulateSeason(seasonIndex, hasTrueWind)),
    ).flat();
    return {
      wind: hasTrueWind ? 'true wind each second' : 'one mean record a session',
      filledBinCount: errorsPct.length,
      binCountWithin5Pct: errorsPct.filter((errorPct) => errorPct <= 5).length,
      medianErrorPct: median(errorsPct),
      maxErrorPct: max(errorsPct),
    };
  }),
);
