import { runSimulation, SIMULATOR_POLAR } from '@luffline/dev/simulator';
import { createCorrelatedSource, createNormalSource } from '@luffline/dev/simulator/random';
import { buildReport } from '@test/support/buildRace';
import { buildTrack, ORIGIN, removeVelocities, START_T } from '@test/support/buildTrack';
import fc from 'fast-check';

import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
  calculateSeparationDeg,
  createLocalProjection,
  normalizeDeg,
} from '../geometry';

const RUN_OPTIONS = { seed: 1, numRuns: 20 };
/** A degree of longitude has a constant length here, so a rotated track keeps its exact shape. */
const EQUATOR = { lat: 0, lon: 0 };

const seedArbitrary = fc.integer({ min: 1, max: 1_000_000 });
const directionDegArbitrary = fc.integer({ min: 0, max: 359 });

function rotateTrack(trackPoints, angleDeg) {
  return trackPoints.map((point) => ({
    ...point,
    ...calculateDestination(
      EQUATOR,
      calculateDistanceM(EQUATOR, point),
      calculateBearingDeg(EQUATOR, point) + angleDeg,
    ),
    cogDeg: normalizeDeg(point.cogDeg + angleDeg),
  }));
}

function analyzeRotatedTrack(seed, angleDeg) {
  const { trackPoints, meanWind } = runSimulation({ seed, origin: EQUATOR });
  const windRecords = [{ ...meanWind, twdDeg: normalizeDeg(meanWind.twdDeg + angleDeg) }];
  return buildReport(rotateTrack(trackPoints, angleDeg), { windRecords, polar: SIMULATOR_POLAR });
}

function estimateRotatedTwdDeg(seed, angleDeg) {
  const { trackPoints } = runSimulation({ seed, origin: EQUATOR });
  return buildReport(rotateTrack(trackPoints, angleDeg), { windRecords: [] }).estimatedTwdDeg;
}

/** Returns a matcher for every value of `report` that is not a position or a true direction. */
function matchRotationInvariants(report) {
  const excludedKeys = [
    'vertices',
    'headingDeg',
    'lat',
    'lon',
    'twdDeg',
    'meanTwdDeg',
    'estimatedTwdDeg',
    'candidateTwdsDeg',
  ];
  const json = JSON.stringify(report, (key, value) =>
    excludedKeys.includes(key) ? undefined : value,
  );
  return JSON.parse(json, (_key, value) =>
    typeof value === 'number' ? expect.closeTo(value) : value,
  );
}

function findNonFiniteNumbers(value) {
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [value];
  return value && typeof value === 'object'
    ? Object.values(value).flatMap(findNonFiniteNumbers)
    : [];
}

function buildMooredTrack(seed, noiseM, correlationTimeS) {
  const drawNormal = createNormalSource(seed);
  const drawEastM = createCorrelatedSource(drawNormal, noiseM, correlationTimeS);
  const drawNorthM = createCorrelatedSource(drawNormal, noiseM, correlationTimeS);
  const projection = createLocalProjection(ORIGIN);
  return removeVelocities(buildTrack([{ durationS: 1800, headingDeg: 0, speedKn: 0 }])).map(
    (point) => ({ ...point, ...projection.unproject({ x: drawEastM(), y: drawNorthM() }) }),
  );
}

test('rotating a track and its wind together changes no result', () => {
  const property = fc.property(seedArbitrary, directionDegArbitrary, (seed, angleDeg) => {
    expect(analyzeRotatedTrack(seed, angleDeg)).toMatchObject(
      matchRotationInvariants(analyzeRotatedTrack(seed, 0)),
    );
  });

  fc.assert(property, RUN_OPTIONS);
});

test('rotating a track rotates its estimated wind equally', () => {
  const property = fc.property(seedArbitrary, directionDegArbitrary, (seed, angleDeg) => {
    const expectedDeg = estimateRotatedTwdDeg(seed, 0) + angleDeg;

    expect(calculateSeparationDeg(estimateRotatedTwdDeg(seed, angleDeg), expectedDeg)).toBeCloseTo(
      0,
    );
  });

  fc.assert(property, RUN_OPTIONS);
});

test('finds exactly the manoeuvres of a simulated race', () => {
  const property = fc.property(seedArbitrary, directionDegArbitrary, (seed, twdDeg) => {
    const simulation = runSimulation({ seed, twdDeg });
    // A turn in the last seconds has not yet held its new side.
    const isBeforeFinish = ({ t }) => t <= simulation.roundings.at(-1).t;

    const { manoeuvres } = buildReport(simulation.trackPoints, {
      windRecords: [simulation.meanWind],
    });

    expect(manoeuvres.filter(isBeforeFinish)).toMatchObject(
      simulation.manoeuvres
        .filter(isBeforeFinish)
        .map(({ type, fromSide }) => ({ type, fromSide })),
    );
  });

  fc.assert(property, RUN_OPTIONS);
});

test('finds no sailing in the position noise of a moored boat', () => {
  const property = fc.property(
    seedArbitrary,
    fc.integer({ min: 1, max: 5 }),
    fc.constantFrom(0.1, 10, 60),
    (seed, noiseM, correlationTimeS) => {
      const report = buildReport(buildMooredTrack(seed, noiseM, correlationTimeS));

      expect(report).toMatchObject({ manoeuvres: [], legs: [], estimatedTwdDeg: null });
    },
  );

  fc.assert(property, RUN_OPTIONS);
});

test('no input yields NaN or Infinity', () => {
  const stepArbitrary = fc.record({
    durationS: fc.integer({ min: 1, max: 90 }),
    headingDeg: directionDegArbitrary,
    speedKn: fc.constantFrom(0, 1, 3, 6, 6, 40, 500),
  });
  const windRecordArbitrary = fc.record({
    t: fc.constantFrom(START_T, START_T + 60_000),
    twdDeg: directionDegArbitrary,
    twsKn: fc.constantFrom(null, 0, 12, 60),
    source: fc.constantFrom('manual', 'marine'),
  });
  const inputArbitrary = fc.record({
    steps: fc.array(stepArbitrary),
    origin: fc.constantFrom(ORIGIN, { lat: 0, lon: 180 }, { lat: 90, lon: 0 }),
    intervalMs: fc.constantFrom(0, 100, 1000, 1000, 7000, 30_000, 31_000),
    hasVelocities: fc.boolean(),
    windRecords: fc.array(windRecordArbitrary, { maxLength: 3 }),
  });
  const property = fc.property(
    inputArbitrary,
    ({ steps, origin, intervalMs, hasVelocities, windRecords }) => {
      const trackPoints = buildTrack(steps, { origin }).map((point, index) => ({
        ...point,
        t: START_T + index * intervalMs,
      }));

      const report = buildReport(hasVelocities ? trackPoints : removeVelocities(trackPoints), {
        windRecords,
        polar: SIMULATOR_POLAR,
      });

      expect(findNonFiniteNumbers(report)).toEqual([]);
    },
  );

  fc.assert(property, { ...RUN_OPTIONS, numRuns: 500 });
});
