import { CodedError } from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/services/errors';
import type { IdentifiedWindRecord } from '@/store/presetWindStore';

interface FetchWindButtonProps {
  sessionId: string | null;
  size: 'ashore' | 'afloat';
  onFetched(records: IdentifiedWindRecord[]): void;
}

/** Fetch Automatically, followed by a banner while the fetch is queued or has failed. */
export function FetchWindButton({
  sessionId,
  size,
  onFetched,
}: FetchWindButtonProps): ReactElement {
  const { t } = useTranslation();
  const { recording, weather } = useServices();
  const { fetchWind, findRequest } = weather.windFetcher;
  const isOnline = useIsOnline();
  const request = useQuery(() => findRequest(sessionId), [sessionId]);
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
  const sentences = [
    isOnline && error && describeError(error, t),
    request?.status === 'pending' && t('weather.fetch.queued'),
  ];

  return (
    <>
      <Button
        variant="secondary"
        size={size}
        icon="cloud-download-outline"
        label={t('weather.fetch.action')}
        isPending={fetchAction.isPending}
        onPress={fetchAction.run}
      />
      {(request || error) && (
        <Banner
          tone={isOnline ? 'warning' : 'offline'}
          title={t(isOnline ? 'weather.fetch.failed' : 'weather.fetch.offline')}
          message={sentences.filter(Boolean).join(' ')}
        />
      )}
    </>
  );
}
