import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { BoatFields, DimensionFields } from '@/components/forms/BoatFields';
import { Screen } from '@/components/Screen';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useBoatForm } from '@/hooks/forms/useBoatForm';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

export function NewBoatScreen(): ReactElement {
  const { t } = useTranslation();
  const { boats, recording } = useServices();
  // Home's picker passes `select`, because the sailor was choosing the boat to sail.
  const { select } = useLocalSearchParams<{ select?: string }>();
  const { control, handleSubmit, formState } = useBoatForm();
  const [isComplete, setIsComplete] = useState(false);
  const saveAction = useAction(
    handleSubmit((details) => {
      const boatId = boats.createBoat(details);
      if (select && !details.isRival) recording.currentBoat.selectBoat(boatId);
      setIsComplete(true);
    }),
  );

  return (
    <Screen
      title={t('boats.newTitle')}
      footer={<Button label={t('boats.save')} isDisabled={isComplete} onPress={saveAction.run} />}
    >
      <BoatFields control={control} />
      <DimensionFields control={control} />
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} isComplete={isComplete} />
    </Screen>
  );
}
