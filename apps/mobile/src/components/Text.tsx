import { useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MaxFontScaleContext } from '@/hooks/useWindow';
import { MAX_FONT_SIZE, typography, useTheme, type Colors } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: keyof Colors;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_FONT_SIZE / typography[variant].fontSize)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
