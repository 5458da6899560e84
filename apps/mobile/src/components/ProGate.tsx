import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsPro, useOpenUpgradeSheet } from '@/hooks/usePro';
import type { ProFeature } from '@/store/upgradeStore';
import { spacing, type touchTargets } from '@/theme';

import { Badge } from './Badge';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const PRO_FEATURE_ICONS: Record<ProFeature, IconName> = {
  startLine: 'flag-outline',
  debrief: 'stopwatch-outline',
  coach: 'chatbubbles-outline',
  sync: 'cloud-outline',
  marine: 'water-outline',
  replay: 'play-circle-outline',
  compare: 'git-compare-outline',
  progress: 'trending-up-outline',
};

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

export function BenefitRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="primary" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
