import type { Replay } from '@luffline/core';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { touchTargets, useTheme } from '@/theme';

import { createSpeedPoints } from '../charts/createSpeedPoints';
import type { ChartPoint } from '../charts/types';
import { SvgLabel } from '../SvgLabel';
import { createCirclePathData } from '../svgPaths';

export interface TimelineRace {
  number: number;
  gunT: number;
  /** The first boat's roundings. */
  marks: { t: number }[];
}

interface TimelineTraceProps {
  replay: Replay;
  races: TimelineRace[];
  xScale: ScaleLinear<number, number>;
  width: number;
}

// Lengths in points.
export const TIMELINE_HEIGHT = touchTargets.regular + 4;
const TRACE_TOP = 16;
const FONT_SIZE = 11;

/** The first boat's speed, with a dot at each of its manoeuvres and a line at each gun and mark. */
export const TimelineTrace = memo(function TimelineTrace({
  replay: { tracks, manoeuvres },
  races,
  xScale,
  width,
}: TimelineTraceProps): ReactElement {
  const { t } = useTranslation();
  const { colors, boatColors } = useTheme();
  const events = races.flatMap(({ number, gunT, marks }) => [
    { x: xScale(gunT), label: t('replay.gunLabel', { number }) },
    // The marks of several races would not fit.
    ...(races.length === 1 ? marks : []).map((mark, index) => ({
      x: xScale(mark.t),
      label: String(index + 1),
    })),
  ]);
  const points = createSpeedPoints(tracks[0]);
  const maxKn = Math.max(1, ...points.map(({ y }) => y ?? 0));
  const yScale = scaleLinear([0, maxKn], [TIMELINE_HEIGHT, TRACE_TOP]);
  const generateArea = area<ChartPoint>()
    .defined(({ y }) => y !== null)
    .x(({ x }) => xScale(x))
    .y0(TIMELINE_HEIGHT)
    .y1(({ y }) => yScale(y ?? 0))
    .digits(1);

  return (
    <Svg width={width} height={TIMELINE_HEIGHT} aria-hidden>
      <Path d={generateArea(points) ?? ''} fill={boatColors[0]} fillOpacity={0.25} />
      <Path
        d={events.map(({ x }) => `M${x} 3V${TIMELINE_HEIGHT}`).join('')}
        stroke={colors.secondaryText}
        strokeOpacity={0.5}
      />
      <Path
        d={manoeuvres
          .map((manoeuvre) => createCirclePathData(xScale(manoeuvre.t), TIMELINE_HEIGHT - 5, 2))
          .join('')}
        fill={boatColors[0]}
      />
      {events.map(({ x, label }, index) => (
        <SvgLabel
          key={index}
          text={label}
          x={x + 3}
          y={9}
          fontSize={FONT_SIZE}
          color={colors.secondaryText}
        />
      ))}
    </Svg>
  );
});
