import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoatRow } from '@/components/boats/BoatRow';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { Boat } from '@/database/schema';
import { useActiveBoat, useBoats } from '@/hooks/useBoats';

function BoatGroup({ title, boats }: { title: string; boats: Boat[] }): ReactElement | null {
  const activeBoat = useActiveBoat();
  if (boats.length === 0) return null;
  return (
    <Card variant="list" title={title}>
      {boats.map((boat) => (
        <BoatRow
          key={boat.id}
          boat={boat}
          isActive={boat.id === activeBoat?.id}
          onPress={() => router.navigate(`/boats/${boat.id}`)}
        />
      ))}
    </Card>
  );
}

export function BoatsScreen(): ReactElement {
  const { t } = useTranslation();
  const boats = useBoats();

  return (
    <Screen
      title={t('boats.title')}
      footer={
        <Button
          icon="add-outline"
          label={t('boats.add')}
          onPress={() => router.navigate('/boats/new')}
        />
      }
    >
      {boats.length === 0 && (
        <EmptyState
          icon="boat-outline"
          title={t('boats.empty.title')}
          message={t('boats.empty.message')}
        />
      )}
      <BoatGroup title={t('boats.yourBoats')} boats={boats.filter((boat) => !boat.isRival)} />
      <BoatGroup title={t('boats.rivals')} boats={boats.filter((boat) => boat.isRival)} />
    </Screen>
  );
}
