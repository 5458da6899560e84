import { normalizeDeg, type Position } from '@luffline/core';
import { z } from 'zod';

import type { Grid } from '../grid';

/** In cells. Absorbs the single-precision arithmetic of a file's producer. */
const CORNER_TOLERANCE = 0.01;

/** The keys are those of ecCodes. */
export const gridHeaderSchema = z.object({
  gridType: z.literal('regular_ll'),
  Ni: z.number().min(2),
  Nj: z.number().min(2),
  iScansNegatively: z.number(),
  jPointsAreConsecutive: z.number(),
  alternativeRowScanning: z.literal(0),
  latitudeOfFirstGridPointInDegrees: z.number(),
  latitudeOfLastGridPointInDegrees: z.number(),
  longitudeOfFirstGridPointInDegrees: z.number(),
  longitudeOfLastGridPointInDegrees: z.number(),
  // A message may omit its increments.
  iDirectionIncrementInDegrees: z.number().catch(0),
  jDirectionIncrementInDegrees: z.number().catch(0),
});

/** A message's grid, with the order in which its values visit the nodes. */
export interface GridScan {
  grid: Grid;
  getPosition(valueIndex: number): Position;
}

/**
 * Derives the step from the corners, because the stated increment is rounded. A span of exactly
 * `nodeCount` increments means that the last corner is stated one step too far, as in RTOFS.
 */
function calculateStepDeg(spanDeg: number, nodeCount: number, incrementDeg: number): number {
  const isOneStepTooFar =
    Math.abs(spanDeg - nodeCount * incrementDeg) < CORNER_TOLERANCE * incrementDeg;
  return isOneStepTooFar ? incrementDeg : spanDeg / (nodeCount - 1);
}

export function createGridScan(header: z.infer<typeof gridHeaderSchema>): GridScan {
  const {
    Ni: columnCount,
    Nj: rowCount,
    latitudeOfFirstGridPointInDegrees: firstLat,
    latitudeOfLastGridPointInDegrees: lastLat,
    longitudeOfFirstGridPointInDegrees: firstLon,
    longitudeOfLastGridPointInDegrees: lastLon,
  } = header;
  const latSign = Math.sign(lastLat - firstLat);
  const lonSign = header.iScansNegatively ? -1 : 1;
  const heightDeg = Math.abs(lastLat - firstLat);
  const widthDeg = normalizeDeg(lonSign * (lastLon - firstLon)) || 360;
  const latStepDeg = calculateStepDeg(heightDeg, rowCount, header.jDirectionIncrementInDegrees);
  const lonStepDeg = calculateStepDeg(widthDeg, columnCount, header.iDirectionIncrementInDegrees);

  function getPosition(valueIndex: number): Position {
    const [rowOffset, columnOffset] = header.jPointsAreConsecutive
      ? [valueIndex % rowCount, Math.floor(valueIndex / rowCount)]
      : [Math.floor(valueIndex / columnCount), valueIndex % columnCount];
    return {
      lat: firstLat + latSign * rowOffset * latStepDeg,
      lon: firstLon + lonSign * columnOffset * lonStepDeg,
    };
  }

  const lastPosition = getPosition(rowCount * columnCount - 1);
  const southLat = Math.min(firstLat, lastPosition.lat);
  const westLon = normalizeDeg(Math.min(firstLon, lastPosition.lon));
  return {
    grid: { southLat, westLon, latStepDeg, lonStepDeg, rowCount, columnCount },
    getPosition,
  };
}
