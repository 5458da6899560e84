import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

import { StepLayout } from './StepLayout';

interface Introduction {
  name: 'welcome' | 'location' | 'motion' | 'notifications';
  icon: IconName;
  requestAccess?(services: ReturnType<typeof useServices>): Promise<unknown>;
}

export const INTRODUCTION_STEPS: Introduction[] = [
  { name: 'welcome', icon: 'compass-outline' },
  {
    name: 'location',
    icon: 'location-outline',
    requestAccess: ({ recording }) => recording.sensors.requestLocationAccess(),
  },
  {
    name: 'motion',
    icon: 'phone-portrait-outline',
    requestAccess: ({ ports }) => ports.permissions.requestMotionAccess(),
  },
  {
    name: 'notifications',
    icon: 'notifications-outline',
    requestAccess: ({ ports }) => ports.permissions.requestNotificationAccess(),
  },
];

interface IntroductionStepProps {
  step: Introduction;
  onComplete(): void;
}

/** Gives the reason for a permission before the system asks for it. A denial also continues. */
export function IntroductionStep({ step, onComplete }: IntroductionStepProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const continueAction = useAction(async () => {
    await step.requestAccess?.(services);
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
