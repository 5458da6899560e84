import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { Text } from './Text';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible aria-busy style={styles.container}>
      <ActivityIndicator color={colors.primary} />
      <Text color="secondaryText" align="center">
        {message ?? t('common.loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
});
