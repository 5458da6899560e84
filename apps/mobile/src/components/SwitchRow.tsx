import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the touch target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="section">{label}</Text>
        {hint ? <Text color="secondaryText">{hint}</Text> : null}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ true: colors.primary, false: colors.border }}
          thumbColor={isDark ? colors.text : colors.surface}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
