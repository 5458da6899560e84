import type { Position } from '@luffline/core';

import type { Adjustment, ZoomLimits } from './adjustment';
import type { MercatorProjection } from './mercator';
import type { Point } from './types';

/** The part of the projected plane that a view of `width` by `height` screen points shows. */
export interface Viewport {
  projection: MercatorProjection;
  width: number;
  height: number;
  /** The projected point at the middle of the view. */
  center: Point;
  /** Screen points to a projected unit. */
  scale: number;
}

/** In screen points. The top has room for the wind arrow. */
const FIT_PADDING = { side: 24, top: 46, bottom: 24 };
/** Keeps a moored boat's GPS noise from filling the view. */
const MAX_FITTED_SCALE = 2;
/** Below Google's highest zoom level at any latitude. */
const MAX_SCALE = 4;
/** The furthest that the view zooms out, relative to the fitted scale. */
const MIN_ZOOM = 1 / 16;

/** Returns the viewport that shows all of `positions`. */
export function fitViewport(
  positions: Position[],
  frame: Pick<Viewport, 'projection' | 'width' | 'height'>,
): Viewport {
  if (positions.length === 0) return { ...frame, center: { x: 0, y: 0 }, scale: MAX_FITTED_SCALE };
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const position of positions) {
    const { x, y } = frame.projection.project(position);
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const { side, top, bottom } = FIT_PADDING;
  const scale = Math.min(
    Math.max(1, frame.width - 2 * side) / (max.x - min.x),
    Math.max(1, frame.height - top - bottom) / (max.y - min.y),
    MAX_FITTED_SCALE,
  );
  const center = { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 };
  return panViewport({ ...frame, center, scale }, { x: 0, y: (top - bottom) / 2 });
}

/** Returns the screen point of `position`, from the view's top left corner. */
export function projectToScreen(viewport: Viewport, position: Position): Point {
  const { projection, width, height, center, scale } = viewport;
  const { x, y } = projection.project(position);
  return { x: width / 2 + (x - center.x) * scale, y: height / 2 + (y - center.y) * scale };
}

/** Reverses `projectToScreen`. */
export function unprojectFromScreen(viewport: Viewport, { x, y }: Point): Position {
  const { projection, width, height, center, scale } = viewport;
  return projection.unproject({
    x: center.x + (x - width / 2) / scale,
    y: center.y + (y - height / 2) / scale,
  });
}

/** Returns the screen point of the projection's origin. */
export function calculateTranslation({ width, height, center, scale }: Viewport): Point {
  return { x: width / 2 - center.x * scale, y: height / 2 - center.y * scale };
}

/** Moves the content by `change` screen points. */
export function panViewport(viewport: Viewport, change: Point): Viewport {
  const { center, scale } = viewport;
  return {
    ...viewport,
    center: { x: center.x - change.x / scale, y: center.y - change.y / scale },
  };
}

export function calculateZoomLimits(fittedViewport: Viewport): ZoomLimits {
  return { minZoom: MIN_ZOOM, maxZoom: MAX_SCALE / fittedViewport.scale };
}

export function adjustViewport(fittedViewport: Viewport, adjustment: Adjustment): Viewport {
  const scale = fittedViewport.scale * adjustment.zoom;
  return panViewport({ ...fittedViewport, scale }, adjustment);
}
