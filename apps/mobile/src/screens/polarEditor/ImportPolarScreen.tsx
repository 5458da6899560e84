import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';

import { ImportSummary } from './ImportSummary';
import { PolarEditor } from './PolarEditor';

export function ImportPolarScreen(): ReactElement {
  const { boatId } = useLocalSearchParams<{ boatId: string }>();
  const { polarImport } = useStore(useServices().polars.transfer.store);
  if (!polarImport) return <Redirect href={`/boats/${boatId}/polars`} />;

  return (
    <PolarEditor
      draft={{ ...polarImport.grid, boatId, name: polarImport.name, source: 'imported' }}
      preview={<ImportSummary {...polarImport} />}
    />
  );
}
