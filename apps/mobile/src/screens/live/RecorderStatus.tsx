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
  const status = useRecorderState(({ status: recorderStatus, isReceivingFixes }) => {
    if (recorderStatus === 'paused') return 'paused';
    return isReceivingFixes ? 'recording' : 'waiting';
  });
  const elapsedText = useRecorderState((state) => formatDuration(state.elapsedS));
  const statusText = t(`live.status.${status}`);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${statusText}, ${elapsedText}`}
      style={styles.status}
    >
      <Text
        variant="label"
        color={status === 'recording' ? 'error' : 'secondaryText'}
        numberOfLines={1}
      >
        {statusText}
      </Text>
      <MetricValue text={elapsedText} size={24} align="left" />
    </View>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1, flexBasis: 0 } });
