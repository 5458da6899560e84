import { Fragment, type ReactElement } from 'react';
import { Line } from 'react-native-svg';

import { spacing, useTheme } from '@/theme';

import { SvgLabel } from '../SvgLabel';
import type { ChartLayout } from './chartLayout';

export function ChartGrid({ layout }: { layout: ChartLayout }): ReactElement {
  const { colors } = useTheme();
  const { fontSize, height, xTicks, yTicks } = layout;
  const { left, right, top, bottom } = layout.plotArea;
  const lineProps = { stroke: colors.border, strokeOpacity: 0.6 };
  const labelProps = { fontSize, color: colors.secondaryText };
  const xLabelY = height - fontSize / 2 - 1;
  const yLabelX = left - spacing.xs - 2;

  return (
    <>
      {yTicks.map(({ offset, label }) => (
        <Fragment key={offset}>
          <Line {...lineProps} x1={left} x2={right} y1={offset} y2={offset} />
          <SvgLabel {...labelProps} text={label} x={yLabelX} y={offset} textAnchor="end" />
        </Fragment>
      ))}
      {xTicks.map(({ offset, label }) => (
        <Fragment key={offset}>
          <Line {...lineProps} x1={offset} x2={offset} y1={top} y2={bottom} />
          <SvgLabel {...labelProps} text={label} x={offset} y={xLabelY} textAnchor="middle" />
        </Fragment>
      ))}
      <Line stroke={colors.border} x1={left} x2={right} y1={bottom} y2={bottom} />
    </>
  );
}
