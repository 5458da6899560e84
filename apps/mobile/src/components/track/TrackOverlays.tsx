import { clampValue } from '@luffline/core';
import { Fragment, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { MONOSPACE_CHARACTER_WIDTH, spacing, useTheme } from '@/theme';

import { SvgLabel } from '../SvgLabel';
import type { OverlayLine, OverlayPoint, Point } from './types';
import { projectToScreen, type Viewport } from './viewport';

const LABEL_FONT_SIZE = 12;
const LABEL_OFFSET = 15;
/** Labels of points that are closer than this could overlap. */
const LABEL_CLEARANCE = 60;
/** The wind badge could cover a label above a point that is closer than this to the top edge. */
const TOP_CLEARANCE = 64;
const ARROWHEAD_LENGTH = 8;
const ARROWHEAD_ANGLE_RAD = Math.PI / 6;

function createArrowheadPathData(start: Point, end: Point): string {
  const direction = Math.atan2(end.y - start.y, end.x - start.x);
  const [left, right] = [direction - ARROWHEAD_ANGLE_RAD, direction + ARROWHEAD_ANGLE_RAD].map(
    (angle) =>
      `${end.x - ARROWHEAD_LENGTH * Math.cos(angle)} ${end.y - ARROWHEAD_LENGTH * Math.sin(angle)}`,
  );
  return `M${left}L${end.x} ${end.y}L${right}`;
}

export function OverlayLines({
  lines,
  viewport,
}: {
  lines: OverlayLine[];
  viewport: Viewport;
}): ReactElement[] {
  return lines.map(({ from, to, color, isDashed, isThin, hasArrowhead }, index) => {
    const start = projectToScreen(viewport, from);
    const end = projectToScreen(viewport, to);
    return (
      <G key={index} stroke={color} strokeWidth={isThin ? 0.5 : 2} fill="none">
        <Path
          d={`M${start.x} ${start.y}L${end.x} ${end.y}`}
          strokeDasharray={isDashed ? [6, 4] : undefined}
        />
        {hasArrowhead && <Path d={createArrowheadPathData(start, end)} />}
      </G>
    );
  });
}

/** A label is above its point, or below it near the top edge or when a nearby point is higher. */
export function OverlayPoints({
  points,
  viewport,
}: {
  points: OverlayPoint[];
  viewport: Viewport;
}): ReactElement[] {
  const { colors } = useTheme();
  const screenPoints = points
    .map((point) => ({ ...point, ...projectToScreen(viewport, point.position) }))
    .filter(({ x }) => x >= 0 && x <= viewport.width)
    .sort((first, second) => first.y - second.y);

  return screenPoints.map(({ x, y, label, color }, index) => {
    const hasHigherNeighbour = screenPoints
      .slice(0, index)
      .some((other) => Math.hypot(other.x - x, other.y - y) < LABEL_CLEARANCE);
    const margin = (label.length * LABEL_FONT_SIZE * MONOSPACE_CHARACTER_WIDTH) / 2 + spacing.xs;
    return (
      <Fragment key={index}>
        <Circle cx={x} cy={y} r={5.5} fill={color} stroke={colors.water} strokeWidth={1.5} />
        <SvgLabel
          text={label}
          x={clampValue(x, margin, viewport.width - margin)}
          y={hasHigherNeighbour || y < TOP_CLEARANCE ? y + LABEL_OFFSET : y - LABEL_OFFSET}
          textAnchor="middle"
          fontSize={LABEL_FONT_SIZE}
          fontWeight="700"
          color={colors.text}
          outlineColor={colors.water}
        />
      </Fragment>
    );
  });
}
