import { useLayoutEffect, useMemo, useState } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import {
  combineAdjustments,
  NO_ADJUSTMENT,
  zoomAdjustment,
  type Adjustment,
  type ZoomLimits,
} from './adjustment';
import type { Camera } from './useCamera';
import { adjustViewport, calculateZoomLimits, type Viewport } from './viewport';

export interface ViewportControls {
  /** The sailor's pan and zoom. Gestures update it on the UI thread, on every frame. */
  gestureAdjustment: SharedValue<Adjustment>;
  zoomLimits: ZoomLimits;
  /** Renders the drawing again for `adjustment`, which a gesture has already applied. */
  drawAdjustment(adjustment: Adjustment): void;
  /** Zooms about the middle of the view. */
  zoomBy(factor: number): void;
  resetViewport(): void;
}

interface ViewportState {
  /** The viewport of `drawnAdjustment`. */
  viewport: Viewport;
  /** What the screen shows: the camera's adjustment, and then the sailor's. */
  liveAdjustment: DerivedValue<Adjustment>;
  /** What React last rendered. It equals `liveAdjustment` while nothing moves. */
  drawnAdjustment: Adjustment;
  /** The sailor has panned or zoomed. */
  isAdjusted: boolean;
  controls: ViewportControls;
}

/** Relative to the scale that a following camera chooses. */
const FOLLOWING_ZOOM_LIMITS: ZoomLimits = { minZoom: 1 / 32, maxZoom: 4 };

/** Equal keys mean equal viewports, whatever their identity. */
function createViewportKey({ projection, center, scale, width, height }: Viewport): string {
  const { lat, lon } = projection.unproject(center);
  return [lat, lon, center.x, center.y, scale, width, height].join();
}

/**
 * Applies `camera`, and then pan and zoom, to `fittedViewport`. Pan and zoom are discarded when the
 * viewport or the followed boats change.
 */
export function useViewport(fittedViewport: Viewport, camera: Camera): ViewportState {
  const { isFollowing, liveAdjustment: liveCamera, drawnAdjustment: drawnCamera } = camera;
  const key = `${createViewportKey(fittedViewport)}/${camera.key}`;
  const gestureAdjustment = useSharedValue(NO_ADJUSTMENT);
  const [drawnState, setDrawnState] = useState({ key, adjustment: NO_ADJUSTMENT });
  if (drawnState.key !== key) setDrawnState({ key, adjustment: NO_ADJUSTMENT });
  useLayoutEffect(() => gestureAdjustment.set(NO_ADJUSTMENT), [key, gestureAdjustment]);

  const controls = useMemo((): ViewportControls => {
    const drawAdjustment = (adjustment: Adjustment): void => setDrawnState({ key, adjustment });
    function setAdjustment(adjustment: Adjustment): void {
      gestureAdjustment.set(adjustment);
      drawAdjustment(adjustment);
    }
    const zoomLimits = isFollowing ? FOLLOWING_ZOOM_LIMITS : calculateZoomLimits(fittedViewport);
    return {
      gestureAdjustment,
      zoomLimits,
      drawAdjustment,
      zoomBy: (factor) =>
        setAdjustment(zoomAdjustment(gestureAdjustment.get(), factor, { x: 0, y: 0 }, zoomLimits)),
      resetViewport: () => setAdjustment(NO_ADJUSTMENT),
    };
  }, [key, isFollowing, fittedViewport, gestureAdjustment]);

  const liveAdjustment = useDerivedValue(() =>
    combineAdjustments(liveCamera.get(), gestureAdjustment.get()),
  );
  const drawnAdjustment = useMemo(
    () => combineAdjustments(drawnCamera, drawnState.adjustment),
    [drawnCamera, drawnState.adjustment],
  );
  const viewport = useMemo(
    () => adjustViewport(fittedViewport, drawnAdjustment),
    [fittedViewport, drawnAdjustment],
  );
  const isAdjusted = drawnState.adjustment !== NO_ADJUSTMENT;
  return { viewport, liveAdjustment, drawnAdjustment, isAdjusted, controls };
}
