import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useBoat } from '@/hooks/useBoats';
import { useServices } from '@/hooks/useServices';

import { ImportSummary } from './ImportSummary';
import { PolarEditor } from './PolarEditor';

export function ImportPolarScreen(): ReactElement {
  const { boatId } = useLocalSearchParams<{ boatId: string }>();
  const boat = useBoat(boatId);
  const { polarImport } = useStore(useServices().polars.transfer.store);
  if (!boat || !polarImport) return <Redirect href={`/boats/${boatId}/polars`} />;

  return (
    <PolarEditor
      draft={{ ...polarImport.grid, boatId, name: polarImport.name, source: 'imported' }}
      preview={<ImportSummary {...polarImport} />}
    />
  );
}
