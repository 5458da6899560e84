import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NotFound } from '@/components/NotFound';
import { useBoat } from '@/hooks/useBoats';
import { useServices } from '@/hooks/useServices';

import { PolarEditor } from './PolarEditor';

export function EditPolarScreen(): ReactElement {
  const { boatId, polarId } = useLocalSearchParams<{ boatId: string; polarId: string }>();
  const boat = useBoat(boatId);
  const { polars } = useServices().repositories;
  // Not a live query: deleting the polar must not unmount the editor before it closes.
  const [polar] = useState(() => polars.listPolars(boatId).find(({ id }) => id === polarId));
  return boat && polar ? <PolarEditor draft={polar} /> : <NotFound />;
}
