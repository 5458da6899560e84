import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Boat } from '@/database/schema';

import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { BoatRow } from './BoatRow';

interface BoatPickerProps {
  boats: Boat[];
  selectedBoatId: string | undefined;
  onSelect(boatId: string): void;
  onAdd?(): void;
}

export function BoatPicker({
  boats,
  selectedBoatId,
  onSelect,
  onAdd,
}: BoatPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="list">
      {boats.map((boat) => (
        <BoatRow
          key={boat.id}
          boat={boat}
          isSelected={boat.id === selectedBoatId}
          onPress={() => onSelect(boat.id)}
        />
      ))}
      {onAdd && <ListRow icon="add-outline" title={t('boats.add')} onPress={onAdd} />}
    </Card>
  );
}
