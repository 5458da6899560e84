import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useEntitlement, useIsAuthenticated } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { auth, sync } = useServices().account;
  const { isEntitled } = useEntitlement();
  // The server must confirm its copies, and only Pro can download them again.
  const canRemoveData = useIsAuthenticated() && isEntitled;
  const unsyncedSessionCount = useQuery(sync.getStatus, [])?.unsyncedSessionCount ?? 0;
  const [shouldRemoveSyncedData, setShouldRemoveSyncedData] = useState(false);
  const signOutAction = useAction(async () => {
    await auth.signOut({ shouldRemoveSyncedData: canRemoveData && shouldRemoveSyncedData });
    onClose();
  });

  return (
    <Sheet title={t('account.signOut.title')} onClose={onClose}>
      <Text>{t('account.signOut.message')}</Text>
      {canRemoveData && (
        <Card>
          <SwitchRow
            label={t('account.signOut.remove')}
            hint={t('account.signOut.removeHint')}
            value={shouldRemoveSyncedData}
            onChange={setShouldRemoveSyncedData}
          />
        </Card>
      )}
      {unsyncedSessionCount > 0 && (
        <Banner
          tone="warning"
          message={t('account.signOut.unsynced', { count: unsyncedSessionCount })}
        />
      )}
      <Button
        label={t('account.signOut.confirm')}
        isPending={signOutAction.isPending}
        onPress={signOutAction.run}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
