import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/hooks/useServices';
import { createStylesHook } from '@/theme';

/** Replaces a screen that threw. Services are outside React, so a recording continues. */
export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { crashReporter } = useServices().ports;

  useEffect(() => crashReporter.reportError(error, 'renderRoute'), [crashReporter, error]);

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
