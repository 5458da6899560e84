import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Colors } from '@/theme';

import { Text } from './Text';

interface ButtonLabelProps {
  label: string;
  color: keyof Colors;
  isCompact?: boolean;
}

export function ButtonLabel({ label, color, isCompact }: ButtonLabelProps): ReactElement {
  const variant = isCompact ? 'strongCaption' : 'section';
  return (
    <Text variant={variant} color={color} align="center" style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
