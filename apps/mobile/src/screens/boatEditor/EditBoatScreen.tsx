import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BoatFields, DimensionFields } from '@/components/forms/BoatFields';
import { ListRow } from '@/components/ListRow';
import { NotFound } from '@/components/NotFound';
import { Screen } from '@/components/Screen';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import type { Boat } from '@/database/schema';
import { useBoatForm } from '@/hooks/forms/useBoatForm';
import { useAction } from '@/hooks/useAction';
import { useBoat } from '@/hooks/useBoats';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

import { openInstruments, openPolars } from '../navigation';
import { DeleteBoatButton } from './DeleteBoatButton';

function BoatEditor({ boat }: { boat: Boat }): ReactElement {
  const { t } = useTranslation();
  const { boats } = useServices();
  const activePolar = useQuery(({ polars }) => polars.findActivePolar(boat.id), [boat.id]);
  const instruments = useBoat(boat.id)?.instruments;
  const { control, handleSubmit, formState } = useBoatForm(boat);
  const [isComplete, setIsComplete] = useState(false);
  const saveAction = useAction(
    handleSubmit((details) => {
      // Another phone's edit to an untouched field may have arrived while the form was open.
      const changes = Object.entries(details).filter(
        ([name, value]) => value !== boat[name as keyof Boat],
      );
      boats.updateBoat(boat.id, Object.fromEntries(changes));
      setIsComplete(true);
    }),
  );

  return (
    <Screen title={boat.name} footer={<Button label={t('boats.save')} onPress={saveAction.run} />}>
      <Card variant="list">
        <ListRow
          icon="speedometer-outline"
          title={t('boats.polars.title')}
          subtitle={activePolar?.name ?? t('boats.polars.none')}
          onPress={() => openPolars(boat.id)}
        />
        {!boat.isRival && (
          <ListRow
            icon="wifi-outline"
            title={t('boats.instruments.title')}
            subtitle={
              instruments?.isEnabled
                ? `${instruments.host}:${instruments.port}`
                : t(
                    instruments
                      ? 'boats.instruments.summary.off'
                      : 'boats.instruments.summary.none',
                  )
            }
            onPress={() => openInstruments(boat.id)}
          />
        )}
      </Card>
      <BoatFields control={control} />
      <DimensionFields control={control} />
      <DeleteBoatButton boat={boat} onDeleted={() => setIsComplete(true)} />
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} isComplete={isComplete} />
    </Screen>
  );
}

export function EditBoatScreen(): ReactElement {
  const { boatId } = useLocalSearchParams<{ boatId: string }>();
  const { repositories } = useServices();
  // Read once, so that the editor stays on screen while it navigates back after a deletion.
  const [boat] = useState(() => repositories.boats.findBoat(boatId));
  return boat ? <BoatEditor boat={boat} /> : <NotFound />;
}
