import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { BoatFields } from '@/components/forms/BoatFields';
import { useBoatForm } from '@/hooks/forms/useBoatForm';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

import { StepLayout } from './StepLayout';

export function BoatStep({ onComplete }: { onComplete(): void }): ReactElement {
  const { t } = useTranslation();
  const { boats, ports } = useServices();
  const { control, handleSubmit } = useBoatForm();
  const saveAction = useAction(
    handleSubmit((details) => {
      boats.createBoat(details);
      onComplete();
    }),
  );

  function openSignIn(): void {
    onComplete();
    router.navigate('/sign-in');
  }

  return (
    <StepLayout
      icon="boat-outline"
      title={t('onboarding.boat.title')}
      actionLabel={t('boats.save')}
      action={saveAction}
    >
      <BoatFields control={control} canBeRival={false} />
      {ports.apiUrl !== null && (
        <Button variant="plain" label={t('onboarding.boat.signIn')} onPress={openSignIn} />
      )}
    </StepLayout>
  );
}
