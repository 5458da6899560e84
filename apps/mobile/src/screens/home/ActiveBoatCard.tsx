import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoatPicker } from '@/components/boats/BoatPicker';
import { BoatRow } from '@/components/boats/BoatRow';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/hooks/useAction';
import { useOwnBoats } from '@/hooks/useBoats';
import { useCurrentBoat } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';

export function ActiveBoatCard(): ReactElement {
  const { t } = useTranslation();
  const ownBoats = useOwnBoats();
  const activeBoat = useCurrentBoat((boat) => boat);
  const { currentBoat } = useServices().recording;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectAction = useAction((boatId: string) => {
    setIsPickerOpen(false);
    currentBoat.selectBoat(boatId);
  });

  function addBoat(): void {
    setIsPickerOpen(false);
    router.navigate('/boats/new?select=1');
  }

  return (
    <>
      <Card variant="list">
        {activeBoat ? (
          <BoatRow boat={activeBoat} onPress={() => setIsPickerOpen(true)} />
        ) : (
          <ListRow
            icon="add-outline"
            title={t('boats.add')}
            subtitle={t('home.noBoat')}
            onPress={addBoat}
          />
        )}
      </Card>
      {isPickerOpen && (
        <Sheet title={t('home.chooseBoat')} onClose={() => setIsPickerOpen(false)}>
          <BoatPicker
            boats={ownBoats}
            selectedBoatId={activeBoat?.id}
            onSelect={selectAction.run}
            onAdd={addBoat}
          />
        </Sheet>
      )}
    </>
  );
}
