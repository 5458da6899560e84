import { canAdjustCountdown, canRecallStart, canSyncCountdown } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { HoldButton } from '@/components/HoldButton';
import { useAction } from '@/hooks/useAction';
import { useRecorderState } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';
import { useIsRacing, useRemainingS } from '@/hooks/useTimer';
import { useIsLandscape } from '@/hooks/useWindow';
import { spacing } from '@/theme';

/** Start, then Sync, then Finish race, all in the same position on the screen. */
export function PrimaryTimerButton(): ReactElement {
  const { t } = useTranslation();
  const { timer } = useServices().start;
  const remainingS = useRemainingS();
  const isRacing = useIsRacing();
  const syncAction = useAction(() => timer.syncTimer());
  const finishAction = useAction(timer.finishRace);

  if (remainingS === null) {
    return (
      <Button
        size="large"
        icon="play-outline"
        label={t('start.start')}
        onPress={() => timer.startTimer()}
      />
    );
  }
  if (isRacing && !canSyncCountdown(remainingS)) {
    return (
      <HoldButton
        variant="primary"
        icon="flag-outline"
        label={t('start.finish.label')}
        hint={t('start.finish.hint')}
        onConfirm={finishAction.run}
      />
    );
  }
  return (
    <Button
      size="large"
      icon="sync-outline"
      label={t('start.sync')}
      isDisabled={!canSyncCountdown(remainingS)}
      onPress={syncAction.run}
    />
  );
}

function MinuteButton({ deltaMin }: { deltaMin: 1 | -1 }): ReactElement {
  const { t } = useTranslation();
  const { timer } = useServices().start;
  const remainingS = useRemainingS() ?? 0;
  const key = deltaMin > 0 ? 'addMinute' : 'subtractMinute';
  return (
    <Button
      isRepeatable
      variant="secondary"
      size="large"
      label={t(`start.${key}.label`)}
      accessibilityLabel={t(`start.${key}.name`)}
      isDisabled={!canAdjustCountdown(remainingS, deltaMin)}
      onPress={() => timer.addMinutes(deltaMin)}
      style={styles.minuteButton}
    />
  );
}

/** `children` is placed between the two minute buttons. */
export function RunningTimerButtons({ children }: { children?: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { timer } = useServices().start;
  const remainingS = useRemainingS() ?? 0;
  const restartKey = canRecallStart(remainingS) ? 'recall' : 'restart';
  const restartAction = useAction(timer.restartSequence);
  const stopAction = useAction(() => timer.stopTimer());
  const isLandscape = useIsLandscape();

  return (
    <>
      <Grid columnCount={2}>
        <HoldButton
          isCompact={isLandscape}
          variant="secondary"
          icon="refresh-outline"
          label={t(`start.${restartKey}.label`)}
          hint={t(`start.${restartKey}.hint`)}
          onConfirm={restartAction.run}
        />
        <HoldButton
          isCompact={isLandscape}
          variant="secondary"
          icon="stop-outline"
          label={t('start.stop.label')}
          hint={t('start.stop.hint')}
          onConfirm={stopAction.run}
        />
      </Grid>
      {(remainingS > 0 || children) && (
        <View style={styles.row}>
          {remainingS > 0 && <MinuteButton deltaMin={-1} />}
          {children && <View style={styles.middle}>{children}</View>}
          {remainingS > 0 && <MinuteButton deltaMin={1} />}
        </View>
      )}
    </>
  );
}

/** Starts or resumes a recording without leaving the timer. */
export function RecordButton(): ReactElement | null {
  const { t } = useTranslation();
  const { recorder } = useServices().recording;
  const status = useRecorderState((state) => state.status);
  const isPaused = status === 'paused';
  const recordAction = useAction(isPaused ? recorder.resumeRecording : recorder.startRecording);

  if (status === 'recording') return null;
  return (
    <Button
      variant="secondary"
      size="large"
      icon="radio-button-on-outline"
      label={t(isPaused ? 'start.resumeRecording' : 'start.record')}
      isPending={recordAction.isPending}
      onPress={recordAction.run}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  minuteButton: { flex: 1, paddingHorizontal: 0 },
  middle: { flex: 2.3 },
});
