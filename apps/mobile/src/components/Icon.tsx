import type { ManoeuvreType } from '@luffline/core';
import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import { iconSizes, useTheme, type Colors } from '@/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: keyof Colors;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 'inline', color = 'secondaryText' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={iconSizes[size]} color={colors[color]} aria-hidden />;
}

export const MANOEUVRE_ICONS: Record<ManoeuvreType, IconName> = {
  tack: 'return-up-forward-outline',
  gybe: 'return-down-forward-outline',
};
