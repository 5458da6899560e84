import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii, spacing, touchTargets } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  size?: keyof typeof touchTargets;
}

/** A single choice among a few short options. They wrap when they do not fit on one line. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  size = 'regular',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              { minHeight: touchTargets[size] },
              isSelected && styles.selected,
            ]}
          >
            <Text variant="strong" align="center" color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
