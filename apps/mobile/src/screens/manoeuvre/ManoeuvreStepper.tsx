import type { Manoeuvre } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatTime } from '@/i18n/format';

interface ManoeuvreStepperProps {
  manoeuvres: Manoeuvre[];
  index: number;
}

export function ManoeuvreStepper({ manoeuvres, index }: ManoeuvreStepperProps): ReactElement {
  const { t } = useTranslation();
  const selectManoeuvre = (nextIndex: number): void =>
    router.setParams({ t: String(manoeuvres[nextIndex].t) });

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back-outline"
        label={t('summary.manoeuvre.previous')}
        isDisabled={index === 0}
        onPress={() => selectManoeuvre(index - 1)}
      />
      <View accessible aria-live="polite" style={styles.position}>
        <Text variant="strong">
          {t('summary.manoeuvre.position', { number: index + 1, total: manoeuvres.length })}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatTime(manoeuvres[index].t, 'preciseTime')}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward-outline"
        label={t('summary.manoeuvre.next')}
        isDisabled={index === manoeuvres.length - 1}
        onPress={() => selectManoeuvre(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1, alignItems: 'center' },
});
