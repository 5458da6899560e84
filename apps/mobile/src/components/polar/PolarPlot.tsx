import { RADIANS_PER_DEG, type PolarGrid, type PolarLookup } from '@luffline/core';
import { scaleLinear } from 'd3-scale';
import { pointRadial } from 'd3-shape';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { PolarAxes, RING_COUNT } from './PolarAxes';
import { createPolarCurve } from './polarCurves';

/** Fits a card on a 320-point screen. */
const RADIUS = 170;
const ORIGIN = { x: 52, y: RADIUS + 26 };
const SIZE = { width: ORIGIN.x + RADIUS + 36, height: ORIGIN.y * 2 };

export const VMG_DIRECTIONS = ['upwind', 'downwind'] as const;

interface PolarPlotProps {
  grid: PolarGrid;
  lookup: PolarLookup;
  /** The wind speeds that have a curve. */
  twsBins: number[];
  selectedTwsKn: number;
  selectedTwaDeg: number | null;
  onSelectTwa(twaDeg: number): void;
}

export function PolarPlot({
  grid,
  lookup,
  twsBins,
  selectedTwsKn,
  selectedTwaDeg,
  onSelectTwa,
}: PolarPlotProps): ReactElement {
  const { t } = useTranslation();
  const { colors, chartSeries } = useTheme();
  const { radiusScale, curves } = useMemo(() => {
    const maxSpeedKn = Math.max(...grid.targets.map((row) => Math.max(...row.map(Number))));
    const scale = scaleLinear([0, maxSpeedKn], [0, RADIUS]).nice(RING_COUNT);
    return {
      radiusScale: scale,
      curves: twsBins.map((twsKn) => createPolarCurve(lookup, twsKn, grid.twaBins, scale)),
    };
  }, [grid, lookup, twsBins]);

  function handleTouch({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const angleRad = Math.atan2(Math.abs(locationX - ORIGIN.x), ORIGIN.y - locationY);
    onSelectTwa(Math.round(angleRad / RADIANS_PER_DEG));
  }

  const selectedCurve = curves.find((curve) => curve.twsKn === selectedTwsKn);
  const [cursorX, cursorY] = pointRadial((selectedTwaDeg ?? 0) * RADIANS_PER_DEG, RADIUS);
  return (
    <View
      accessible
      role="img"
      aria-label={t('polars.diagram.description', { twsKn: selectedTwsKn })}
      style={styles.plot}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleTouch}
    >
      <Svg
        {...SIZE}
        viewBox={`${-ORIGIN.x} ${-ORIGIN.y} ${SIZE.width} ${SIZE.height}`}
        fill="none"
        strokeLinecap="round"
      >
        <PolarAxes radiusScale={radiusScale} />
        {curves.map(({ twsKn, measuredPathData }) => (
          <Path key={twsKn} d={measuredPathData} stroke={chartSeries[1]} opacity={0.7} />
        ))}
        {selectedTwaDeg !== null && <Line x2={cursorX} y2={cursorY} stroke={colors.text} />}
        <Path
          d={selectedCurve?.fullPathData}
          stroke={chartSeries[0]}
          strokeWidth={2}
          strokeDasharray="2 5"
        />
        <Path d={selectedCurve?.measuredPathData} stroke={chartSeries[0]} strokeWidth={3} />
        {VMG_DIRECTIONS.map((direction) => {
          const target = lookup.getVmgTarget(selectedTwsKn, direction);
          if (!target) return null;
          const [x, y] = pointRadial(target.twaDeg * RADIANS_PER_DEG, radiusScale(target.speedKn));
          return (
            <Circle
              key={direction}
              cx={x}
              cy={y}
              r={6}
              fill={colors.text}
              stroke={colors.surface}
              strokeWidth={2}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { alignSelf: 'center', pointerEvents: 'box-only' } });
