import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Button, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { common } from '@/i18n/en/common';
import { isStorageFullError } from '@/services/errors';
import type { Launcher, Services } from '@/services/launchServices';
import { useTheme } from '@/theme';

import { ServiceProviders } from './ServiceProviders';

interface LaunchFailureProps {
  error: unknown;
  onRetry(): void;
}

/** Uses no service, because none has launched. */
function LaunchFailure({ error, onRetry }: LaunchFailureProps): ReactElement {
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

interface AppProvidersProps {
  launcher: Launcher;
  children: ReactNode;
}

/** Renders nothing, behind the splash screen, until the services have launched. */
export function AppProviders({ launcher, children }: AppProvidersProps): ReactElement | null {
  const [outcome, setOutcome] = useState<{ services: Services } | { error: unknown } | null>(null);

  useEffect(() => {
    if (outcome) return;
    launcher().then(
      (services) => setOutcome({ services }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [launcher, outcome]);

  if (!outcome) return null;
  if ('error' in outcome) {
    return <LaunchFailure error={outcome.error} onRetry={() => setOutcome(null)} />;
  }
  return <ServiceProviders services={outcome.services}>{children}</ServiceProviders>;
}
