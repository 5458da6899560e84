import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';

/** A card whose metrics come from a model, not from the boat. */
export function MarineModelCard(
  props: Omit<ComponentProps<typeof Card>, 'accessory'>,
): ReactElement {
  const { t } = useTranslation();
  return <Card {...props} accessory={<Badge label={t('weather.conditions.modelled')} />} />;
}
