import type { TrackVertex } from '@luffline/core';

import { START_T } from './buildTrack';

/** Ten metres of longitude at the equator. */
const LON_STEP_DEG = 10 / 111_319.49;

/** Returns vertices 1 s and 10 m apart, running east along the equator from longitude 0. */
export function buildVertices(overrides: Partial<TrackVertex>[]): TrackVertex[] {
  return overrides.map((override, index) => ({
    t: START_T + index * 1000,
    lat: 0,
    lon: index * LON_STEP_DEG,
    segmentIndex: 0,
    isSailing: true,
    sogKn: 6,
    pctPolar: null,
    ...override,
  }));
}
