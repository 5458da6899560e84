import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MetricValue } from '@/components/MetricValue';
import { Text } from '@/components/Text';
import { useRecorderState } from '@/hooks/useRecording';
import { formatDuration } from '@/i18n/format';

/** The recorder's status and running time, which stay in view on every page. */
export function RecorderStatus(): ReactElement {
  const { t } = useTranslation();
  const isPaused = useRecorderState((state) => state.status === 'paused');
  const elapsedText = useRecorderState((state) => formatDuration(state.elapsedS));
  const statusText = t(isPaused ? 'live.status.paused' : 'live.status.recording');

  return (
    <View
      accessible
      role="timer"
      aria-label={`${statusText}, ${elapsedText}`}
      style={styles.status}
    >
      <Text variant="label" color={isPaused ? 'secondaryText' : 'error'} numberOfLines={1}>
        {statusText}
      </Text>
      <MetricValue text={elapsedText} size={24} align="left" />
    </View>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1, flexBasis: 0 } });
