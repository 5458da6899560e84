import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useEntitlement } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useOpenUpgradeSheet } from '@/hooks/usePro';
import { formatTime } from '@/i18n/format';
import { spacing } from '@/theme';

import { RestoreButton } from './RestoreButton';

const MANAGE_SUBSCRIPTION_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

const STATUS_ICONS = {
  active: { icon: 'checkmark-circle-outline', iconColor: 'success' },
  grace: { icon: 'warning-outline', iconColor: 'warning' },
  expired: { icon: 'time-outline', iconColor: 'secondaryText' },
  unconfirmed: { icon: 'cloud-offline-outline', iconColor: 'warning' },
} as const;

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const { entitlement, isEntitled } = useEntitlement();
  const openUpgradeSheet = useOpenUpgradeSheet();
  const manageAction = useAction(() => openURL(MANAGE_SUBSCRIPTION_URL));
  const hasCacheExpired = entitlement?.tier === 'pro' && !isEntitled;
  const status = hasCacheExpired ? 'unconfirmed' : (entitlement?.status ?? 'expired');
  const expiresAt = entitlement?.expiresAt ?? null;

  return (
    <Card icon="ribbon-outline" title={t('account.plan.title')}>
      <View>
        <View style={styles.heading}>
          <Text variant="title">{t(isEntitled ? 'account.plan.pro' : 'account.plan.free')}</Text>
          {expiresAt !== null && (
            <Badge label={t(`account.plan.status.${status}`)} {...STATUS_ICONS[status]} />
          )}
        </View>
        <Text color="secondaryText">
          {expiresAt === null
            ? t('account.plan.freeDetail')
            : t(`account.plan.detail.${status}`, { date: formatTime(expiresAt, 'date') })}
        </Text>
      </View>
      {isEntitled ? (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('account.plan.manage')}
          onPress={manageAction.run}
        />
      ) : (
        <View>
          <Button label={t('pro.upgrade.title')} onPress={() => openUpgradeSheet('startLine')} />
          <RestoreButton onSignInRequired={() => router.navigate('/sign-in')} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
