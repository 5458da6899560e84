import { clampValue, findMaxBy, type LineEnds } from '@luffline/core';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { MONOSPACE_CHARACTER_WIDTH, useTheme } from '@/theme';

import { SvgLabel } from '../SvgLabel';
import { groupMarks, type MarkGroup } from './markerLayout';
import type { DrawnCourse } from './types';
import { projectToScreen, type Viewport } from './viewport';

// Lengths in screen points.
const BUOY_RADIUS = 4.5;
const LABEL_FONT_SIZE = 12;
const LABEL_HEIGHT = 18;
const LABEL_GAP = 8;

/** The pin is a buoy, and the committee boat is a square. */
function LineSymbol({ line, viewport }: { line: LineEnds; viewport: Viewport }): ReactElement {
  const { colors } = useTheme();
  const pin = projectToScreen(viewport, line.pin);
  const boatEnd = projectToScreen(viewport, line.boatEnd);
  return (
    <G stroke={colors.text} strokeWidth={1.5}>
      <Path d={`M${pin.x} ${pin.y}L${boatEnd.x} ${boatEnd.y}`} strokeDasharray={[4, 3]} />
      <Circle cx={pin.x} cy={pin.y} r={BUOY_RADIUS} fill={colors.warning} />
      <Rect x={boatEnd.x - 3.5} y={boatEnd.y - 3.5} width={7} height={7} fill={colors.text} />
    </G>
  );
}

/** The label is on the side that faces away from the middle of the view, and so from the track. */
function MarkLabel({ group, viewport }: { group: MarkGroup; viewport: Viewport }): ReactElement {
  const { colors } = useTheme();
  const text = group.numbers.join(',');
  const halfWidth =
    (LABEL_HEIGHT + (text.length - 1) * LABEL_FONT_SIZE * MONOSPACE_CHARACTER_WIDTH) / 2;
  const direction = group.x < viewport.width / 2 ? -1 : 1;
  const x = clampValue(
    group.x + direction * (halfWidth + LABEL_GAP),
    halfWidth,
    viewport.width - halfWidth,
  );
  return (
    <G transform={`translate(${x} ${group.y})`}>
      <Rect
        x={-halfWidth}
        y={-LABEL_HEIGHT / 2}
        width={2 * halfWidth}
        height={LABEL_HEIGHT}
        rx={LABEL_HEIGHT / 2}
        fill={colors.text}
      />
      <SvgLabel
        text={text}
        x={0}
        y={0}
        textAnchor="middle"
        fontSize={LABEL_FONT_SIZE}
        fontWeight="700"
        color={colors.surface}
      />
    </G>
  );
}

interface CourseSymbolsProps {
  course: DrawnCourse;
  viewport: Viewport;
}

export function CourseSymbols({
  course: { line, marks },
  viewport,
}: CourseSymbolsProps): ReactElement {
  const { colors } = useTheme();
  const buoys = marks.flatMap((mark) => mark.positions ?? mark);
  // A gate is labelled beside its outer buoy, so that the label covers neither.
  const labelledBuoys = marks.map((mark) =>
    findMaxBy(mark.positions ?? [mark], (buoy) =>
      Math.abs(projectToScreen(viewport, buoy).x - viewport.width / 2),
    ),
  );
  return (
    <>
      {line && <LineSymbol line={line} viewport={viewport} />}
      <G fill={colors.warning} stroke={colors.text} strokeWidth={1.5}>
        {buoys.map((buoy, index) => {
          const { x, y } = projectToScreen(viewport, buoy);
          return <Circle key={index} cx={x} cy={y} r={BUOY_RADIUS} />;
        })}
      </G>
      {groupMarks(labelledBuoys, viewport)
        .filter(({ x }) => x >= 0 && x <= viewport.width)
        .map((group) => (
          <MarkLabel key={group.numbers[0]} group={group} viewport={viewport} />
        ))}
    </>
  );
}
