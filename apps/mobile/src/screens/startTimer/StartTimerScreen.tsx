import { isInFinalMinute } from '@luffline/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { LocationAccessBanner } from '@/components/LocationAccessBanner';
import { ProGate } from '@/components/ProGate';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { TouchLock } from '@/components/TouchLock';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useIsPro } from '@/hooks/usePro';
import { useLiveState, useLocationAccess } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';
import { useCurrentPings, useTimerState } from '@/hooks/useTimer';
import { useIsLandscape, useIsTallWindow } from '@/hooks/useWindow';
import { isPreciseAccess } from '@/services/recording/sensorDriver';
import { createStartLine } from '@/services/start/pings';
import { formatMarks } from '@/services/start/sequenceService';
import { spacing } from '@/theme';
import { InstrumentFontScale } from '@/components/InstrumentFontScale';

import { ApproachCard } from './ApproachCard';
import { CountdownDisplay } from './CountdownDisplay';
import { LinePanel } from './LinePanel';
import { PrimaryTimerButton, RecordButton, RunningTimerButtons } from './TimerControls';
import { ClassRulesNote, SequencePicker, SoundToggles } from './TimerOptions';

/** In points. A narrower window has room for only one column of cells beside the countdown. */
const MIN_TWO_COLUMN_WINDOW_WIDTH = 720;

function LandscapeInstruments({
  hasApproach,
  hasLine,
}: Record<'hasApproach' | 'hasLine', boolean>): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_TWO_COLUMN_WINDOW_WIDTH || !hasLine;
  return (
    <View style={styles.row}>
      <View style={styles.wideColumn}>
        <CountdownDisplay />
      </View>
      {hasApproach && (
        <View style={isNarrow ? styles.narrowColumn : styles.wideColumn}>
          <ApproachCard hasLine={hasLine} isNarrow={isNarrow} />
        </View>
      )}
    </View>
  );
}

export function StartTimerScreen(): ReactElement {
  const { t } = useTranslation();
  const { recording, start } = useServices();
  const isRunning = useTimerState(({ gunT }) => gunT !== null);
  const isCountingDown = useTimerState(({ remainingS }) => remainingS !== null && remainingS > 0);
  const marks = useTimerState(({ sequence }) => formatMarks(sequence.marksMin));
  const hasLocationAccess = isPreciseAccess(useLocationAccess());
  const canRunLocked = useStore(recording.sensors.store, (state) => state.isRunning);
  const isTallWindow = useIsTallWindow();
  const isLandscape = useIsLandscape();
  const isPro = useIsPro();
  const isFinalMinute = useTimerState(({ remainingS }) => isInFinalMinute(remainingS));
  const isPinged = createStartLine(useCurrentPings()) !== null;
  const hasWind = useLiveState((state) => state.twdDeg !== null);
  const hasLine = isPro && isPinged && hasWind;
  const scrollViewRef = useRef<ScrollView>(null);
  const [isLocked, setIsLocked] = useState(false);
  const hasScrollingControls = isRunning && !isTallWindow && !isLandscape && !isLocked;
  // The Line panel precedes Recall and Stop only while it shows the approach to the line.
  const isLineFirst = isPro && isCountingDown;
  const hasApproach = hasLine || isFinalMinute;
  // The last minute keeps the panel only for a sailor who has yet to complete the line.
  const hasLinePanel = !isFinalMinute || (isPro && !hasLine);

  useKeepAwake({ isForced: isCountingDown && !canRunLocked });
  useEffect(() => start.timer.preloadSounds(), [start, marks]);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isRunning, isFinalMinute]);

  function renderFooter(): ReactElement {
    if (isLocked) return <TouchLock onUnlock={() => setIsLocked(false)} />;
    if (isRunning && isLandscape)
      return (
        <>
          <RunningTimerButtons />
          <PrimaryTimerButton />
        </>
      );
    if (!isRunning || !isTallWindow) return <PrimaryTimerButton />;
    return (
      <RunningTimerButtons>
        <PrimaryTimerButton />
      </RunningTimerButtons>
    );
  }

  return (
    <Screen
      title={t('start.title')}
      activity="countdown"
      isScrollable={false}
      headerActions={
        <IconButton
          icon="lock-closed-outline"
          label={t('live.touchLock.lock')}
          isDisabled={isLocked}
          onPress={() => setIsLocked(true)}
        />
      }
      footer={<InstrumentFontScale>{renderFooter()}</InstrumentFontScale>}
    >
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        // Always an array, so that a rotation does not remount the children and close a sheet.
        stickyHeaderIndices={isTallWindow ? [0] : []}
      >
        <InstrumentFontScale>
          {isLandscape ? (
            <LandscapeInstruments hasApproach={hasApproach} hasLine={hasLine} />
          ) : (
            <CountdownDisplay />
          )}
        </InstrumentFontScale>
        {hasApproach && !isLandscape && isRunning && (
          <InstrumentFontScale>
            <ApproachCard hasLine={hasLine} />
          </InstrumentFontScale>
        )}
        {!isRunning && (
          <>
            <ClassRulesNote />
            <SequencePicker />
          </>
        )}
        {!hasLocationAccess && <Banner tone="warning" message={t('start.keepOpen')} />}
        <LocationAccessBanner />
        <RecordButton />
        {hasScrollingControls && !isLineFirst && <RunningTimerButtons />}
        {hasLine && !isLandscape && !isRunning && <ApproachCard hasLine />}
        {hasLinePanel && (
          <ProGate feature="startLine" size="large">
            <LinePanel />
          </ProGate>
        )}
        {hasScrollingControls && isLineFirst && <RunningTimerButtons />}
        {!isFinalMinute && <SoundToggles />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  wideColumn: { flex: 1 },
  narrowColumn: { flex: 0.6 },
});
