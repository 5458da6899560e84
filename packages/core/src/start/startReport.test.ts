import { runSimulation } from '@luffline/dev/simulator';

import { analyzeTrack } from '@test/support/buildRace';
import { buildTrack, NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { buildLineEnds, getPositionFromPin } from '@test/support/startLine';

import { METRES_PER_SECOND_PER_KN } from '../geometry';
import { createStartReport } from './startReport';

const LINE = { ...buildLineEnds(90), isDownwindStart: false };

/** Sails north at 2 m/s and crosses the line, 25 m from the pin, after 60 s. */
const APPROACH = buildTrack(
  [{ durationS: 200, headingDeg: 0, speedKn: 2 / METRES_PER_SECOND_PER_KN }],
  { origin: getPositionFromPin(25, 120) },
);

function createReport(gunS: number, { trackPoints = APPROACH, windRecords = NORTHERLY_WIND } = {}) {
  const { samples } = analyzeTrack(trackPoints, windRecords);
  return createStartReport({ gunT: START_T + gunS * 1000, line: LINE, samples });
}

test('interpolates the distance at a gun between two fixes', () => {
  expect(createReport(54.5)?.line?.distanceM).toBeCloseTo(11, 1);
});

test('measures the seconds from the gun to the crossing', () => {
  expect(createReport(54.5)?.line?.lateS).toBeCloseTo(5.5, 1);
});

test('gives a boat that is over a negative distance and time', () => {
  expect(createReport(62)?.line).toMatchObject({
    distanceM: expect.closeTo(-4, 1),
    lateS: expect.closeTo(-2, 1),
  });
});

test('begins the approach a minute before the gun', () => {
  expect(createReport(70)?.approach[0]).toMatchObject({
    t: START_T + 10_000,
    distanceM: expect.closeTo(100, 1),
  });
});

test('locates the crossing along the line', () => {
  expect(createReport(55)?.line?.fractionFromPin).toBeCloseTo(0.25);
});

test('compares the speed at the gun with the settled speed', () => {
  const trackPoints = buildTrack([
    { durationS: 70, headingDeg: 315, speedKn: 3 },
    { durationS: 100, headingDeg: 315, speedKn: 6 },
  ]);

  expect(createReport(60, { trackPoints })).toMatchObject({ sogKn: 3, settledSogKn: 6 });
});

test('has no lateness when the track never crosses the line', () => {
  expect(createReport(30, { trackPoints: APPROACH.slice(0, 50) })?.line?.lateS).toBeNull();
});

test('has no line metrics without wind', () => {
  expect(createReport(55, { windRecords: [] })?.line).toBeNull();
});

test('is null for a gun inside a gap', () => {
  const trackPoints = [...APPROACH.slice(0, 30), ...APPROACH.slice(90)];

  expect(createReport(55, { trackPoints })).toBeNull();
});

test('finds a simulated boat within 3 m of its true distance, despite GPS noise', () => {
  const { trackPoints, meanWind, startLine, gunT } = runSimulation({ durationS: 300 });
  const { samples } = analyzeTrack(trackPoints, [meanWind]);

  const report = createStartReport({
    gunT,
    line: { ...startLine, isDownwindStart: false },
    samples,
  });

  expect(Math.abs(report!.line!.distanceM - 3)).toBeLessThan(3);
});
