import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useFontScale } from '@/hooks/useWindow';
import { MONOSPACE_CHARACTER_WIDTH, type Colors } from '@/theme';

import { Text } from './Text';

interface MetricValueProps {
  text: string;
  /** The font size in points. The value shrinks when it would not fit its parent's width. */
  size: number;
  /** Fits at least this many characters, so that a changing value keeps one size. */
  minCharacterCount?: number;
  color?: keyof Colors;
  align?: 'left' | 'center' | 'right';
}

export const LINE_HEIGHT_RATIO = 1.18;

export function MetricValue({
  text,
  size,
  minCharacterCount = 1,
  color,
  align = 'right',
}: MetricValueProps): ReactElement {
  const windowSize = useWindowDimensions();
  const fontScale = useFontScale();
  const [layoutSize, handleLayout] = useLayoutSize();
  const characterCount = Math.max(text.length, minCharacterCount);
  const fittingSize =
    (layoutSize ?? windowSize).width / (characterCount * MONOSPACE_CHARACTER_WIDTH);
  const scaledSize = size * fontScale;
  const fontSize = Math.max(1, Math.floor(Math.min(scaledSize, fittingSize)));

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <Text
        variant="number"
        color={color}
        align={align}
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
