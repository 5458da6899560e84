import { normalizeDeg, normalizeSignedDeg, type Position } from '@luffline/core';
import fc from 'fast-check';

import { cropGrid, listWeightedNodes, type Grid } from './grid';

const GLOBAL_GRID: Grid = {
  southLat: -90,
  westLon: 0,
  latStepDeg: 1,
  lonStepDeg: 1,
  rowCount: 181,
  columnCount: 360,
};
/** 10°W to 10°E, and 40°N to 60°N. */
const REGIONAL_GRID: Grid = {
  ...GLOBAL_GRID,
  southLat: 40,
  westLon: 350,
  rowCount: 21,
  columnCount: 21,
};

describe('listWeightedNodes', () => {
  test('weights the four nodes around a position', () => {
    expect(listWeightedNodes(REGIONAL_GRID, { lat: 40.5, lon: -9.75 })).toEqual([
      { rowIndex: 0, columnIndex: 0, weight: 0.375 },
      { rowIndex: 0, columnIndex: 1, weight: 0.125 },
      { rowIndex: 1, columnIndex: 0, weight: 0.375 },
      { rowIndex: 1, columnIndex: 1, weight: 0.125 },
    ]);
  });

  test('joins the last column of a global grid to its first', () => {
    expect(listWeightedNodes(GLOBAL_GRID, { lat: 0, lon: -0.5 })).toEqual([
      { rowIndex: 90, columnIndex: 359, weight: 0.5 },
      { rowIndex: 90, columnIndex: 0, weight: 0.5 },
    ]);
  });

  test('includes the corner of a grid whose step is inexact', () => {
    const grid = {
      ...REGIONAL_GRID,
      latStepDeg: 0.166666,
      lonStepDeg: 0.166666,
      rowCount: 7,
      columnCount: 7,
    };

    expect(listWeightedNodes(grid, { lat: 41, lon: -9 })).toEqual([
      { rowIndex: 6, columnIndex: 6, weight: 1 },
    ]);
  });

  test.each([
    { lat: 39.9, lon: 0 },
    { lat: 60.1, lon: 0 },
    { lat: 50, lon: -10.1 },
    { lat: 50, lon: 10.1 },
  ])('returns no node outside the grid, at $lat, $lon', (position) => {
    expect(listWeightedNodes(REGIONAL_GRID, position)).toEqual([]);
  });
});

describe('cropGrid', () => {
  test.each([
    { title: 'inside one cell', west: 2.2, east: 2.4, westLon: 2, columnCount: 2 },
    { title: 'across longitude 0', west: -2.5, east: 1.5, westLon: 357, columnCount: 6 },
    { title: 'across longitude 180', west: 178, east: -178, westLon: 178, columnCount: 5 },
    { title: 'around the world', west: -180, east: 180, westLon: 180, columnCount: 360 },
  ])('encloses a box $title', ({ west, east, westLon, columnCount }) => {
    expect(cropGrid(GLOBAL_GRID, { west, east, south: 0, north: 1 })).toMatchObject({
      westLon,
      columnCount,
    });
  });

  test.each([
    { west: 11, east: -11, south: 40, north: 60 },
    { west: -10, east: 10, south: 61, north: 70 },
  ])('returns null for a box outside the grid: %j', (box) => {
    expect(cropGrid(REGIONAL_GRID, box)).toBeNull();
  });

  test('interpolates any position in the box from the same longitudes as the whole grid', () => {
    function listNodeLons(grid: Grid | null, position: Position) {
      if (!grid) return [];
      return listWeightedNodes(grid, position).map(({ columnIndex }) =>
        normalizeDeg(grid.westLon + columnIndex),
      );
    }
    const marginDegArbitrary = fc.integer({ min: 0, max: 719 }).map((count) => count / 4);
    const inputArbitrary = fc.record({
      westLon: fc.integer({ min: 0, max: 359 }),
      columnCount: fc.oneof(fc.constant(360), fc.integer({ min: 2, max: 361 })),
      lon: fc.integer({ min: -720, max: 720 }).map((count) => count / 4),
      westMarginDeg: marginDegArbitrary,
      eastMarginDeg: marginDegArbitrary,
    });

    fc.assert(
      fc.property(inputArbitrary, ({ westLon, columnCount, lon, westMarginDeg, eastMarginDeg }) => {
        const grid = { ...GLOBAL_GRID, westLon, columnCount };
        const west = normalizeSignedDeg(lon - westMarginDeg);
        const east = normalizeSignedDeg(lon + eastMarginDeg);

        const croppedGrid = cropGrid(grid, { west, east, south: 0, north: 0 });

        expect(listNodeLons(croppedGrid, { lat: 0, lon })).toEqual(
          listNodeLons(grid, { lat: 0, lon }),
        );
      }),
      { numRuns: 5000 },
    );
  });
});
