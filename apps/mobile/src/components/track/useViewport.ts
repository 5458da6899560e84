import type { Position } from '@luffline/core';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { NO_ADJUSTMENT, zoomAdjustment, type Adjustment } from './adjustment';
import { adjustViewport, calculateZoomLimits, panViewport, type Viewport } from './viewport';

export interface ViewportControls {
  /** Renders the drawing again for `adjustment`, which a gesture has already applied. */
  drawAdjustment(adjustment: Adjustment): void;
  /** Zooms about the middle of the view. */
  zoomBy(factor: number): void;
  resetViewport(): void;
}

interface ViewportState {
  /** The viewport of `drawnAdjustment`. */
  viewport: Viewport;
  /** What the screen shows. Gestures update it on the UI thread, on every frame. */
  liveAdjustment: SharedValue<Adjustment>;
  /** What React last rendered. It equals `liveAdjustment` except during a gesture. */
  drawnAdjustment: Adjustment;
  controls: ViewportControls;
}

/** Equal keys mean equal viewports, whatever their identity. */
function createViewportKey({ projection, center, scale, width, height }: Viewport): string {
  const { lat, lon } = projection.unproject(center);
  return [lat, lon, center.x, center.y, scale, width, height].join();
}

/** Shifts `viewport` towards `position`: not at all at the fitted scale, and fully at high zoom. */
function followPosition(
  viewport: Viewport,
  fittedViewport: Viewport,
  position: Position,
): Viewport {
  const { x, y } = viewport.projection.project(position);
  const weight = (1 - (fittedViewport.scale / viewport.scale) ** 2) * viewport.scale;
  return panViewport(viewport, {
    x: (fittedViewport.center.x - x) * weight,
    y: (fittedViewport.center.y - y) * weight,
  });
}

/**
 * Applies pan and zoom to `fittedViewport`, and discards them when it changes. While zoomed in, the
 * viewport moves with `followedPosition`.
 */
export function useViewport(fittedViewport: Viewport, followedPosition?: Position): ViewportState {
  const key = createViewportKey(fittedViewport);
  const liveAdjustment = useSharedValue(NO_ADJUSTMENT);
  const [drawn, setDrawn] = useState({ key, adjustment: NO_ADJUSTMENT });
  if (drawn.key !== key) setDrawn({ key, adjustment: NO_ADJUSTMENT });
  useLayoutEffect(() => liveAdjustment.set(NO_ADJUSTMENT), [key, liveAdjustment]);

  const controls = useMemo((): ViewportControls => {
    const drawAdjustment = (adjustment: Adjustment): void => setDrawn({ key, adjustment });
    function setAdjustment(adjustment: Adjustment): void {
      liveAdjustment.set(adjustment);
      drawAdjustment(adjustment);
    }
    const limits = calculateZoomLimits(fittedViewport);
    return {
      drawAdjustment,
      zoomBy: (factor) =>
        setAdjustment(zoomAdjustment(liveAdjustment.get(), factor, { x: 0, y: 0 }, limits)),
      resetViewport: () => setAdjustment(NO_ADJUSTMENT),
    };
  }, [key, fittedViewport, liveAdjustment]);

  const drawnAdjustment = drawn.adjustment;
  const adjustedViewport = useMemo(
    () => adjustViewport(fittedViewport, drawnAdjustment),
    [fittedViewport, drawnAdjustment],
  );
  const viewport =
    followedPosition && drawnAdjustment.zoom > 1
      ? followPosition(adjustedViewport, fittedViewport, followedPosition)
      : adjustedViewport;
  return { viewport, liveAdjustment, drawnAdjustment, controls };
}
