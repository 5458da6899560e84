import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

import { StepLayout } from './StepLayout';

export const INTRODUCTION_STEPS = [
  { name: 'welcome', icon: 'compass-outline', request: null },
  { name: 'location', icon: 'location-outline', request: 'requestLocationAccess' },
  { name: 'motion', icon: 'phone-portrait-outline', request: 'requestMotionAccess' },
  { name: 'notifications', icon: 'notifications-outline', request: 'requestNotificationAccess' },
] as const;

interface IntroductionStepProps {
  step: (typeof INTRODUCTION_STEPS)[number];
  onComplete(): void;
}

/** Gives the reason for a permission before the system asks for it. A denial also continues. */
export function IntroductionStep({ step, onComplete }: IntroductionStepProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices().ports;
  const continueAction = useAction(async () => {
    if (step.request) await permissions[step.request]();
    onComplete();
  });

  return (
    <StepLayout
      icon={step.icon}
      title={t(`onboarding.${step.name}.title`)}
      actionLabel={t('common.continue')}
      action={continueAction}
    >
      <Text variant="section" color="secondaryText" align="center" style={styles.message}>
        {t(`onboarding.${step.name}.message`)}
      </Text>
    </StepLayout>
  );
}

const styles = StyleSheet.create({ message: { fontWeight: '400', paddingHorizontal: spacing.sm } });
