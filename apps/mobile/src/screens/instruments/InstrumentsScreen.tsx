import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { NotFound } from '@/components/NotFound';
import { Screen } from '@/components/Screen';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import type { Boat } from '@/database/schema';
import { useInstrumentForm } from '@/hooks/forms/useInstrumentForm';
import { useAction } from '@/hooks/useAction';
import { useBoat } from '@/hooks/useBoats';
import { useCurrentBoat, useRecorderState } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';

import { ConnectionTest } from './ConnectionTest';
import { InstrumentFields } from './InstrumentFields';

function InstrumentEditor({ boat }: { boat: Boat }): ReactElement {
  const { t } = useTranslation();
  const { boats, recording } = useServices();
  const isCurrentBoat = useCurrentBoat((currentBoat) => currentBoat?.id === boat.id);
  const isIdle = useRecorderState((state) => state.status === 'idle');
  const { control, formState, getValues, handleSubmit, reset } = useInstrumentForm(
    boat.instruments,
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const selectBoatAction = useAction(() => recording.currentBoat.selectBoat(boat.id));
  const saveAction = useAction(() =>
    handleSubmit((instruments) => {
      boats.updateBoat(boat.id, { instruments });
      recording.instruments.retryConnection();
      reset(getValues());
      Keyboard.dismiss();
      scrollViewRef.current?.scrollTo({ y: 0 });
    })(),
  );

  return (
    <Screen
      title={t('boats.instruments.title')}
      scrollViewRef={scrollViewRef}
      footer={<Button label={t('boats.instruments.save')} onPress={saveAction.run} />}
    >
      {isCurrentBoat ? (
        <ConnectionTest />
      ) : (
        <Banner tone="info" message={t('boats.instruments.otherBoat.message')}>
          {isIdle && (
            <Button
              variant="secondary"
              label={t('boats.instruments.otherBoat.action', { name: boat.name })}
              onPress={selectBoatAction.run}
            />
          )}
        </Banner>
      )}
      <InstrumentFields control={control} />
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} isComplete={false} />
    </Screen>
  );
}

export function InstrumentsScreen(): ReactElement {
  const { boatId } = useLocalSearchParams<{ boatId: string }>();
  const boat = useBoat(boatId);
  return boat ? <InstrumentEditor boat={boat} /> : <NotFound />;
}
