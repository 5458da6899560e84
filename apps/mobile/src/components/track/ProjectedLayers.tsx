import { sliceByTime, type TrackVertex } from '@luffline/core';
import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { VERTEX_FIELDS, type ColorScale } from './colorScale';
import type { MercatorProjection } from './mercator';
import { createCellPaths, createTrackPaths } from './trackPaths';
import type { DrawnTrack, TrackLayers } from './types';

interface DrawingContext {
  projection: MercatorProjection;
  colorScale: ColorScale | null;
  /** In projected units. Only a dashed track needs it. */
  dashLength?: number;
}

type ProjectedLayersProps = DrawingContext &
  Pick<TrackLayers, 'tracks' | 'cells' | 'highlightedRange' | 'hasDimmedTracks'>;

function TrackLine({
  vertices,
  color,
  isDashed,
  opacity,
  projection,
  colorScale,
  dashLength,
}: DrawnTrack & DrawingContext): ReactElement[] {
  const mutedColor = useTheme().colors.secondaryText;

  function getColor(vertex: TrackVertex): string {
    if (!vertex.isSailing) return mutedColor;
    if (color !== undefined) return color;
    const value = colorScale && vertex[VERTEX_FIELDS[colorScale.metric]];
    return colorScale && value !== null ? colorScale.getColor(value) : mutedColor;
  }

  return [...createTrackPaths(vertices, projection, getColor)].map(([stroke, pathData]) => {
    // At full strength, a muted line would read as one end of the ramp.
    const strokeOpacity = stroke === mutedColor && stroke !== color ? 0.45 : undefined;
    return (
      <Path
        key={stroke}
        d={pathData}
        stroke={stroke}
        strokeOpacity={opacity ?? strokeOpacity}
        strokeDasharray={isDashed ? dashLength : undefined}
        fill="none"
      />
    );
  });
}

/** Cells and tracks in projected units. Pan and zoom transform the group around them. */
export const ProjectedLayers = memo(function ProjectedLayers({
  tracks = [],
  cells = [],
  highlightedRange,
  hasDimmedTracks = true,
  ...context
}: ProjectedLayersProps): ReactElement {
  const { colors } = useTheme();
  const { projection, colorScale } = context;
  const cellPaths = colorScale ? [...createCellPaths(cells, projection, colorScale.getColor)] : [];

  return (
    <>
      {cellPaths.map(([fill, pathData]) => (
        <Path key={fill} d={pathData} fill={fill} fillOpacity={0.85} />
      ))}
      {highlightedRange && hasDimmedTracks && (
        <G strokeOpacity={0.25}>
          {tracks.map(({ vertices }, index) => (
            <TrackLine key={index} {...context} vertices={vertices} color={colors.secondaryText} />
          ))}
        </G>
      )}
      {/* The first track is drawn last, on top of the others. */}
      {[...tracks].reverse().map(({ vertices, color, isDashed, opacity }, index) => (
        <TrackLine
          key={index}
          {...context}
          vertices={highlightedRange ? sliceByTime(vertices, highlightedRange) : vertices}
          color={color}
          isDashed={isDashed}
          opacity={opacity}
        />
      ))}
    </>
  );
});
