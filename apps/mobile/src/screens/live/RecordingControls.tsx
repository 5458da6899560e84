import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { HoldButton } from '@/components/HoldButton';
import { useAction } from '@/hooks/useAction';
import { useOpenActivityScreen } from '@/hooks/useOpenActivityScreen';
import { useRecorderState, useStopSession } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';
import { useIsLandscape, useIsTallWindow } from '@/hooks/useWindow';
import { spacing } from '@/theme';

interface RecordingControlsProps {
  onMarkWind(): void;
}

export function RecordingControls({ onMarkWind }: RecordingControlsProps): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useServices().recording;
  const isPaused = useRecorderState((state) => state.status === 'paused');
  const isCompact = !useIsTallWindow();
  const isLandscape = useIsLandscape();
  const openTimer = useOpenActivityScreen('timer');
  const stopAction = useStopSession();
  const togglePauseAction = useAction(() =>
    isPaused ? recorder.resumeRecording() : recorder.pauseRecording(),
  );

  const buttonProps = { isCompact, style: styles.equalWidth };
  const isSingleRow = isCompact && !isLandscape;
  const pairStyle = [styles.row, isSingleRow && styles.equalWidth];

  return (
    <View style={isSingleRow ? styles.row : styles.column}>
      <View style={pairStyle}>
        <Button
          {...buttonProps}
          variant="secondary"
          size="large"
          icon="timer-outline"
          label={t('live.timer')}
          onPress={openTimer}
        />
        <Button
          {...buttonProps}
          variant="secondary"
          size="large"
          icon="flag-outline"
          label={t('live.markWind')}
          onPress={onMarkWind}
        />
      </View>
      <View style={pairStyle}>
        <Button
          {...buttonProps}
          size="large"
          variant={isPaused ? 'primary' : 'secondary'}
          icon={isPaused ? 'play-outline' : 'pause-outline'}
          label={t(isPaused ? 'live.resume' : 'live.pause')}
          isPending={togglePauseAction.isPending}
          onPress={togglePauseAction.run}
        />
        <HoldButton
          {...buttonProps}
          icon="stop-outline"
          label={t('live.stop.label')}
          hint={t('live.stop.hint')}
          onConfirm={stopAction.run}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  // A basis of 0 would leave the widths to differ by the buttons' padding.
  equalWidth: { flexGrow: 1, flexBasis: '40%' },
});
