import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme';

import type { ChartLayout } from './chartLayout';

interface ChartCursorProps {
  x: number;
  layout: ChartLayout;
}

/** A view above the SVG, because any change inside an SVG rasterises all of it again. */
export function ChartCursor({ x, layout }: ChartCursorProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = layout.plotArea;
  const transform = [{ translateX: layout.xScale(x) }];
  return <View style={[styles.cursor, { top, height: bottom - top, transform }]} />;
}

const useStyles = createStylesHook((colors) => ({
  cursor: { position: 'absolute', left: -1, width: 2, backgroundColor: colors.text },
}));
