import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

import { getGradeColor, NO_GRADE_TEXT } from '../GradeBadge';
import { SvgLabel } from '../SvgLabel';
import { createCirclePathData } from '../svgPaths';
import { LABEL_RADIUS, type ManoeuvreMarker } from './markerLayout';
import type { Point } from './types';

const DOT_RADIUS = 2.5;

/** A play symbol. */
export function StartSymbol({ x, y }: Point): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={8} fill={colors.text} stroke={colors.water} strokeWidth={1.5} />
      <Path d="M-2.5 -4L4 0L-2.5 4z" fill={colors.surface} />
    </G>
  );
}

/** A chequered flag. */
export function FinishSymbol({ x, y }: Point): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x - 6} ${y - 6})`}>
      <Rect width={12} height={12} fill={colors.surface} stroke={colors.text} strokeWidth={1.5} />
      <Path d="M0 0h4v4H0zM8 0h4v4H8zM4 4h4v4H4zM0 8h4v4H0zM8 8h4v4H8z" fill={colors.text} />
    </G>
  );
}

/** The grade in a circle for a tack, and in a square for a gybe. */
function GradeSymbol({ x, y, manoeuvre: { grade, type } }: ManoeuvreMarker): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        x={-LABEL_RADIUS}
        y={-LABEL_RADIUS}
        width={2 * LABEL_RADIUS}
        height={2 * LABEL_RADIUS}
        rx={type === 'tack' ? LABEL_RADIUS : 3}
        fill={colors.surface}
        stroke={colors[getGradeColor(grade)]}
        strokeWidth={1.5}
      />
      <SvgLabel
        text={grade ?? NO_GRADE_TEXT}
        x={0}
        y={0}
        textAnchor="middle"
        fontSize={11}
        fontWeight="700"
        color={colors.text}
      />
    </G>
  );
}

export function ManoeuvreSymbols({ markers }: { markers: ManoeuvreMarker[] }): ReactElement {
  const { colors } = useTheme();
  const dots = markers.filter(({ hasLabel }) => !hasLabel);
  return (
    <>
      <Path
        d={dots.map(({ x, y }) => createCirclePathData(x, y, DOT_RADIUS)).join('')}
        fill={colors.surface}
        stroke={colors.text}
      />
      {markers
        .filter(({ hasLabel }) => hasLabel)
        .map((marker) => (
          <GradeSymbol key={marker.manoeuvre.t} {...marker} />
        ))}
    </>
  );
}
