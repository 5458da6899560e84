import { CodedError } from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LocationAccessBanner } from '@/components/LocationAccessBanner';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { useStoredWind } from '@/hooks/useWind';
import { CLIENT_ERROR_CODES, hasErrorCode } from '@/services/api/apiErrors';
import { describeError } from '@/services/errors';
import { isSailorRecord } from '@/services/weather/windReadings';
import type { IdentifiedWindRecord } from '@/store/presetWindStore';
import type { touchTargets } from '@/theme';

interface FailureBannerProps {
  /** Null until a queued request has been attempted. */
  error: CodedError | null;
  isQueued: boolean;
  hasSailorWind: boolean;
}

function FailureBanner({ error, isQueued, hasSailorWind }: FailureBannerProps): ReactElement {
  const { t } = useTranslation();
  // At sea, a phone often reports a connection that carries no data.
  const isOffline = !useIsOnline() || hasErrorCode(error, CLIENT_ERROR_CODES.unreachable);
  const offlineTitleKey = hasSailorWind
    ? 'weather.fetch.offline'
    : 'weather.fetch.offlineWithoutWind';
  const sentences = [
    !isOffline && error && describeError(error, t),
    isQueued && t('weather.fetch.queued'),
  ];
  return (
    <Banner
      tone={isOffline ? 'offline' : 'warning'}
      title={t(isOffline ? offlineTitleKey : 'weather.fetch.failed')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

interface FetchWindButtonProps {
  sessionId: string | null;
  size: keyof typeof touchTargets;
  onFetched(records: IdentifiedWindRecord[]): void;
}

/** Fetch Automatically, with a banner while the fetch is queued or has failed. */
export function FetchWindButton({
  sessionId,
  size,
  onFetched,
}: FetchWindButtonProps): ReactElement {
  const { t } = useTranslation();
  const { recording, weather } = useServices();
  const { fetchWind, findRequest } = weather.windFetcher;
  const request = useQuery(() => findRequest(sessionId), [sessionId]);
  const hasSailorWind = useStoredWind(sessionId).records.some(isSailorRecord);
  const [unqueuedError, setUnqueuedError] = useState<CodedError | null>(null);

  const fetchAction = useAction(async () => {
    setUnqueuedError(null);
    try {
      onFetched(await fetchWind(sessionId, recording.liveStore.getState().fix));
    } catch (error) {
      if (!(error instanceof CodedError)) throw error;
      if (!findRequest(sessionId)) setUnqueuedError(error);
    }
  });

  const error = request?.error ?? unqueuedError;

  // The banner comes first, because below the button it would be off a small screen.
  return (
    <>
      {(request || error) && (
        <FailureBanner
          error={error}
          isQueued={request?.status === 'pending'}
          hasSailorWind={hasSailorWind}
        />
      )}
      {hasErrorCode(error, 'weather.errors.noPosition') && <LocationAccessBanner />}
      <Button
        variant="secondary"
        size={size}
        icon="cloud-download-outline"
        label={t('weather.fetch.action')}
        isPending={fetchAction.isPending}
        onPress={fetchAction.run}
      />
    </>
  );
}
