import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { LocationAccessBanner } from '@/components/LocationAccessBanner';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/hooks/useAction';
import { useActiveBoat } from '@/hooks/useBoats';
import { useLocationAccess, useRecorderState } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';
import { hasErrorCode } from '@/services/api/apiErrors';
import { isPreciseAccess } from '@/services/recording/sensorDriver';

export function StartSessionButton(): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useServices().recording;
  const activeBoat = useActiveBoat();
  const isIdle = useRecorderState((state) => state.status === 'idle');
  const hasLocationAccess = isPreciseAccess(useLocationAccess());
  const [isAccessSheetOpen, setIsAccessSheetOpen] = useState(false);
  if (isAccessSheetOpen && hasLocationAccess) setIsAccessSheetOpen(false);

  const startAction = useAction(async () => {
    try {
      if (isIdle) await recorder.startRecording();
      router.navigate('/live');
    } catch (error) {
      if (!hasErrorCode(error, 'live.errors.noLocationAccess')) throw error;
      setIsAccessSheetOpen(true);
    }
  });

  return (
    <>
      <Button
        size="large"
        icon={isIdle ? 'play-outline' : 'speedometer-outline'}
        label={t(isIdle ? 'home.startSession' : 'home.returnToSession')}
        isDisabled={isIdle && !activeBoat}
        isPending={startAction.isPending}
        onPress={startAction.run}
      />
      {isAccessSheetOpen && (
        <Sheet title={t('live.cannotStart')} onClose={() => setIsAccessSheetOpen(false)}>
          <LocationAccessBanner />
        </Sheet>
      )}
    </>
  );
}
