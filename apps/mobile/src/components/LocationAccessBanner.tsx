import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useLocationAccess } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';
import { isPreciseAccess } from '@/services/recording/sensorDriver';

import { Banner } from './Banner';
import { Button } from './Button';

/** Shows the reason that precise location is unavailable, or nothing while it is available. */
export function LocationAccessBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { ports, recording } = useServices();
  const access = useLocationAccess();
  const canPrompt = access === 'undetermined';
  const requestAccessAction = useAction(() =>
    canPrompt ? recording.sensors.requestLocationAccess() : ports.permissions.openSettings(),
  );

  if (isPreciseAccess(access)) return null;
  return (
    <Banner
      tone="error"
      title={t(`live.location.${access}.title`)}
      message={t(`live.location.${access}.message`)}
    >
      <Button
        variant="secondary"
        size="large"
        label={t(canPrompt ? 'live.location.undetermined.action' : 'live.openSettings')}
        onPress={requestAccessAction.run}
      />
    </Banner>
  );
}
