import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useServices } from '@/hooks/useServices';
import { useIsTabScreen } from '@/hooks/useWindow';
import { createStylesHook } from '@/theme';

/** Needs no navigator. Services are outside React, so a recording continues. */
export function RenderFailure({
  error,
  retry,
  children,
}: PropsWithChildren<ErrorBoundaryProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { crashReporter } = useServices().ports;

  useEffect(() => crashReporter.reportError(error, 'renderRoute'), [crashReporter, error]);

  return (
    <View style={styles.container}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.retry')} onPress={retry} />
        {children}
      </EmptyState>
    </View>
  );
}

/** Replaces one screen that threw, and keeps the bars that lead to a recording or countdown. */
export function RouteErrorBoundary(props: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const isTabScreen = useIsTabScreen();
  return (
    <Screen title={t('common.appName')}>
      <RenderFailure {...props}>
        {!isTabScreen && (
          <Button
            variant="secondary"
            label={t('common.goHome')}
            onPress={() => router.dismissTo('/')}
          />
        )}
      </RenderFailure>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1, backgroundColor: colors.background },
}));
