import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Icon name={icon} size="large" />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
