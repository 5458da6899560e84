import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPro, useOpenUpgradeSheet } from '@/hooks/usePro';
import type { ProFeature } from '@/store/upgradeStore';
import type { touchTargets } from '@/theme';

import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { BenefitRow } from './BenefitRow';
import { PRO_FEATURE_ICONS } from './proFeatureIcons';

interface ProGateProps {
  feature: ProFeature;
  /** `large` gives a shorter card with a larger button. */
  size?: keyof typeof touchTargets;
  children?: ReactNode;
}

/** Renders `children` for a Pro user, and otherwise a locked card that opens the upgrade sheet. */
export function ProGate({ feature, size = 'regular', children }: ProGateProps): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const openUpgradeSheet = useOpenUpgradeSheet();
  if (isPro) return children;

  const isRegular = size === 'regular';
  const benefits = t(`pro.features.${feature}.benefits`, { returnObjects: true });
  return (
    <Card
      icon={PRO_FEATURE_ICONS[feature]}
      title={t(`pro.features.${feature}.name`)}
      accessory={<Badge icon="lock-closed-outline" label={t('pro.badge')} />}
    >
      <Text variant={isRegular ? 'section' : 'body'}>{t(`pro.features.${feature}.summary`)}</Text>
      {isRegular &&
        benefits.map((text) => <BenefitRow key={text} icon="checkmark-outline" text={text} />)}
      <Button
        variant="secondary"
        size={size}
        icon="lock-open-outline"
        label={t(`pro.features.${feature}.unlock`)}
        onPress={() => openUpgradeSheet(feature)}
      />
    </Card>
  );
}
