import type { FleetRace, SessionReport } from '@luffline/core';

import type { TrackMapProps } from './TrackMap';

export type RaceLayers = Pick<TrackMapProps, 'course' | 'windUpDeg'>;

/**
 * Returns the props that draw a report's racing wind up. The marks of several races would coincide,
 * so `raceNumber` selects one of them.
 */
export function selectRaceLayers(
  { races, wind }: SessionReport,
  raceNumber?: number | null,
): RaceLayers {
  return {
    windUpDeg: races.length > 0 ? wind?.twdDeg : null,
    course: races.length === 1 ? races[0] : races.find(({ number }) => number === raceNumber),
  };
}

export function selectFleetRaceLayers({ line, marks, legs }: FleetRace): RaceLayers {
  return {
    windUpDeg: legs[0].twdDeg,
    course: {
      line,
      marks: marks.map(({ positions }) => ({ ...positions[0], positions })),
    },
  };
}
