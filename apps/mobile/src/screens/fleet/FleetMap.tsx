import { simplifyTrack, sliceByTime, type TimeRange } from '@luffline/core';
import { useMemo, type ReactElement } from 'react';

import type { TrackMapProps } from '@/components/track/TrackMap';
import { TrackView } from '@/components/track/TrackView';
import type { DrawnTrack } from '@/components/track/types';
import type { BoatNames } from '@/i18n/formatFleet';
import { touchTargets, useTheme, type Theme } from '@/theme';

import { TrackProgress } from './TrackProgress';
import type { TrackLoad } from './useFleet';

/** A period of one boat's track. Without a colour it is muted. */
export interface TrackSection extends TimeRange, Omit<DrawnTrack, 'vertices'> {
  sessionId: string;
}

interface FleetMapProps extends Omit<TrackMapProps, 'tracks'> {
  trackLoad: TrackLoad;
  sections: TrackSection[];
}

/** For all the sections together, so that a larger fleet takes no longer to draw. */
const MAX_VERTEX_COUNT = 4000;
/** The muted tracks share this opacity, so that a large fleet does not merge into a dark band. */
const TOTAL_MUTED_OPACITY = 4;
const MAX_MUTED_OPACITY = 0.3;

/** Names and colours the first two sections: the subject's and its rival's. */
export function highlightPair(
  sections: TrackSection[],
  names: BoatNames,
  { boatColors }: Theme,
): TrackSection[] {
  return sections.map((section, index) =>
    index < 2
      ? {
          ...section,
          color: boatColors[index],
          label: names[section.sessionId],
          isDashed: index === 1,
        }
      : section,
  );
}

/** Draws sections of many tracks, with the first on top. */
export function FleetMap({
  trackLoad,
  sections,
  height = 260,
  ...mapProps
}: FleetMapProps): ReactElement {
  const { tracks } = trackLoad;
  const mutedColor = useTheme().colors.secondaryText;
  const drawnTracks = useMemo(
    () =>
      sections.map(({ sessionId, startT, endT, ...style }) => {
        const samples = tracks?.find((track) => track.sessionId === sessionId)?.samples ?? [];
        const vertexCount = Math.ceil(MAX_VERTEX_COUNT / sections.length);
        const vertices = simplifyTrack(sliceByTime(samples, { startT, endT }), vertexCount);
        const opacity = Math.min(MAX_MUTED_OPACITY, TOTAL_MUTED_OPACITY / sections.length);
        return style.color ? { ...style, vertices } : { vertices, color: mutedColor, opacity };
      }),
    [tracks, sections, mutedColor],
  );

  if (!tracks)
    return <TrackProgress trackLoad={trackLoad} minHeight={height + touchTargets.regular} />;
  return <TrackView {...mapProps} tracks={drawnTracks} height={height} hasEndSymbols={false} />;
}
