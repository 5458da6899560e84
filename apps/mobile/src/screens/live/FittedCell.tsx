import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LINE_HEIGHT_RATIO } from '@/components/MetricValue';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useFontScale } from '@/hooks/useWindow';
import { spacing, typography } from '@/theme';
import { ReadingCell, type CellAppearance, type Reading } from '@/widgets/ReadingCell';

const LABEL_AND_NOTE_HEIGHT = typography.label.lineHeight + typography.strong.lineHeight;
const MIN_VALUE_SIZE = 20;
/** A dash that filled the cell would look like a bar of a chart. */
const MAX_MISSING_VALUE_SIZE = 48;
/** A shorter value gets the font size of a typical one, such as `5.8` or `045`. */
const MIN_CHARACTER_COUNT = 3;

/** A reading whose value is as large as its share of the page allows. */
export function FittedCell({
  isStale = false,
  note = '',
  color = 'text',
  ...reading
}: Reading & Pick<CellAppearance, 'color'> & { isStale?: boolean }): ReactElement {
  const fontScale = useFontScale();
  const [layoutSize, handleLayout] = useLayoutSize();
  // MetricValue multiplies its size by the font scale, as the label and the note do.
  const lineHeight = (layoutSize?.height ?? 0) / fontScale - LABEL_AND_NOTE_HEIGHT;
  const size = Math.max(lineHeight / LINE_HEIGHT_RATIO, MIN_VALUE_SIZE);

  return (
    <View onLayout={handleLayout} style={[styles.cell, isStale && styles.stale]}>
      <ReadingCell
        {...reading}
        note={note}
        hasFixedHeight
        size={reading.text === null ? Math.min(size, MAX_MISSING_VALUE_SIZE) : size}
        minCharacterCount={MIN_CHARACTER_COUNT}
        color={isStale ? 'secondaryText' : color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, marginLeft: spacing.xs, marginRight: spacing.sm, marginVertical: spacing.xs },
  stale: { opacity: 0.75 },
});
