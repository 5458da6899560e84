import type { TrackVertex } from '@luffline/core';

import type { MercatorProjection } from './mercator';
import type { ColoredCell } from './types';

/** SVG path data in projected units, by colour. */
type ColoredPaths = Map<string, string>;

function appendPathData(paths: ColoredPaths, color: string, pathData: string): void {
  paths.set(color, (paths.get(color) ?? '') + pathData);
}

/** `getColor` gives the colour of the line that ends at a vertex. No line joins two segments. */
export function createTrackPaths(
  vertices: TrackVertex[],
  projection: MercatorProjection,
  getColor: (vertex: TrackVertex) => string,
): ColoredPaths {
  const coordinates = vertices.map((vertex) => {
    const { x, y } = projection.project(vertex);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  const paths: ColoredPaths = new Map();
  let previousColor: string | null = null;
  for (let index = 1; index < vertices.length; index += 1) {
    const isJoined = vertices[index - 1].segmentIndex === vertices[index].segmentIndex;
    const color = isJoined ? getColor(vertices[index]) : null;
    if (color !== null) {
      const moveCommand = color === previousColor ? '' : `M${coordinates[index - 1]}`;
      appendPathData(paths, color, `${moveCommand}L${coordinates[index]}`);
    }
    previousColor = color;
  }
  return paths;
}

export function createCellPaths(
  cells: ColoredCell[],
  projection: MercatorProjection,
  getColor: (value: number) => string,
): ColoredPaths {
  const paths: ColoredPaths = new Map();
  for (const cell of cells) {
    const { x, y } = projection.project(cell);
    const size = cell.sizeM * projection.getUnitsPerMetre(cell.lat);
    const corner = `${(x - size / 2).toFixed(1)} ${(y - size / 2).toFixed(1)}`;
    const side = size.toFixed(1);
    appendPathData(paths, getColor(cell.value), `M${corner}h${side}v${side}h-${side}z`);
  }
  return paths;
}
