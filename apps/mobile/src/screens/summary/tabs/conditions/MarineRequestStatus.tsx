import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LoadingState } from '@/components/LoadingState';
import { SignInPrompt } from '@/components/SignInPrompt';
import { useIsAuthenticated } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/services/errors';

interface MarineRequestStatusProps {
  sessionId: string;
  /** Whether stored records cover the session, or the selected race. */
  hasCoverage: boolean;
}

/** Shows the progress or failure of a session's marine request, and offers another. */
export function MarineRequestStatus({
  sessionId,
  hasCoverage,
}: MarineRequestStatusProps): ReactElement {
  const { t } = useTranslation();
  const { marineFetcher } = useServices().weather;
  const isOnline = useIsOnline();
  const isAuthenticated = useIsAuthenticated();
  const request = useQuery(() => marineFetcher.findRequest(sessionId), [sessionId]);
  const refreshAction = useAction(() => marineFetcher.refreshRecords(sessionId));
  const errorText = request?.error && describeError(request.error, t);

  if (request?.status === 'pending') {
    const message = t('weather.conditions.marine.queued');
    if (!isAuthenticated) return <SignInPrompt message={t('account.expired.marineMessage')} />;
    if (!isOnline)
      return (
        <Banner
          tone="offline"
          title={t('weather.conditions.marine.offlineTitle')}
          message={message}
        />
      );
    if (errorText) return <Banner tone="warning" title={errorText} message={message} />;
    return <LoadingState message={t('weather.conditions.marine.loading')} />;
  }

  const refreshButton = (
    <Button
      variant="secondary"
      icon="refresh-outline"
      label={t('weather.conditions.marine.refresh')}
      onPress={refreshAction.run}
    />
  );
  if (hasCoverage && !errorText) return refreshButton;
  return (
    <Banner tone="info" message={errorText ?? t('weather.errors.noMarineCoverage')}>
      {refreshButton}
    </Banner>
  );
}
