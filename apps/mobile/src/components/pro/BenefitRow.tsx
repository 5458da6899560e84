import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export function BenefitRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="primary" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
