import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Boat } from '@/database/schema';
import { useSignedInAccount } from '@/hooks/useAccount';
import { joinDetails } from '@/i18n/format';

import { ListRow } from '../ListRow';

interface BoatRowProps {
  boat: Boat;
  onPress(): void;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  isActive?: boolean;
}

export function BoatRow({ boat, isActive, ...rowProps }: BoatRowProps): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useSignedInAccount() !== null;
  const subtitle = joinDetails([
    isActive && t('boats.active'),
    isSignedIn && boat.accountId === null && t('boats.unowned'),
    boat.className,
    t(`boats.hullType.${boat.hullType}`),
    boat.isRival && t('boats.rival'),
  ]);
  return <ListRow icon="boat-outline" title={boat.name} subtitle={subtitle} {...rowProps} />;
}
