import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';

interface StepperProps {
  index: number;
  itemCount: number;
  /** Read by screen readers, as is `nextLabel`. */
  previousLabel: string;
  nextLabel: string;
  onChange(index: number): void;
  /** Describes the item at `index`. */
  children: ReactNode;
}

export function Stepper({
  index,
  itemCount,
  previousLabel,
  nextLabel,
  onChange,
  children,
}: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        isRepeatable
        icon="chevron-back-outline"
        label={previousLabel}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <View accessible aria-live="polite" style={styles.content}>
        {children}
      </View>
      <IconButton
        isRepeatable
        icon="chevron-forward-outline"
        label={nextLabel}
        isDisabled={index === itemCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, alignItems: 'center' },
});
