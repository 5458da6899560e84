import type { FleetRace } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { describeResult } from '@/i18n/formatFleet';

import type { LoadedFleet } from './fleetSelection';

interface BoatSheetProps {
  title: string;
  race: FleetRace;
  fleet: LoadedFleet;
  selectedId: string | null;
  excludedId?: string;
  onSelect(sessionId: string): void;
  onClose(): void;
}

/** Chooses one boat of a race, from a list in finishing order. */
export function BoatSheet({
  title,
  race,
  fleet: { names, boatIds },
  selectedId,
  excludedId,
  onSelect,
  onClose,
}: BoatSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectBoat(sessionId: string): void {
    onClose();
    onSelect(sessionId);
  }

  function editBoat(sessionId: string): void {
    onClose();
    router.navigate(`/boats/${boatIds[sessionId]}`);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card variant="list">
        {race.boats
          .filter(({ sessionId }) => sessionId !== excludedId)
          .map((boat) => (
            <ListRow
              key={boat.sessionId}
              title={names[boat.sessionId]}
              subtitle={describeResult(race, boat, t)}
              isSelected={boat.sessionId === selectedId}
              onPress={() => selectBoat(boat.sessionId)}
              trailing={
                <IconButton
                  icon="create-outline"
                  label={t('fleet.editBoat', { name: names[boat.sessionId] })}
                  onPress={() => editBoat(boat.sessionId)}
                />
              }
            />
          ))}
      </Card>
    </Sheet>
  );
}
