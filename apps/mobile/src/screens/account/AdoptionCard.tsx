import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useAdoptableData, useEntitlement, useSignedInAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { joinDetails } from '@/i18n/format';

/** Asks whether the signed-in account may adopt this phone's unowned data, while there is any. */
export function AdoptionCard({ onDecline }: { onDecline?(): void }): ReactElement | null {
  const { t } = useTranslation();
  const account = useSignedInAccount();
  const { isEntitled } = useEntitlement();
  const counts = useAdoptableData();
  const adoptAction = useAction(useServices().account.sync.adoptUnownedData);
  if (!account || !counts) return null;

  const { sessionCount, boatCount, timerSequenceCount } = counts;
  return (
    <Card icon="phone-portrait-outline" title={t('account.adoption.title')}>
      <Text variant="section">
        {joinDetails([
          sessionCount > 0 && t('account.adoption.sessions', { count: sessionCount }),
          boatCount > 0 && t('account.adoption.boats', { count: boatCount }),
          timerSequenceCount > 0 && t('account.adoption.sequences', { count: timerSequenceCount }),
        ])}
      </Text>
      <Text color="secondaryText">
        {t(isEntitled ? 'account.adoption.question' : 'account.adoption.freeQuestion', {
          email: account.email,
        })}
      </Text>
      <Button
        icon="cloud-upload-outline"
        label={t('account.adoption.accept')}
        onPress={adoptAction.run}
      />
      {onDecline && (
        <Button variant="secondary" label={t('account.adoption.decline')} onPress={onDecline} />
      )}
    </Card>
  );
}
