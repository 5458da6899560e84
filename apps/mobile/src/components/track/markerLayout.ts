import { findMinBy, type Manoeuvre, type Position } from '@luffline/core';

import type { Point } from './types';
import { calculateTranslation, projectToScreen, type Viewport } from './viewport';

/** A manoeuvre at its screen point. */
export interface ManoeuvreMarker extends Point {
  manoeuvre: Manoeuvre;
  /** Whether there is room to show the grade. The other markers are dots. */
  hasLabel: boolean;
}

/** One or more marks at their screen point. */
export interface MarkGroup extends Point {
  numbers: number[];
}

/** More labels than this would hide the track. */
const MAX_LABEL_COUNT = 40;
// Distances in screen points.
export const LABEL_RADIUS = 8;
const MIN_LABEL_DISTANCE = 24;
const DOT_CELL_SIZE = 14;
export const TAP_RADIUS = 22;

function calculateScreenDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Keeps one marker in each cell of a grid that moves with the content. */
function downsampleMarkers(markers: ManoeuvreMarker[], gridOrigin: Point): ManoeuvreMarker[] {
  const markersByCell = new Map<string, ManoeuvreMarker>();
  for (const marker of markers) {
    const columnIndex = Math.round((marker.x - gridOrigin.x) / DOT_CELL_SIZE);
    const rowIndex = Math.round((marker.y - gridOrigin.y) / DOT_CELL_SIZE);
    markersByCell.set(`${columnIndex},${rowIndex}`, marker);
  }
  return [...markersByCell.values()];
}

/** Returns the markers inside `viewport`. Their number is bounded by the size of the view. */
export function layOutMarkers(
  manoeuvres: Manoeuvre[],
  viewport: Viewport,
  hasGrades: boolean,
): ManoeuvreMarker[] {
  const markers = manoeuvres
    .map((manoeuvre) => {
      const { x, y } = projectToScreen(viewport, manoeuvre);
      return { x, y, manoeuvre, hasLabel: false };
    })
    .filter(({ x, y }) => x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height);
  if (!hasGrades || markers.length > MAX_LABEL_COUNT) {
    return downsampleMarkers(markers, calculateTranslation(viewport));
  }
  for (const marker of markers) {
    marker.hasLabel = !markers.some(
      (other) => other.hasLabel && calculateScreenDistance(marker, other) < MIN_LABEL_DISTANCE,
    );
  }
  return markers;
}

/** Groups the marks whose labels would overlap, as those of a buoy that is rounded on each lap. */
export function groupMarks(marks: Position[], viewport: Viewport): MarkGroup[] {
  const groups: MarkGroup[] = [];
  marks.forEach((mark, index) => {
    const point = projectToScreen(viewport, mark);
    const group = groups.find(
      (other) => calculateScreenDistance(point, other) < MIN_LABEL_DISTANCE,
    );
    if (group) group.numbers.push(index + 1);
    else groups.push({ ...point, numbers: [index + 1] });
  });
  return groups;
}

/** Returns the marker closest to `tapPoint`, or null if none is within `TAP_RADIUS`. */
export function findTappedMarker(
  markers: ManoeuvreMarker[],
  tapPoint: Point,
): ManoeuvreMarker | null {
  // A label covers the dots beneath it, so its distance is measured from its edge.
  const calculateEdgeDistance = (marker: ManoeuvreMarker): number =>
    calculateScreenDistance(marker, tapPoint) - (marker.hasLabel ? LABEL_RADIUS : 0);
  const candidates = markers.filter(
    (marker) => calculateScreenDistance(marker, tapPoint) <= TAP_RADIUS,
  );
  return candidates.length > 0 ? findMinBy(candidates, calculateEdgeDistance) : null;
}
