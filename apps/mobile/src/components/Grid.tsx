import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/useWindow';
import { spacing } from '@/theme';

interface GridProps {
  /** The number of columns at the default text size. Large text gets fewer. */
  columnCount: number;
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** Lays its children out in equal columns, such as a row of buttons or the cells of a card. */
export function Grid({ columnCount, gap = 'sm', children }: GridProps): ReactElement {
  const fontScale = useFontScale();
  const scaledColumnCount = Math.max(1, Math.round(columnCount / Math.max(1, fontScale)));
  // Rounded down, because a row that sums to a fraction over 100% wraps.
  const cellWidthPct = Math.floor(9999 / scaledColumnCount) / 100;
  const halfGap = spacing[gap] / 2;
  const cells = Children.toArray(children) as ReactElement[];

  return (
    <View style={[styles.grid, { margin: -halfGap }]}>
      {cells.map((cell) => (
        <View key={cell.key} style={{ width: `${cellWidthPct}%`, padding: halfGap }}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
