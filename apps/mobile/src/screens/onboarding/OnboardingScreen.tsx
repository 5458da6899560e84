import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { useSetting } from '@/hooks/useSetting';
import { createStylesHook, spacing } from '@/theme';

import { BoatStep } from './BoatStep';
import { INTRODUCTION_STEPS, IntroductionStep } from './IntroductionStep';

/** The introductions, and then the first boat. */
const STEP_COUNT = INTRODUCTION_STEPS.length + 1;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [, setHasCompletedOnboarding] = useSetting('hasCompletedOnboarding');
  const [stepIndex, setStepIndex] = useState(0);
  const step = INTRODUCTION_STEPS.at(stepIndex);

  // The steps share one route, so Android's Back would otherwise close the app.
  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function completeStep(): void {
    if (step) setStepIndex(stepIndex + 1);
    else setHasCompletedOnboarding(true);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <View style={styles.header}>
          <View style={styles.progress}>
            <ProgressBar
              fraction={(stepIndex + 1) / STEP_COUNT}
              label={t('onboarding.progress', { step: stepIndex + 1, stepCount: STEP_COUNT })}
            />
          </View>
          {/* App Review rejects a screen from which a permission prompt can be skipped. */}
          {!step && <Button variant="plain" label={t('onboarding.skip')} onPress={completeStep} />}
        </View>
        {step ? (
          <IntroductionStep key={step.name} step={step} onComplete={completeStep} />
        ) : (
          <BoatStep onComplete={completeStep} />
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
  },
  progress: { flex: 1 },
}));
