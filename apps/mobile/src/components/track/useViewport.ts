import type { Position } from '@luffline/core';
import { useMemo, useState } from 'react';

import type { Point } from './types';
import { clampScale, panViewport, zoomViewport, type Viewport } from './viewport';

export interface ViewportControls {
  panBy(change: Point): void;
  /** `focalPoint` defaults to the middle of the view. */
  zoomBy(factor: number, focalPoint?: Point): void;
  resetViewport(): void;
}

interface ViewportState {
  viewport: Viewport;
  /** The sailor has panned or zoomed. */
  isAdjusted: boolean;
  isZoomedIn: boolean;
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
  const [adjustment, setAdjustment] = useState<{ key: string; viewport: Viewport } | null>(null);
  const isFollowing = followedPosition !== undefined;

  const controls = useMemo((): ViewportControls => {
    function updateViewport(update: (viewport: Viewport) => Viewport): void {
      setAdjustment((previous) => ({
        key,
        viewport: update(previous?.key === key ? previous.viewport : fittedViewport),
      }));
    }
    return {
      panBy: (change) => updateViewport((viewport) => panViewport(viewport, change)),
      zoomBy: (factor, focalPoint) =>
        updateViewport((viewport) => {
          const scale = clampScale(viewport.scale * factor, fittedViewport.scale);
          if (!focalPoint || isFollowing) return { ...viewport, scale };
          return zoomViewport(viewport, scale, focalPoint);
        }),
      resetViewport: () => setAdjustment(null),
    };
  }, [key, fittedViewport, isFollowing]);

  const isAdjusted = adjustment?.key === key;
  const adjustedViewport = isAdjusted ? adjustment.viewport : fittedViewport;
  const isZoomedIn = adjustedViewport.scale > fittedViewport.scale;
  const viewport =
    isFollowing && isZoomedIn
      ? followPosition(adjustedViewport, fittedViewport, followedPosition)
      : adjustedViewport;
  return { viewport, isAdjusted, isZoomedIn, controls };
}
