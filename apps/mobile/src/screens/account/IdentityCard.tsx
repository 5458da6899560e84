import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { ListRow } from '@/components/ListRow';
import { SignInPrompt } from '@/components/SignInPrompt';
import { Text } from '@/components/Text';
import { useIsAuthenticated, useSignedInAccount } from '@/hooks/useAccount';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const account = useSignedInAccount();
  const isAuthenticated = useIsAuthenticated();

  if (!account) {
    return (
      <Card icon="person-circle-outline" title={t('account.signedOut.title')}>
        <Text color="secondaryText">{t('account.signedOut.message')}</Text>
        <Grid columnCount={2}>
          <Button
            label={t('account.signIn.modes.password.submit')}
            onPress={() => router.navigate('/sign-in')}
          />
          <Button
            variant="secondary"
            label={t('account.signIn.modes.register.submit')}
            onPress={() => router.navigate('/sign-in?mode=register')}
          />
        </Grid>
      </Card>
    );
  }
  return (
    <>
      <Card variant="list">
        <ListRow
          icon="person-circle-outline"
          title={account.email}
          subtitle={isAuthenticated ? t('account.signedIn') : undefined}
        />
      </Card>
      {!isAuthenticated && <SignInPrompt message={t('account.expired.message')} />}
    </>
  );
}

export function NoServerBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="info"
      title={t('account.noServer.title')}
      message={t('account.noServer.message')}
    />
  );
}
