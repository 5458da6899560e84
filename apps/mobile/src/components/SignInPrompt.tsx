import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';

/** Asks for a new sign-in. `message` names the operation that requires it. */
export function SignInPrompt({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner tone="warning" title={t('account.expired.title')} message={message}>
      <Button label={t('account.expired.action')} onPress={() => router.navigate('/sign-in')} />
    </Banner>
  );
}
