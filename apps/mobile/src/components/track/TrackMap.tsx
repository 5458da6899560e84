import { sliceByTime, type Manoeuvre, type Position, type TouchedPosition } from '@luffline/core';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { createStylesHook, spacing, useTheme } from '@/theme';

import { AdjustedLayer } from './AdjustedLayer';
import { createBoatPath } from './boatPaths';
import { BoatSymbol } from './BoatSymbol';
import { createColorScale } from './colorScale';
import { DragHandle } from './DragHandle';
import { MapButtons } from './MapButtons';
import { findTappedMarker, layOutMarkers, TAP_RADIUS } from './markerLayout';
import { MovingBoats } from './MovingBoats';
import { ScaleBar } from './ScaleBar';
import { TrackBackground } from './TrackBackground';
import { TrackDrawing } from './TrackDrawing';
import { TrackGestures } from './TrackGestures';
import { TrackToolbar } from './TrackToolbar';
import type { BoatMarker, ColorMetric, MapHandle, Playback, Point, TrackLayers } from './types';
import { useCamera } from './useCamera';
import { useFittedViewport } from './useFittedViewport';
import { useViewport } from './useViewport';
import { unprojectFromScreen } from './viewport';
import { WindArrow, type DisplayedWind } from './WindArrow';

export interface TrackMapProps extends TrackLayers {
  /** What the view shows, for screen readers. */
  description: string;
  /** Defaults to % polar if a track has any, and otherwise to speed. */
  colorMetric?: ColorMetric;
  wind?: DisplayedWind | null;
  /** The TWD to draw at the top, unless the sailor has switched to north up. */
  windUpDeg?: number | null;
  /** Shows the grades of `manoeuvres` at every zoom. By default they appear while zoomed in. */
  hasGrades?: boolean;
  boats?: BoatMarker[];
  playback?: Playback;
  handles?: MapHandle[];
  /** The positions to fit in the view, in place of every layer. */
  focus?: Position[];
  /** The height of the map in points, without the toolbar. */
  height?: number;
  /** Makes the map grow beyond `height` to fill the remaining height of its parent. */
  isFlexible?: boolean;
  /** A control that positions itself above the map. */
  overlay?: ReactNode;
  onManoeuvrePress?(manoeuvre: Manoeuvre): void;
  /** Called for a tap that is not on a manoeuvre. */
  onPositionPress?(touch: TouchedPosition): void;
}

interface FullScreenProps {
  isFullScreen: boolean;
  onToggleFullScreen(): void;
}

/**
 * Draws tracks and their overlays in one SVG, above Google's map or a plain background. The map
 * only follows the viewport, so the drawing and the gestures are the same on both.
 */
export function TrackMap({
  description,
  colorMetric,
  wind,
  windUpDeg = null,
  hasGrades = false,
  boats = [],
  playback,
  handles = [],
  focus,
  height: minHeight = 260,
  isFlexible = false,
  isFullScreen,
  manoeuvres,
  overlay,
  onManoeuvrePress,
  onPositionPress,
  onToggleFullScreen,
  ...layers
}: TrackMapProps & FullScreenProps): ReactElement {
  const { tracks, cells, highlightedRange } = layers;
  const { performanceRamp } = useTheme();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();
  const [isNorthUp, setIsNorthUp] = useState(false);
  const width = layoutSize?.width ?? windowSize.width - 2 * spacing.md;
  const height = isFlexible && layoutSize ? layoutSize.height : minHeight;
  const flexGrow = isFlexible ? 1 : 0;
  const upBearingDeg = isNorthUp ? 0 : (windUpDeg ?? 0);
  const fittedViewport = useFittedViewport(layers, focus, { width, height }, upBearingDeg);
  const { projection } = fittedViewport;
  const movingTracks = playback?.tracks;
  const paths = useMemo(
    () => movingTracks?.map((samples) => createBoatPath(samples, projection)) ?? [],
    [movingTracks, projection],
  );
  const camera = useCamera(fittedViewport, paths, playback);
  const { viewport, liveAdjustment, drawnAdjustment, isAdjusted, controls } = useViewport(
    fittedViewport,
    camera,
  );
  const isZoomedIn = drawnAdjustment.zoom > 1;

  const colorScale = useMemo(
    () => createColorScale({ tracks, cells }, performanceRamp, colorMetric),
    [tracks, cells, performanceRamp, colorMetric],
  );
  const markers = useMemo(() => {
    if (!manoeuvres) return [];
    const visibleManoeuvres = highlightedRange
      ? sliceByTime(manoeuvres, highlightedRange)
      : manoeuvres;
    return layOutMarkers(visibleManoeuvres, viewport, hasGrades || isZoomedIn);
  }, [manoeuvres, highlightedRange, viewport, hasGrades, isZoomedIn]);

  const handleTap = useCallback(
    (point: Point) => {
      const marker = findTappedMarker(markers, point);
      const position = unprojectFromScreen(viewport, point);
      if (marker) onManoeuvrePress?.(marker.manoeuvre);
      else onPositionPress?.({ position, radiusM: TAP_RADIUS / viewport.scale });
    },
    [markers, viewport, onManoeuvrePress, onPositionPress],
  );

  return (
    <View style={{ flexGrow }}>
      <View style={[styles.map, { minHeight, flexGrow }]} onLayout={handleLayout}>
        <TrackGestures
          fittedViewport={fittedViewport}
          controls={controls}
          canPanVertically={isZoomedIn || isFullScreen}
          isFollowing={camera.isFollowing}
          onTap={handleTap}
        >
          <View accessible role="img" aria-label={description} style={styles.touchArea}>
            <View aria-hidden style={styles.drawing}>
              <AdjustedLayer liveAdjustment={liveAdjustment} drawnAdjustment={drawnAdjustment}>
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
              </AdjustedLayer>
              {playback && (
                <MovingBoats
                  paths={paths}
                  highlights={playback.highlights}
                  liveT={playback.liveT}
                  fittedViewport={fittedViewport}
                  liveAdjustment={liveAdjustment}
                />
              )}
              <ScaleBar viewport={viewport} />
            </View>
          </View>
        </TrackGestures>
        {wind && <WindArrow wind={wind} upBearingDeg={upBearingDeg} />}
        {handles.map((handle) => (
          <DragHandle
            key={handle.name}
            handle={handle}
            fittedViewport={fittedViewport}
            liveAdjustment={liveAdjustment}
          />
        ))}
        {overlay}
        <MapButtons
          upBearingDeg={windUpDeg === null ? null : upBearingDeg}
          isNorthUp={isNorthUp}
          isFullScreen={isFullScreen}
          onNorthUpChange={setIsNorthUp}
          onToggleFullScreen={onToggleFullScreen}
        />
      </View>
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

const useStyles = createStylesHook((colors) => ({
  map: { overflow: 'hidden', backgroundColor: colors.water },
  touchArea: { position: 'absolute', inset: 0 },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
