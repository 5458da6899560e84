import type { ReactElement } from 'react';
import { Text as SvgText, type TextProps } from 'react-native-svg';

import { MONOSPACE_FONT } from '@/theme';

interface SvgLabelProps extends Pick<TextProps, 'textAnchor' | 'fontWeight'> {
  text: string;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  fontSize: number;
  color: string;
  /** Outlines the text, so that it stays legible where a line crosses it. */
  outlineColor?: string;
}

/** The distance from the middle of a capital letter to its baseline, in font sizes. */
const BASELINE_OFFSET_RATIO = 0.36;

export function SvgLabel({ text, y, color, outlineColor, ...props }: SvgLabelProps): ReactElement {
  const baselineY = y + props.fontSize * BASELINE_OFFSET_RATIO;
  const textProps = { ...props, y: baselineY, fontFamily: MONOSPACE_FONT };
  return (
    <>
      {outlineColor !== undefined && (
        <SvgText {...textProps} stroke={outlineColor} strokeWidth={4} strokeLinejoin="round">
          {text}
        </SvgText>
      )}
      <SvgText {...textProps} fill={color}>
        {text}
      </SvgText>
    </>
  );
}
