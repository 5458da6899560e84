import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import type { SignInMode } from '@/hooks/forms/useCredentialsForm';
import { useAdoptableData, useIsAuthenticated, useSignedInAccount } from '@/hooks/useAccount';

import { AdoptionCard } from '../AdoptionCard';
import { SignInFlow } from './SignInFlow';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ mode?: string }>();
  const account = useSignedInAccount();
  const isAuthenticated = useIsAuthenticated();
  const hasAdoptableData = useAdoptableData() !== null;
  const [mode, setMode] = useState<SignInMode>(
    params.mode === 'register' ? 'register' : 'password',
  );
  const [hasSignedIn, setHasSignedIn] = useState(false);
  const isComplete = hasSignedIn && !hasAdoptableData;

  useEffect(() => {
    if (isComplete) router.back();
  }, [isComplete]);

  if (hasSignedIn) {
    return (
      <Screen title={t('account.signedIn')}>
        <AdoptionCard onDecline={() => router.back()} />
      </Screen>
    );
  }
  return (
    <Screen title={t(`account.signIn.modes.${mode}.title`)}>
      {account && !isAuthenticated && (
        <Banner
          tone="info"
          title={t('account.expired.title')}
          message={t('account.expired.message')}
        />
      )}
      <SignInFlow mode={mode} onModeChange={setMode} onComplete={() => setHasSignedIn(true)} />
    </Screen>
  );
}
