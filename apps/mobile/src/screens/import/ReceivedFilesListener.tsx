import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useToast } from '@/hooks/useToast';

/** Reads the files that other apps send, and shows them once onboarding is complete. */
export function ReceivedFilesListener(): null {
  const { t } = useTranslation();
  const { importer, ports } = useServices();
  const showToast = useToast();
  const [hasCompletedOnboarding] = useSetting('hasCompletedOnboarding');
  const [deliveryCount, setDeliveryCount] = useState(0);

  useEffect(
    () =>
      ports.files.subscribeToReceivedFiles(async (pendingFiles) => {
        try {
          void importer.addFiles(await pendingFiles);
          setDeliveryCount((count) => count + 1);
        } catch (error) {
          ports.crashReporter.reportError(error, 'receiveFiles');
          showToast({ message: t('import.receiveFailed'), isError: true });
        }
      }),
    [importer, ports, showToast, t],
  );

  useEffect(() => {
    if (deliveryCount > 0 && hasCompletedOnboarding) router.navigate('/import');
  }, [deliveryCount, hasCompletedOnboarding]);

  return null;
}
