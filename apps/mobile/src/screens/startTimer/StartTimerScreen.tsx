import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { LocationAccessBanner } from '@/components/LocationAccessBanner';
import { ProGate } from '@/components/pro/ProGate';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { TouchLock } from '@/components/TouchLock';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useIsPro } from '@/hooks/usePro';
import { useLocationAccess } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';
import { useTimerState } from '@/hooks/useTimer';
import { isPreciseAccess } from '@/services/recording/sensorDriver';
import { formatMarks } from '@/services/start/sequenceService';

import { ClassRulesNote } from './ClassRulesNote';
import { CountdownDisplay } from './CountdownDisplay';
import { LinePanel } from './LinePanel';
import { RecordButton } from './RecordButton';
import { SequencePicker } from './SequencePicker';
import { SoundToggles } from './SoundToggles';
import { PrimaryTimerButton, RunningTimerButtons } from './TimerControls';

export function StartTimerScreen(): ReactElement {
  const { t } = useTranslation();
  const { recording, start } = useServices();
  const isRunning = useTimerState(({ gunT }) => gunT !== null);
  const isCountingDown = useTimerState(({ remainingS }) => remainingS !== null && remainingS > 0);
  const marks = useTimerState(({ sequence }) => formatMarks(sequence.marksMin));
  const hasLocationAccess = isPreciseAccess(useLocationAccess());
  const canRunLocked = useStore(recording.sensors.store, (state) => state.isRunning);
  const isTallWindow = useIsTallWindow();
  const isPro = useIsPro();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isLocked, setIsLocked] = useState(false);
  const hasScrollingControls = isRunning && !isTallWindow && !isLocked;
  // The Line panel precedes Recall and Stop only while it shows the approach to the line.
  const isLineFirst = isPro && isCountingDown;

  useKeepAwake({ isForced: isCountingDown && !canRunLocked });
  useEffect(() => start.timer.preloadSounds(), [start, marks]);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isRunning]);

  function renderFooter(): ReactElement {
    if (isLocked) return <TouchLock onUnlock={() => setIsLocked(false)} />;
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
      footer={renderFooter()}
    >
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={isTallWindow ? [0] : undefined}
      >
        <CountdownDisplay />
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
        <ProGate feature="startLine" size="large">
          <LinePanel />
        </ProGate>
        {hasScrollingControls && isLineFirst && <RunningTimerButtons />}
        <SoundToggles />
      </ScrollView>
    </Screen>
  );
}
