import type { Unit } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MetricValue } from '@/components/MetricValue';
import { Text } from '@/components/Text';
import { useUnits } from '@/hooks/useUnits';
import { MISSING_VALUE } from '@/i18n/format';
import type { Colors } from '@/theme';

export interface Reading {
  label: string;
  /** The screen reader's text, which replaces `label`. */
  name?: string;
  unit?: Unit | null;
  /** Null when the value is unknown. */
  text: string | null;
  /** A word below the value, such as "port". An empty string reserves its line. */
  note?: string;
}

export interface CellAppearance {
  /** The value's font size in points. */
  size?: number;
  minCharacterCount?: number;
  color?: keyof Colors;
  /** Shrinks a long note to one line, because a second line would be clipped. */
  hasFixedHeight?: boolean;
}

const NO_BREAK_SPACE = '\u00A0';

/** One right-aligned cell of an instrument card. */
export function ReadingCell({
  label,
  name = label,
  unit,
  text,
  note,
  size = 24,
  minCharacterCount,
  color,
  hasFixedHeight = false,
}: Reading & CellAppearance): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const spokenWords =
    text === null ? [t('common.noValue')] : [text, unit && units.getName(unit), note];

  return (
    <View accessible aria-label={`${name}, ${spokenWords.filter(Boolean).join(' ')}`}>
      <Text variant="label" color="secondaryText" align="right">
        {label}
        {unit && (
          <Text variant="caption" color="secondaryText" style={styles.unit}>
            {` (${units.getSymbol(unit)})`}
          </Text>
        )}
      </Text>
      <MetricValue
        text={text ?? MISSING_VALUE}
        size={size}
        minCharacterCount={minCharacterCount}
        color={text === null ? 'secondaryText' : color}
      />
      {note !== undefined && (
        <Text
          variant="strong"
          color="secondaryText"
          align="right"
          numberOfLines={hasFixedHeight ? 1 : undefined}
          adjustsFontSizeToFit={hasFixedHeight}
        >
          {note || NO_BREAK_SPACE}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { fontWeight: '400', letterSpacing: 0, textTransform: 'none' },
});
