import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import type { TrackLoad } from './useFleet';

interface TrackProgressProps {
  trackLoad: TrackLoad;
  /** That of the content that replaces it, in points, so that nothing below it moves. */
  minHeight?: number;
}

export function TrackProgress({ trackLoad, minHeight }: TrackProgressProps): ReactElement {
  const { t } = useTranslation();
  const fraction = useStore(trackLoad.progressStore);
  return (
    <View style={[styles.container, { minHeight }]}>
      <Text color="secondaryText" align="center">
        {t('fleet.loadingTracks')}
      </Text>
      <ProgressBar fraction={fraction} label={t('fleet.loadingTracks')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
});
