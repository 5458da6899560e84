import type { Point } from './types';

/** A boat's screen point and the width of its name. */
export interface LabelAnchor extends Point {
  width: number;
}

// Lengths in screen points.
export const BOAT_LABEL_HEIGHT = 18;
const BOAT_CLEARANCE = 13;
const ROW_HEIGHT = BOAT_LABEL_HEIGHT + 1;

/**
 * Returns the top left corner of each label, or null for a null anchor. A label is to the right of
 * its boat if it fits in `viewWidth`, and moves down until it is clear of the labels above it.
 */
export function layOutLabels(anchors: (LabelAnchor | null)[], viewWidth: number): (Point | null)[] {
  'worklet';
  const labels = anchors.map((anchor) => {
    if (!anchor) return null;
    const { x, y, width } = anchor;
    const fitsRight = x + BOAT_CLEARANCE + width <= viewWidth;
    const left = fitsRight ? x + BOAT_CLEARANCE : x - BOAT_CLEARANCE - width;
    return { x: left, y: y - BOAT_LABEL_HEIGHT / 2, width };
  });
  const sortedLabels = labels
    .filter((label) => label !== null)
    .sort((first, second) => first.y - second.y);
  sortedLabels.forEach((label, index) => {
    for (const above of sortedLabels.slice(0, index)) {
      const sharesColumn = label.x < above.x + above.width && above.x < label.x + label.width;
      if (sharesColumn) label.y = Math.max(label.y, above.y + ROW_HEIGHT);
    }
  });
  return labels;
}

/**
 * Returns the vertical offset that, applied to each of two handles, separates their touch targets.
 * `separation` is from the other handle to this one, in screen points.
 */
export function calculateHandleOffsetY(
  separation: Point,
  { width, height }: { width: number; height: number },
  defaultSign: -1 | 1,
): number {
  'worklet';
  const overlap = height - Math.abs(separation.y);
  if (overlap <= 0 || Math.abs(separation.x) >= width) return 0;
  return ((Math.sign(separation.y) || defaultSign) * overlap) / 2;
}
