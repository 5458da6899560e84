import type { TrackPoint } from '@luffline/core';

import type { Simulation } from '../simulator';

/** Returns the track with the wind and water speed that instruments would measure in no current. */
export function addInstrumentChannels({ trackPoints, trueWind }: Simulation): TrackPoint[] {
  return trackPoints.map((point, index) => ({
    ...point,
    stwKn: point.sogKn,
    twdDeg: trueWind[index].twdDeg,
    twsKn: trueWind[index].twsKn,
  }));
}
