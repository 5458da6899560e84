import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFound } from '@/components/NotFound';
import { useBoat } from '@/hooks/useBoats';

import { PolarEditor } from './PolarEditor';

const TWS_BINS = [6, 8, 12, 16, 20];
const TWA_BINS = [45, 60, 75, 90, 110, 135, 150, 180];
const BLANK_GRID = {
  twsBins: TWS_BINS,
  twaBins: TWA_BINS,
  targets: TWA_BINS.map(() => TWS_BINS.map(() => null)),
};

export function NewPolarScreen(): ReactElement {
  const { t } = useTranslation();
  const boat = useBoat(useLocalSearchParams<{ boatId: string }>().boatId);
  if (!boat) return <NotFound />;

  const name = t('polars.editor.defaultName');
  return <PolarEditor draft={{ ...BLANK_GRID, boatId: boat.id, name, source: 'manual' }} />;
}
