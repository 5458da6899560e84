import { runSimulation, SIMULATOR_POLAR } from '@luffline/dev/simulator';
import fc from 'fast-check';
import { sum } from 'simple-statistics';

import { analyzeSession } from '../analysis';
import { sumCosts } from '../debrief/losses/costs';
import { selectCauseEvents } from '../debrief/summarizeLosses';
import { calculateStatistics } from '../legs/statistics';
import { selectRacingSamples } from '../races';
import { runToCompletion } from '../steps/runToCompletion';
import { aggregateSession } from './aggregateSession';
import { applyPolar } from './applyPolar';
import { findBandIndex } from './windBands';

const RUN_OPTIONS = { seed: 1, numRuns: 15 };

/** The simulator's polar, scaled, with its closest angles and strongest winds empty. */
const polarArbitrary = fc.option(
  fc
    .record({
      speedPct: fc.integer({ min: 80, max: 130 }),
      emptyRowCount: fc.nat(4),
      maxTwsKn: fc.integer({ min: 8, max: 30 }),
      source: fc.constantFrom('manual', 'imported', 'learned'),
    })
    .map(({ speedPct, emptyRowCount, maxTwsKn, source }) => ({
      ...SIMULATOR_POLAR,
      source,
      targets: SIMULATOR_POLAR.targets.map((row, twaIndex) =>
        row.map((speedKn, twsIndex) =>
          twaIndex < emptyRowCount || SIMULATOR_POLAR.twsBins[twsIndex] > maxTwsKn
            ? null
            : (speedKn * speedPct) / 100,
        ),
      ),
    })),
);

/** Has uneven fix times and one gap, and optionally a log and a wind instrument. */
function buildSessionInput({ seed, twsKn, hasInstruments, gapStartS }) {
  const { trackPoints, trueWind, meanWind } = runSimulation({ seed, twsKn, durationS: 2400 });
  const points = trackPoints.map((point, index) => ({
    ...point,
    t: point.t + ((index * seed) % 100),
    ...(hasInstruments && {
      stwKn: point.sogKn * 0.97,
      twdDeg: trueWind[index].twdDeg,
      twsKn: trueWind[index].twsKn,
    }),
  }));
  return { trackPoints: points.toSpliced(gapStartS, 45), windRecords: [meanWind] };
}

const SESSION_ARBITRARIES = {
  seed: fc.integer({ min: 1, max: 1_000_000 }),
  twsKn: fc.integer({ min: 5, max: 21 }),
  hasInstruments: fc.boolean(),
  gapStartS: fc.nat(2400),
};

function aggregateInput(input, polar) {
  return runToCompletion(aggregateSession(analyzeSession({ ...input, polar }), polar));
}

test('applying a polar gives exactly the aggregates of an analysis with that polar', () => {
  const inputArbitrary = fc.record(SESSION_ARBITRARIES).map(buildSessionInput);
  const property = fc.property(
    inputArbitrary,
    polarArbitrary,
    polarArbitrary,
    (input, oldPolar, newPolar) => {
      const aggregates = runToCompletion(applyPolar(aggregateInput(input, oldPolar), newPolar));

      expect(aggregates).toEqual(aggregateInput(input, newPolar).aggregates);
    },
  );

  fc.assert(property, RUN_OPTIONS);
});

test("applying a polar gives the debrief's speed loss, as a rate for each hour", () => {
  // In the middle of a band, the mean wind of every leg is in that band.
  const inputArbitrary = fc
    .record({ ...SESSION_ARBITRARIES, twsKn: fc.constant(8) })
    .map(buildSessionInput);
  const property = fc.property(inputArbitrary, polarArbitrary, (input, polar) => {
    const { legs, review } = analyzeSession({ ...input, polar }).report;

    const { bands } = runToCompletion(applyPolar(aggregateInput(input, null), polar));

    const durationH = sum(legs.map(({ durationS }) => durationS)) / 3600;
    const { lostS } = sumCosts(selectCauseEvents(review.events, 'speed'));
    expect(bands).toMatchObject([{ lossRatesS: { speed: expect.closeTo(lostS / durationH, 6) } }]);
  });

  fc.assert(property, RUN_OPTIONS);
});

test("applying a polar gives each band the % polar of the analysis's samples", () => {
  const inputArbitrary = fc.record(SESSION_ARBITRARIES).map(buildSessionInput);
  const property = fc.property(inputArbitrary, polarArbitrary, (input, polar) => {
    const { samples, report } = analyzeSession({ ...input, polar });

    const [band] = runToCompletion(applyPolar(aggregateInput(input, null), polar)).bands;

    const bandSamples = selectRacingSamples(samples, report.races).filter(
      ({ isSteady, twsKn }) => isSteady && findBandIndex(twsKn) === band.bandIndex,
    );
    const { avgPctPolar } = calculateStatistics(bandSamples);
    expect(band.avgPctPolar).toEqual(avgPctPolar && expect.closeTo(avgPctPolar, 6));
  });

  fc.assert(property, RUN_OPTIONS);
});
