import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ProGate } from '@/components/ProGate';
import { Screen } from '@/components/Screen';
import { useSignedInAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';

import { AccountActions } from './AccountActions';
import { AdoptionCard } from './AdoptionCard';
import { IdentityCard, NoServerBanner } from './IdentityCard';
import { SubscriptionCard } from './SubscriptionCard';
import { SyncCard } from './SyncCard';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useServices().ports;
  const account = useSignedInAccount();

  return (
    <Screen title={t('account.title')}>
      {apiUrl === null ? (
        <NoServerBanner />
      ) : (
        <>
          <IdentityCard />
          <SubscriptionCard />
          <ProGate feature="sync">
            <SyncCard />
          </ProGate>
          <AdoptionCard />
        </>
      )}
      <Card variant="list">
        <ListRow
          icon="settings-outline"
          title={t('account.settings.title')}
          subtitle={t('account.settings.subtitle')}
          onPress={() => router.navigate('/settings')}
        />
      </Card>
      {account && <AccountActions email={account.email} />}
    </Screen>
  );
}
