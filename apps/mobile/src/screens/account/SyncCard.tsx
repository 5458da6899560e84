import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PRO_FEATURE_ICONS } from '@/components/ProGate';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useIsAuthenticated } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { formatTime } from '@/i18n/format';
import { describeError } from '@/services/errors';

export function SyncCard(): ReactElement | null {
  const { t } = useTranslation();
  const { sync } = useServices().account;
  const { progress } = useStore(sync.store);
  const status = useQuery(sync.getStatus, []);
  const isOnline = useIsOnline();
  const isAuthenticated = useIsAuthenticated();
  const syncAction = useAction(sync.syncNow);
  useFocusEffect(sync.monitorStatus);
  if (!status) return null;

  const { lastSyncedAt, error, failedRowCount, isBackedUp } = status;
  const { unsyncedSessionCount, incompleteSessionCount, unownedSessionCount } = status;
  const canSync = isOnline && isAuthenticated;

  function getHeadline(): string {
    if (progress) return t(`account.sync.phase.${progress.phase}`);
    if (unsyncedSessionCount > 0) return t('account.sync.waiting', { count: unsyncedSessionCount });
    if (incompleteSessionCount > 0) {
      return t('account.sync.incomplete', { count: incompleteSessionCount });
    }
    if (unownedSessionCount > 0) return t('account.sync.unowned', { count: unownedSessionCount });
    if (!isBackedUp) return t('account.sync.unconfirmed');
    return t(canSync ? 'account.sync.upToDate' : 'account.sync.wasUpToDate');
  }

  return (
    <Card icon={PRO_FEATURE_ICONS.sync} title={t('pro.features.sync.name')}>
      <View>
        <Text variant="section" aria-live="polite">
          {getHeadline()}
        </Text>
        <Text color="secondaryText">
          {lastSyncedAt === null
            ? t('account.sync.neverSynced')
            : t('account.sync.lastSynced', { time: formatTime(lastSyncedAt, 'dateTime') })}
        </Text>
      </View>
      {progress && <ProgressBar fraction={progress.fraction} label={getHeadline()} />}
      {incompleteSessionCount > 0 && canSync && !progress && !error && (
        <Banner
          tone="info"
          message={t('account.sync.incompleteHint', { count: incompleteSessionCount })}
        />
      )}
      {!isOnline && <Banner tone="offline" message={t('account.sync.offline')} />}
      {canSync && error && (
        <Banner tone="error" title={t('account.sync.failed')} message={describeError(error, t)} />
      )}
      {failedRowCount > 0 && (
        <Banner tone="warning" message={t('account.sync.failedRows', { count: failedRowCount })} />
      )}
      <Button
        variant="secondary"
        icon="sync-outline"
        label={t('account.sync.now')}
        isDisabled={!canSync}
        isPending={syncAction.isPending || progress !== null}
        onPress={syncAction.run}
      />
    </Card>
  );
}
