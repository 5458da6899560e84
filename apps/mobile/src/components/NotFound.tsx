import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a screen whose route is unknown, or whose record does not exist. */
export function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
