import type { Manoeuvre } from '@luffline/core';

import { findTappedMarker, groupMarks, layOutMarkers } from './markerLayout';
import { createMercatorProjection } from './mercator';

const projection = createMercatorProjection({ lat: 0, lon: 0 });
const VIEWPORT = { projection, width: 300, height: 200, center: { x: 150, y: 100 }, scale: 1 };

/** Lays out manoeuvres at these screen `x` values and `y` 100. Each one's `t` is its index. */
function layOutRow(xValues: number[], hasGrades = true) {
  const manoeuvres = xValues.map((x, t) => ({ t, ...projection.unproject({ x, y: 100 }) }));
  return layOutMarkers(manoeuvres as Manoeuvre[], VIEWPORT, hasGrades);
}

test('excludes manoeuvres outside the view', () => {
  expect(layOutRow([-20, 100, 320]).map(({ manoeuvre }) => manoeuvre.t)).toEqual([1]);
});

test('gives no label to a marker that would overlap an earlier label', () => {
  expect(layOutRow([100, 110, 140]).map(({ hasLabel }) => hasLabel)).toEqual([true, false, true]);
});

test('downsamples 1,000 manoeuvres to one dot in each 14 points', () => {
  expect(layOutRow(Array.from({ length: 1000 }, (_, index) => 10 + index * 0.28))).toHaveLength(21);
});

test('a tap selects the nearer of two markers', () => {
  expect(findTappedMarker(layOutRow([100, 130]), { x: 118, y: 100 })?.manoeuvre.t).toBe(1);
});

test('a tap on a label selects it over a dot beneath it', () => {
  expect(findTappedMarker(layOutRow([100, 104]), { x: 104, y: 100 })?.manoeuvre.t).toBe(0);
});

test('a tap more than 22 points from every marker selects none', () => {
  expect(findTappedMarker(layOutRow([100]), { x: 100, y: 123 })).toBeNull();
});

test('gives no marker a label when grades are hidden', () => {
  expect(layOutRow([100, 200], false).map(({ hasLabel }) => hasLabel)).toEqual([false, false]);
});

test('groups the roundings of one buoy', () => {
  const marks = [100, 200, 105].map((x) => projection.unproject({ x, y: 100 }));

  expect(groupMarks(marks, VIEWPORT).map(({ numbers }) => numbers)).toEqual([[1, 3], [2]]);
});
