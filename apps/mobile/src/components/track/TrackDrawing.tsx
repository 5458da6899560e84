import { sliceByTime } from '@luffline/core';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { ColorScale } from './colorScale';
import { CourseSymbols } from './CourseSymbols';
import type { ManoeuvreMarker } from './markerLayout';
import { ProjectedLayers } from './ProjectedLayers';
import { OverlayLines, OverlayPoints } from './TrackOverlays';
import { FinishSymbol, ManoeuvreSymbols, StartSymbol } from './TrackSymbols';
import type { TrackLayers } from './types';
import { calculateTranslation, projectToScreen, type Viewport } from './viewport';

interface TrackDrawingProps extends Omit<TrackLayers, 'manoeuvres'> {
  markers: ManoeuvreMarker[];
  colorScale: ColorScale | null;
  viewport: Viewport;
}

// Lengths in screen points.
const TRACK_WIDTH = 2.5;
const DASH_LENGTH = 6;

export const TrackDrawing = memo(function TrackDrawing(props: TrackDrawingProps): ReactElement {
  const { tracks, cells, lines, points, highlightedRange, markers, colorScale, viewport } = props;
  const { width, height, scale, projection } = viewport;
  const translation = calculateTranslation(viewport);
  const highlightedTracks = (tracks ?? [])
    .map(({ vertices }) => (highlightedRange ? sliceByTime(vertices, highlightedRange) : vertices))
    .filter((vertices) => vertices.length > 0);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <G
          transform={`translate(${translation.x} ${translation.y}) scale(${scale})`}
          strokeWidth={TRACK_WIDTH / scale}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <ProjectedLayers
            tracks={tracks}
            cells={cells}
            highlightedRange={highlightedRange}
            hasDimmedTracks={props.hasDimmedTracks}
            projection={projection}
            colorScale={colorScale}
            // Omitted for solid tracks, so that zooming does not rebuild them.
            dashLength={tracks?.some(({ isDashed }) => isDashed) ? DASH_LENGTH / scale : undefined}
          />
        </G>
        {lines && <OverlayLines lines={lines} viewport={viewport} />}
        <ManoeuvreSymbols markers={markers} />
        {props.hasEndSymbols !== false &&
          highlightedTracks.map((vertices, index) => (
            <Fragment key={index}>
              {!highlightedRange && (
                <FinishSymbol {...projectToScreen(viewport, vertices[vertices.length - 1])} />
              )}
              {/* The symbol would cover a start line. */}
              {!props.course?.line && <StartSymbol {...projectToScreen(viewport, vertices[0])} />}
            </Fragment>
          ))}
        {props.course && <CourseSymbols course={props.course} viewport={viewport} />}
        {points && <OverlayPoints points={points} viewport={viewport} />}
      </Svg>
    </View>
  );
});
