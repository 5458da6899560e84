import { analyzeTrack, getTrackTime, insertGap } from '@test/support/buildRace';
import { buildTrack, ORIGIN } from '@test/support/buildTrack';

import { createBoatPath, createHullPathData, createTailPathData, findPose } from './boatPaths';
import { calculateCameraAdjustment } from './camera';
import { createMercatorProjection } from './mercator';

const IDENTITY = { x: 0, y: 0, scale: 1 };
const ONE_METRE_PER_SECOND_KN = 3600 / 1852;

/** Runs from the origin at 1 m/s for 600 s, with a gap from 100 s to 200 s. */
function buildPath(headingDeg = 90, upBearingDeg = 0) {
  const track = buildTrack([{ durationS: 601, headingDeg, speedKn: ONE_METRE_PER_SECOND_KN }]);
  const { samples } = analyzeTrack(insertGap(track, 100, 200));
  return createBoatPath(samples, createMercatorProjection(ORIGIN, upBearingDeg));
}

describe('pose', () => {
  test('is interpolated between two samples', () => {
    expect(findPose(buildPath(), getTrackTime(10.5)).x).toBeCloseTo(10.5, 1);
  });

  test('has its angle from the top of the view', () => {
    expect(findPose(buildPath(90, 60), getTrackTime(10)).angleDeg).toBeCloseTo(30);
  });

  test.each([-1, 150, 601])('has no hull at %d s, without a fix', (offsetS) => {
    expect(createHullPathData(buildPath(), getTrackTime(offsetS), 20, IDENTITY)).toBe('');
  });
});

describe('tail', () => {
  function listTailXs(offsetS: number, durationMs: number) {
    const pathData = createTailPathData(buildPath(), getTrackTime(offsetS), durationMs, IDENTITY);
    return pathData
      .slice(1)
      .split('L')
      .map((point) => Math.round(parseFloat(point)));
  }

  test('runs back from the boat for its duration', () => {
    expect(listTailXs(10.2, 2000)).toEqual([10, 10, 9, 8]);
  });

  test('ends at a gap', () => {
    expect(listTailXs(201.2, 60_000)).toEqual([201, 201, 200]);
  });
});

describe('camera', () => {
  const FITTED = { width: 412, height: 412, center: { x: 0, y: 0 }, scale: 1 };

  test('does not move without a followed boat', () => {
    expect(calculateCameraAdjustment([], getTrackTime(300), FITTED)).toEqual({
      x: 0,
      y: 0,
      zoom: 1,
    });
  });

  test('shows 240 m around one boat', () => {
    expect(calculateCameraAdjustment([buildPath()], getTrackTime(300), FITTED).zoom).toBe(1.25);
  });

  test('zooms out to keep diverging boats in view', () => {
    const paths = [buildPath(90), buildPath(270)];

    expect(calculateCameraAdjustment(paths, getTrackTime(300), FITTED).zoom).toBeCloseTo(0.5);
  });
});
