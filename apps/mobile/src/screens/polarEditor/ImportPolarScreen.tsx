import { countPolarTargets, type PolarGrid } from '@luffline/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useBoat } from '@/hooks/useBoats';
import { useServices } from '@/hooks/useServices';

import { ImportSummary } from './ImportSummary';
import { PolarEditor } from './PolarEditor';

const MIN_FILLED_CELL_FRACTION = 0.75;

/** A file that gives each wind speed its own angles fills few cells of the grid. */
function isSparseGrid(grid: PolarGrid): boolean {
  const cellCount = grid.twaBins.length * grid.twsBins.length;
  return countPolarTargets(grid) < cellCount * MIN_FILLED_CELL_FRACTION;
}

export function ImportPolarScreen(): ReactElement {
  const { boatId } = useLocalSearchParams<{ boatId: string }>();
  const boat = useBoat(boatId);
  const { polarImport } = useStore(useServices().polars.transfer.store);
  if (!boat || !polarImport) return <Redirect href={`/boats/${boatId}/polars`} />;

  const isSparse = isSparseGrid(polarImport.grid);
  return (
    <PolarEditor
      draft={{ ...polarImport.grid, boatId, name: polarImport.name, source: 'imported' }}
      preview={<ImportSummary {...polarImport} isSparse={isSparse} />}
      initialView={isSparse ? 'diagram' : 'grid'}
    />
  );
}
