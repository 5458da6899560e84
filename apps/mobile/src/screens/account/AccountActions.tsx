import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useIsAuthenticated } from '@/hooks/useAccount';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignInFlow } from './signIn/SignInFlow';
import { SignOutSheet } from './SignOutSheet';

export function AccountActions({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const isAuthenticated = useIsAuthenticated();
  const [activeSheet, setActiveSheet] = useState<'password' | 'signOut' | 'deletion' | null>(null);
  const closeSheet = (): void => setActiveSheet(null);

  // A 401 opens the sign-in screen, which the sheet would cover.
  if (activeSheet === 'deletion' && !isAuthenticated) closeSheet();

  return (
    <>
      <Card variant="list">
        <ListRow
          icon="key-outline"
          title={t('account.changePassword.title')}
          onPress={() => setActiveSheet('password')}
        />
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut.title')}
          onPress={() => setActiveSheet('signOut')}
        />
        {isAuthenticated && (
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('account.deletion.title')}
            onPress={() => setActiveSheet('deletion')}
          />
        )}
      </Card>
      {activeSheet === 'password' && (
        <Sheet title={t('account.changePassword.title')} onClose={closeSheet}>
          <SignInFlow mode="reset" onComplete={closeSheet} />
        </Sheet>
      )}
      {activeSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {activeSheet === 'deletion' && <DeleteAccountSheet email={email} onClose={closeSheet} />}
    </>
  );
}
