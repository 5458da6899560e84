import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Confirmation } from '@/components/Confirmation';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { useEntitlement } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

interface DeleteAccountSheetProps {
  email: string;
  onClose(): void;
}

export function DeleteAccountSheet({ email, onClose }: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices().account;
  const { isEntitled } = useEntitlement();
  const showToast = useToast();
  const downloadedCount = useQuery(({ sync }) => sync.ownership.countDownloadedSessions(), []);
  const [shouldKeepDownloads, setShouldKeepDownloads] = useState(false);
  const deleteAction = useAction(async () => {
    await auth.deleteAccount({ shouldKeepDownloads });
    showToast({ message: t('account.deletion.complete') });
  });

  return (
    <Sheet title={t('account.deletion.title')} onClose={onClose}>
      {isEntitled && <Banner tone="warning" message={t('account.deletion.subscription')} />}
      {downloadedCount > 0 && (
        <Card>
          <SwitchRow
            label={t('account.deletion.keep')}
            hint={t('account.deletion.keepHint', { count: downloadedCount })}
            value={shouldKeepDownloads}
            onChange={setShouldKeepDownloads}
          />
        </Card>
      )}
      <Confirmation
        message={t('account.deletion.message', { email })}
        confirmLabel={t('account.deletion.confirm')}
        isPending={deleteAction.isPending}
        onConfirm={deleteAction.run}
        onCancel={onClose}
      />
    </Sheet>
  );
}
