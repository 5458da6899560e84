import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** Shows progress while several sessions are being analysed. */
export function ProcessingBar(): ReactElement | null {
  const { t } = useTranslation();
  const { completedCount, totalCount } = useStore(useServices().sessions.processor.store);
  if (totalCount < 2) return null;

  const label = t('sessions.processing', { number: completedCount + 1, total: totalCount });
  return (
    <View style={styles.container}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <ProgressBar fraction={completedCount / totalCount} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
