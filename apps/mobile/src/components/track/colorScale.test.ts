import type { TrackVertex } from '@luffline/core';

import { buildVertices } from '@test/support/buildTrack';

import { createColorScale } from './colorScale';

const RAMP = ['#000000', '#FFFFFF'];

function createTrackScale(overrides: Partial<TrackVertex>[], color?: string) {
  return createColorScale({ tracks: [{ vertices: buildVertices(overrides), color }] }, RAMP);
}

test('colours by % polar when any vertex has it', () => {
  expect(createTrackScale([{}, { pctPolar: 90 }])?.metric).toBe('pctPolar');
});

test('colours by speed without % polar', () => {
  expect(createTrackScale([{}, {}])?.metric).toBe('sog');
});

test('excludes a speed outlier from the domain', () => {
  const speedsKn = [25, ...Array(10).fill(4.2), ...Array(10).fill(10.5)];

  expect(createTrackScale(speedsKn.map((sogKn) => ({ sogKn })))?.domain).toEqual([4, 11]);
});

test('excludes the speed of a drive from the domain', () => {
  expect(createTrackScale([{}, { sogKn: 50, isSailing: false }])?.domain).toEqual([6, 7]);
});

test('gives a constant speed a domain of one knot', () => {
  expect(createTrackScale([{}, {}])?.domain).toEqual([6, 7]);
});

test('gives a value above the domain the last colour of the ramp', () => {
  expect(createTrackScale([{ pctPolar: 90 }])?.getColor(140)).toBe('rgb(255, 255, 255)');
});

test('returns null for a one-colour track', () => {
  expect(createTrackScale([{}, {}], 'blue')).toBeNull();
});
