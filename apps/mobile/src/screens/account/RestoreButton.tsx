import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useIsAuthenticated } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

export function RestoreButton({ onSignInRequired }: { onSignInRequired(): void }): ReactElement {
  const { t } = useTranslation();
  const { purchases } = useServices().account;
  const isAuthenticated = useIsAuthenticated();
  const showToast = useToast();
  const restoreAction = useAction(async () => {
    const outcome = await purchases.restorePurchase();
    showToast({ message: t(`pro.outcomes.${outcome}`) });
  });

  return (
    <Button
      variant="plain"
      label={t('pro.upgrade.restore')}
      isPending={restoreAction.isPending}
      onPress={isAuthenticated ? restoreAction.run : onSignInRequired}
    />
  );
}
