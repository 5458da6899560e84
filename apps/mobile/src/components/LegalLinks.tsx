import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';

import { Button } from './Button';
import { Grid } from './Grid';

/** The stores require both links at sign-up, beside a subscription offer, and in Settings. */
export function LegalLinks(): ReactElement | null {
  const { t } = useTranslation();
  const openAction = useAction(openURL);
  const termsUrl = process.env.EXPO_PUBLIC_TERMS_URL;
  const privacyUrl = process.env.EXPO_PUBLIC_PRIVACY_URL;
  if (!termsUrl || !privacyUrl) return null;

  return (
    <Grid columnCount={2}>
      <Button variant="plain" label={t('common.terms')} onPress={() => openAction.run(termsUrl)} />
      <Button
        variant="plain"
        label={t('common.privacy')}
        onPress={() => openAction.run(privacyUrl)}
      />
    </Grid>
  );
}
