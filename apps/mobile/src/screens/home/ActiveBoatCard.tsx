import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoatPicker } from '@/components/boats/BoatPicker';
import { BoatRow } from '@/components/boats/BoatRow';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useActiveBoat, useOwnBoats } from '@/hooks/useBoats';
import { useSetting } from '@/hooks/useSetting';

export function ActiveBoatCard(): ReactElement {
  const { t } = useTranslation();
  const ownBoats = useOwnBoats();
  const activeBoat = useActiveBoat();
  const [, setActiveBoatId] = useSetting('activeBoatId');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectBoat(boatId: string): void {
    setIsPickerOpen(false);
    setActiveBoatId(boatId);
  }

  function addBoat(): void {
    setIsPickerOpen(false);
    router.navigate('/boats/new');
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
            onSelect={selectBoat}
            onAdd={addBoat}
          />
        </Sheet>
      )}
    </>
  );
}
