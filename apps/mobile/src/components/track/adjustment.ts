import type { Point } from './types';

/**
 * A pan and zoom. The fitted drawing is scaled by `zoom` about the middle of the view,
 * and then moved by `x` and `y` screen points.
 */
export interface Adjustment extends Point {
  zoom: number;
}

export const NO_ADJUSTMENT: Adjustment = { x: 0, y: 0, zoom: 1 };

export interface ZoomLimits {
  minZoom: number;
  maxZoom: number;
}

/** Keeps the content at `focalOffset`, in screen points from the middle of the view, in position. */
export function zoomAdjustment(
  { x, y, zoom }: Adjustment,
  factor: number,
  focalOffset: Point,
  { minZoom, maxZoom }: ZoomLimits,
): Adjustment {
  'worklet';
  const nextZoom = Math.min(maxZoom, Math.max(minZoom, zoom * factor));
  return {
    x: focalOffset.x + ((x - focalOffset.x) * nextZoom) / zoom,
    y: focalOffset.y + ((y - focalOffset.y) * nextZoom) / zoom,
    zoom: nextZoom,
  };
}

/** Returns the adjustment that applies `first` and then `second`. */
export function combineAdjustments(first: Adjustment, second: Adjustment): Adjustment {
  'worklet';
  return {
    x: first.x * second.zoom + second.x,
    y: first.y * second.zoom + second.y,
    zoom: first.zoom * second.zoom,
  };
}
