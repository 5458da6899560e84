import { sliceByTime, type Manoeuvre, type Position } from '@luffline/core';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing, useTheme } from '@/theme';

import { BoatSymbol } from './BoatSymbol';
import { createColorScale } from './colorScale';
import { findTappedMarker, layOutMarkers } from './markerLayout';
import { ScaleBar } from './ScaleBar';
import { TrackBackground } from './TrackBackground';
import { TrackDrawing } from './TrackDrawing';
import { TrackGestures } from './TrackGestures';
import { TrackToolbar } from './TrackToolbar';
import type { BoatMarker, ColorMetric, Point, TrackLayers } from './types';
import { useFittedViewport } from './useFittedViewport';
import { useViewport } from './useViewport';
import { WindArrow, type DisplayedWind } from './WindArrow';

interface TrackViewProps extends TrackLayers {
  /** What the view shows, for screen readers. */
  description: string;
  /** Defaults to % polar if a track has any, and otherwise to speed. */
  colorMetric?: ColorMetric;
  wind?: DisplayedWind | null;
  /** While zoomed in, the view follows the first boat. */
  boats?: BoatMarker[];
  /** The positions to fit in the view, in place of every layer. */
  focus?: Position[];
  /** The height of the map in points, without the toolbar. */
  height?: number;
  /** Makes the map grow beyond `height` to fill the spare height of its parent. */
  isFlexible?: boolean;
  onManoeuvrePress?(manoeuvre: Manoeuvre): void;
}

/**
 * Draws tracks and their overlays in one SVG, above Google's map or a plain background. The map
 * only follows the viewport, so the drawing and the gestures are the same on both.
 */
export function TrackView({
  description,
  colorMetric,
  wind,
  boats = [],
  focus,
  height: minHeight = 260,
  isFlexible = false,
  manoeuvres,
  onManoeuvrePress,
  ...layers
}: TrackViewProps): ReactElement {
  const { tracks, cells, highlightedRange } = layers;
  const { performanceRamp } = useTheme();
  const windowSize = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();
  const width = layoutSize?.width ?? windowSize.width - 2 * spacing.md;
  const height = isFlexible && layoutSize ? layoutSize.height : minHeight;
  const flexGrow = isFlexible ? 1 : 0;
  const fittedViewport = useFittedViewport(layers, focus, { width, height });
  const { viewport, isAdjusted, isZoomedIn, controls } = useViewport(
    fittedViewport,
    boats.at(0)?.position,
  );

  const colorScale = useMemo(
    () => createColorScale({ tracks, cells }, performanceRamp, colorMetric),
    [tracks, cells, performanceRamp, colorMetric],
  );
  const markers = useMemo(() => {
    if (!manoeuvres) return [];
    const visibleManoeuvres = highlightedRange
      ? sliceByTime(manoeuvres, highlightedRange)
      : manoeuvres;
    return layOutMarkers(visibleManoeuvres, viewport);
  }, [manoeuvres, highlightedRange, viewport]);

  const handleTap = useCallback(
    (point: Point) => {
      const marker = findTappedMarker(markers, point);
      if (marker) onManoeuvrePress?.(marker.manoeuvre);
    },
    [markers, onManoeuvrePress],
  );

  return (
    <View style={{ flexGrow }}>
      <TrackGestures controls={controls} isZoomedIn={isZoomedIn} onTap={handleTap}>
        <View
          accessible
          role="img"
          aria-label={description}
          style={{ minHeight, flexGrow }}
          onLayout={handleLayout}
        >
          <View aria-hidden style={styles.drawing}>
            <TrackBackground viewport={viewport} />
            <TrackDrawing
              {...layers}
              markers={markers}
              colorScale={colorScale}
              viewport={viewport}
            />
            {/* The first boat is drawn last, on top of the others. */}
            {[...boats].reverse().map((boat, index) => (
              <BoatSymbol key={index} boat={boat} viewport={viewport} />
            ))}
            <ScaleBar viewport={viewport} />
          </View>
        </View>
      </TrackGestures>
      {wind && <WindArrow wind={wind} />}
      <TrackToolbar
        tracks={tracks}
        lines={layers.lines}
        colorScale={colorScale}
        controls={controls}
        isAdjusted={isAdjusted}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
