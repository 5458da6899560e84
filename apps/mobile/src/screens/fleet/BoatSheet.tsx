import type { FleetRace } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { describeResult, type BoatNames } from '@/i18n/formatFleet';

interface BoatSheetProps {
  title: string;
  race: FleetRace;
  names: BoatNames;
  selectedId: string | null;
  excludedId?: string;
  onSelect(sessionId: string): void;
  onClose(): void;
}

/** Chooses one boat of a race, from a list in finishing order. */
export function BoatSheet({
  title,
  race,
  names,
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
            />
          ))}
      </Card>
    </Sheet>
  );
}
