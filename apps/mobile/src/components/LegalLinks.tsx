import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { useAction } from '@/hooks/useAction';

const TERMS_URL = process.env.EXPO_PUBLIC_TERMS_URL;
const PRIVACY_URL = process.env.EXPO_PUBLIC_PRIVACY_URL;

/** The stores' reviews require both links beside a subscription offer. */
export function LegalLinks(): ReactElement | null {
  const { t } = useTranslation();
  const openAction = useAction(openURL);
  if (!TERMS_URL || !PRIVACY_URL) return null;

  return (
    <Grid columnCount={2}>
      <Button
        variant="plain"
        label={t('pro.upgrade.terms')}
        onPress={() => openAction.run(TERMS_URL)}
      />
      <Button
        variant="plain"
        label={t('pro.upgrade.privacy')}
        onPress={() => openAction.run(PRIVACY_URL)}
      />
    </Grid>
  );
}
