import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveState } from '@/hooks/useRecording';

import { Badge } from './Badge';

const APPEARANCES = {
  off: { icon: 'remove-circle-outline', iconColor: 'secondaryText' },
  searching: { icon: 'search-outline', iconColor: 'secondaryText' },
  good: { icon: 'locate-outline', iconColor: 'success' },
  weak: { icon: 'warning-outline', iconColor: 'warning' },
  lost: { icon: 'alert-circle-outline', iconColor: 'error' },
} as const;

export function GpsBadge(): ReactElement {
  const { t } = useTranslation();
  const gpsStatus = useLiveState((state) => state.gpsStatus);
  const accuracyM = useLiveState((state) => state.accuracyM && Math.ceil(state.accuracyM));
  const hasAccuracy = accuracyM !== null && (gpsStatus === 'good' || gpsStatus === 'weak');
  const label = hasAccuracy ? t('live.gps.accuracy', { accuracyM }) : t(`live.gps.${gpsStatus}`);
  return <Badge label={label} {...APPEARANCES[gpsStatus]} />;
}
