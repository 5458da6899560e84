import {
  calculateBearingDeg,
  calculateCourseSideBearingDeg,
  calculateDistanceM,
  calculateLineBias,
  clampValue,
  normalizeSignedDeg,
  type LineOffset,
  type OrientedLine,
} from '@luffline/core';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { SvgLabel } from '@/components/SvgLabel';
import { radii, useTheme } from '@/theme';

interface LineDrawingProps {
  line: OrientedLine;
  /** Null without a current fix. */
  boatOffset: LineOffset | null;
  headingDeg: number | null;
  isOver: boolean;
}

// All lengths are in view box units.
const WIDTH = 200;
const HEIGHT = 124;
const LINE_Y = 48;
const LINE_LENGTH = 132;
/** A boat that is further away is drawn at this margin from the edge. */
const BOAT_MARGIN = 13;

// Each symbol is centred on the origin. The hulls point up, and the wind blows down.
const HULL_PATH_DATA = 'M0 -11C5 -6 6 3 4.5 10H-4.5C-6 3 -5 -6 0 -11z';
const PIN_PATH_DATA = 'M0 -8L7 6H-7z';
const WIND_PATH_DATA = 'M0 -14V14M-6 7L0 14L6 7';

const LABEL_PROPS = { fontWeight: '700', textAnchor: 'middle' } as const;

const ENDS = [
  { end: 'pin', fractionFromPin: 0, pathData: PIN_PATH_DATA },
  { end: 'boat', fractionFromPin: 1, pathData: HULL_PATH_DATA },
] as const;

function clampToView(coordinate: number, size: number): number {
  return clampValue(coordinate, BOAT_MARGIN, size - BOAT_MARGIN);
}

/** Draws the line level with the course side up, as the sailor sees it on the approach. */
export function LineDrawing({
  line,
  boatOffset,
  headingDeg,
  isOver,
}: LineDrawingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { favoured } = calculateLineBias(line);
  const upDeg = calculateCourseSideBearingDeg(line);
  const isPinOnLeft = normalizeSignedDeg(calculateBearingDeg(line.pin, line.boatEnd) - upDeg) > 0;
  const [leftX, rightX] = [(WIDTH - LINE_LENGTH) / 2, (WIDTH + LINE_LENGTH) / 2];
  const scaleFraction = scaleLinear(isPinOnLeft ? [leftX, rightX] : [rightX, leftX]);
  const unitsPerM = LINE_LENGTH / calculateDistanceM(line.pin, line.boatEnd);
  const boatPoint = boatOffset && {
    x: clampToView(scaleFraction(boatOffset.fractionFromPin), WIDTH),
    y: clampToView(LINE_Y + boatOffset.distanceM * unitsPerM, HEIGHT),
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('start.line.drawing')}
      style={[styles.frame, { backgroundColor: colors.water }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Line
          x2={WIDTH}
          y1={LINE_Y}
          y2={LINE_Y}
          stroke={colors.secondaryText}
          strokeDasharray="2 4"
        />
        <Line x1={leftX} x2={rightX} y1={LINE_Y} y2={LINE_Y} stroke={colors.text} strokeWidth={2} />
        <Path
          d={WIND_PATH_DATA}
          transform={`translate(${WIDTH / 2} 21) rotate(${line.twdDeg - upDeg})`}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        {ENDS.map(({ end, fractionFromPin, pathData }) => (
          <G key={end} transform={`translate(${scaleFraction(fractionFromPin)} ${LINE_Y})`}>
            {favoured === end && (
              <Circle r={15} fill={colors.surface} stroke={colors.success} strokeWidth={3} />
            )}
            <Path d={pathData} fill={colors.text} />
            <SvgLabel
              {...LABEL_PROPS}
              text={t(`start.line.favoured.${end}`)}
              x={0}
              y={-27}
              fontSize={14}
              color={colors.secondaryText}
            />
          </G>
        ))}
        {boatPoint && (
          <G
            transform={`translate(${boatPoint.x} ${boatPoint.y})`}
            fill={colors.primary}
            stroke={colors.surface}
          >
            {headingDeg === null ? (
              <Circle r={7} />
            ) : (
              <Path d={HULL_PATH_DATA} transform={`rotate(${headingDeg - upDeg})`} />
            )}
          </G>
        )}
        {isOver && (
          <SvgLabel
            {...LABEL_PROPS}
            text={t('start.line.over')}
            x={WIDTH / 2}
            y={HEIGHT - 32}
            fontSize={56}
            color={colors.error}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: WIDTH / HEIGHT, borderRadius: radii.input },
});
