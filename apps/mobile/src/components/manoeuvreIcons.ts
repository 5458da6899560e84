import type { ManoeuvreType } from '@luffline/core';

import type { IconName } from './Icon';

export const MANOEUVRE_ICONS: Record<ManoeuvreType, IconName> = {
  tack: 'return-up-forward-outline',
  gybe: 'return-down-forward-outline',
};
