import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { NotFound } from '@/components/NotFound';
import { PolarDiagram } from '@/components/polar/PolarDiagram';
import { Screen } from '@/components/Screen';
import { useBoat } from '@/hooks/useBoats';
import { useQuery } from '@/hooks/useQuery';

import { AddPolarCard } from './AddPolarControls';
import { PolarRow } from './PolarRow';

export function PolarsScreen(): ReactElement {
  const { t } = useTranslation();
  const { boatId } = useLocalSearchParams<{ boatId: string }>();
  const boat = useBoat(boatId);
  const polars = useQuery((repositories) => repositories.polars.listPolars(boatId), [boatId]);
  if (!boat) return <NotFound />;

  const activePolar = polars.find((polar) => polar.id === boat.activePolarId);
  return (
    <Screen title={t('polars.title')}>
      {polars.length === 0 ? (
        <EmptyState
          icon="speedometer-outline"
          title={t('polars.empty.title')}
          message={t('polars.empty.message', { name: boat.name })}
        />
      ) : (
        <Card variant="list" title={t('polars.list.title', { name: boat.name })}>
          {polars.map((polar) => (
            <PolarRow key={polar.id} polar={polar} isActive={polar === activePolar} />
          ))}
        </Card>
      )}
      {polars.length > 0 && !activePolar && (
        <Banner tone="info" message={t('polars.list.noneActive')} />
      )}
      <AddPolarCard boatId={boatId} />
      {activePolar && <PolarDiagram grid={activePolar} />}
    </Screen>
  );
}
