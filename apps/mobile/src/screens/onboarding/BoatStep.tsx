import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoatFields } from '@/components/forms/BoatFields';
import { useBoatForm } from '@/hooks/forms/useBoatForm';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

import { StepLayout } from './StepLayout';

export function BoatStep({ onComplete }: { onComplete(): void }): ReactElement {
  const { t } = useTranslation();
  const { boats } = useServices();
  const { control, handleSubmit } = useBoatForm();
  const saveAction = useAction(
    handleSubmit((details) => {
      boats.createBoat(details);
      onComplete();
    }),
  );

  return (
    <StepLayout
      icon="boat-outline"
      title={t('onboarding.boat.title')}
      actionLabel={t('boats.save')}
      action={saveAction}
    >
      <BoatFields control={control} canBeRival={false} />
    </StepLayout>
  );
}
