import { calculateDestination, type Position } from '@luffline/core';
import { useMemo } from 'react';

import type { Size } from '@/hooks/useLayoutSize';

import { createMercatorProjection } from './mercator';
import type { ColoredCell, DrawnTrack, TrackLayers } from './types';
import { fitViewport, type Viewport } from './viewport';

function listOppositeCorners(cell: ColoredCell): Position[] {
  const halfDiagonalM = cell.sizeM * Math.SQRT1_2;
  return [45, 225].map((bearingDeg) => calculateDestination(cell, halfDiagonalM, bearingDeg));
}

/** Excludes vertices that are not sailing, because a road trip would dominate the scale. */
function listFittedVertices({ vertices }: DrawnTrack): Position[] {
  const sailingVertices = vertices.filter(({ isSailing }) => isSailing);
  return sailingVertices.length > 0 ? sailingVertices : vertices;
}

/** Returns the viewport that shows `focus`, or every layer when `focus` is absent or empty. */
export function useFittedViewport(
  { tracks, cells, lines, points, course }: TrackLayers,
  focus: Position[] | undefined,
  { width, height }: Size,
  upBearingDeg: number,
): Viewport {
  const positions = useMemo(
    (): Position[] => [
      ...(tracks ?? []).flatMap(listFittedVertices),
      ...(cells ?? []).flatMap(listOppositeCorners),
      ...(course?.line ? [course.line.pin, course.line.boatEnd] : []),
      ...(course?.marks ?? []),
      ...(lines ?? []).flatMap(({ from, to }) => [from, to]),
      ...(points ?? []).map(({ position }) => position),
    ],
    [tracks, cells, lines, points, course],
  );
  // The paths depend on the projection, so it keeps its identity while the origin is unchanged.
  const { lat, lon } = positions.at(0) ?? focus?.at(0) ?? { lat: 0, lon: 0 };
  const projection = useMemo(
    () => createMercatorProjection({ lat, lon }, upBearingDeg),
    [lat, lon, upBearingDeg],
  );
  const fittedPositions = focus?.length ? focus : positions;
  return useMemo(
    () => fitViewport(fittedPositions, { projection, width, height }),
    [fittedPositions, projection, width, height],
  );
}
