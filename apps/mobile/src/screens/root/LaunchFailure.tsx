import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Button, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { common } from '@/i18n/en/common';
import { isStorageFullError } from '@/services/errors';
import { useTheme } from '@/theme';

interface LaunchFailureProps {
  error: unknown;
  onRetry(): void;
}

/** Uses no service, because none has launched. */
export function LaunchFailure({ error, onRetry }: LaunchFailureProps): ReactElement {
  const { colors } = useTheme();
  useEffect(() => hideSplashScreen(), []);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="alert-circle-outline"
        title={common.crash.title}
        message={isStorageFullError(error) ? common.errors.storageFull : common.crash.message}
      >
        <Button title={common.retry} color={colors.primary} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}
