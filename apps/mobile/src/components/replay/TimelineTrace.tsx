import type { Replay } from '@luffline/core';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { touchTargets, useTheme } from '@/theme';

import { createSpeedPoints } from '../charts/createSpeedPoints';
import type { ChartPoint } from '../charts/types';
import { SvgLabel } from '../SvgLabel';
import { createCirclePathData } from '../svgPaths';

/** A gun or a rounding. */
export interface TimelineEvent {
  t: number;
  /** A few characters. */
  label: string;
}

interface TimelineTraceProps {
  replay: Replay;
  events: TimelineEvent[];
  xScale: ScaleLinear<number, number>;
  width: number;
}

// Lengths in points.
export const TIMELINE_HEIGHT = touchTargets.regular + 4;
const TRACE_TOP = 16;
const FONT_SIZE = 11;

/** The first boat's speed, with a dot at each of its manoeuvres and a line at each event. */
export const TimelineTrace = memo(function TimelineTrace({
  replay: { tracks, manoeuvres },
  events,
  xScale,
  width,
}: TimelineTraceProps): ReactElement {
  const { colors, boatColors } = useTheme();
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
        d={events.map(({ t }) => `M${xScale(t)} 3V${TIMELINE_HEIGHT}`).join('')}
        stroke={colors.secondaryText}
        strokeOpacity={0.5}
      />
      <Path
        d={manoeuvres
          .map(({ t }) => createCirclePathData(xScale(t), TIMELINE_HEIGHT - 5, 2))
          .join('')}
        fill={boatColors[0]}
      />
      {events.map(({ t, label }, index) => (
        <SvgLabel
          key={index}
          text={label}
          x={xScale(t) + 3}
          y={9}
          fontSize={FONT_SIZE}
          color={colors.secondaryText}
        />
      ))}
    </Svg>
  );
});
