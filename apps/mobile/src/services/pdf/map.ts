import { calculateDistanceAlongM, type LineEnds, type Position } from '@luffline/core';

import { THEMES } from '@/theme/palettes';

import { createMarkup, type Markup } from './markup';

const { colors } = THEMES.day;
/** In the SVG's own units. */
const MAP_SIZE = 400;
const MAP_PADDING = 24;

export interface PdfMap {
  /** At least one. Each is drawn as a continuous line, above those before it. */
  paths: { positions: Position[]; color: string; width: number }[];
  lines: LineEnds[];
  marks: (Position & { label: string })[];
  /** Drawn at the top. */
  twdDeg: number;
  windLabel: string;
}

type Projection = (position: Position) => { x: number; y: number };

function measureExtent(values: number[]): { middle: number; size: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { middle: (min + max) / 2, size: max - min };
}

function createWindUpProjection(positions: Position[], twdDeg: number): Projection {
  const getRightM = (position: Position): number =>
    calculateDistanceAlongM(positions[0], position, twdDeg + 90);
  const getDownM = (position: Position): number =>
    calculateDistanceAlongM(positions[0], position, twdDeg + 180);
  const right = measureExtent(positions.map(getRightM));
  const down = measureExtent(positions.map(getDownM));
  const scale = (MAP_SIZE - 2 * MAP_PADDING) / Math.max(right.size, down.size, 1);
  const convertOffset = (offsetM: number): number =>
    Number((MAP_SIZE / 2 + offsetM * scale).toFixed(1));
  return (position) => ({
    x: convertOffset(getRightM(position) - right.middle),
    y: convertOffset(getDownM(position) - down.middle),
  });
}

/** Draws tracks wind up on a plain square. */
export function renderMap({ paths, lines, marks, twdDeg, windLabel }: PdfMap): Markup {
  const linePaths = lines.map(({ pin, boatEnd }) => ({
    positions: [pin, boatEnd],
    color: colors.text,
    width: 2,
  }));
  const project = createWindUpProjection(
    paths.flatMap(({ positions }) => positions),
    twdDeg,
  );
  const polylines = [...paths, ...linePaths].map(({ positions, color, width }) => {
    const points = positions.map(project).map(({ x, y }) => `${x},${y}`);
    return createMarkup`<polyline points="${points.join(' ')}" stroke="${color}" stroke-width="${width}"/>`;
  });
  const symbols = marks.map((mark) => {
    const { x, y } = project(mark);
    // The two buoys of a gate share a label, and are too close together to show it twice.
    const isLabelled = marks.find(({ label }) => label === mark.label) === mark;
    return [
      createMarkup`<circle cx="${x}" cy="${y}" r="4"/>`,
      isLabelled && createMarkup`<text x="${x + 7}" y="${y - 5}">${mark.label}</text>`,
    ];
  });
  return createMarkup`<svg viewBox="0 0 ${MAP_SIZE} ${MAP_SIZE}">
    <g fill="none" stroke-linejoin="round" stroke-linecap="round">${polylines}
      <path d="M18 10v26m-6-8l6 8l6-8" stroke="${colors.text}" stroke-width="2"/></g>
    <g fill="${colors.text}" font-size="13" font-weight="600">${symbols}<text x="30" y="22">${windLabel}</text></g>
    </svg>`;
}
