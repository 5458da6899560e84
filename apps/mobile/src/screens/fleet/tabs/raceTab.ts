import type { TimeRange } from '@luffline/core';
import { useMemo } from 'react';

import { useTheme } from '@/theme';

import { highlightPair, type TrackSection } from '../FleetMap';
import type { FleetParams } from '../fleetNavigation';
import type { LoadedFleet, RaceSelection } from '../fleetSelection';
import type { TrackLoad } from '../useFleet';

export interface RaceTabProps extends RaceSelection {
  fleet: LoadedFleet;
  params: FleetParams;
  trackLoad: TrackLoad;
}

/** Returns each boat's part of a period, up to its finish. The subject and its rival are named. */
export function useRaceSections(
  { fleet: { names }, race, subject, rival }: RaceTabProps,
  { startT, endT }: TimeRange,
): TrackSection[] {
  const theme = useTheme();
  return useMemo(() => {
    const others = race.boats.filter((boat) => boat !== subject && boat !== rival);
    const sections = [subject, rival, ...others].map(({ sessionId, finishT }) => ({
      sessionId,
      startT,
      endT: Math.min(endT, finishT ?? endT),
    }));
    return highlightPair(sections, names, theme);
  }, [names, race, subject, rival, startT, endT, theme]);
}
