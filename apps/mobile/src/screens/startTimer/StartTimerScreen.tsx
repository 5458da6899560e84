import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { LocationAccessBanner } from '@/components/LocationAccessBanner';
import { ProGate } from '@/components/pro/ProGate';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useLocationAccess } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';
import { useTimerState } from '@/hooks/useTimer';
import { isPreciseAccess } from '@/services/recording/sensorController';
import { formatMarks } from '@/services/start/sequenceService';

import { ClassRulesNote } from './ClassRulesNote';
import { CountdownDisplay } from './CountdownDisplay';
import { LinePanel } from './LinePanel';
import { RecordOffer } from './RecordOffer';
import { SequencePicker } from './SequencePicker';
import { SoundToggles } from './SoundToggles';
import { MainControl, RunningControls } from './TimerControls';

/** In points at the default text size. In a shorter window, all but the main control scrolls. */
const MIN_TALL_WINDOW_HEIGHT = 740;

export function StartTimerScreen(): ReactElement {
  const { t } = useTranslation();
  const { recording, start } = useServices();
  const { height, fontScale } = useWindowDimensions();
  const isRunning = useTimerState(({ gunT }) => gunT !== null);
  const marks = useTimerState(({ sequence }) => formatMarks(sequence.marksMin));
  const hasLocationAccess = isPreciseAccess(useLocationAccess());
  const canRunLocked = useStore(recording.sensors.store, (state) => state.isRunning);
  const isTallWindow = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  const scrollViewRef = useRef<ScrollView>(null);

  useKeepAwake({ isForced: isRunning && !canRunLocked });
  useEffect(() => start.timer.preloadSounds(), [start, marks]);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isRunning]);

  return (
    <Screen
      title={t('start.title')}
      activity="countdown"
      isScrollable={false}
      footer={
        isRunning && isTallWindow ? (
          <RunningControls>
            <MainControl />
          </RunningControls>
        ) : (
          <MainControl />
        )
      }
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
            <SoundToggles />
          </>
        )}
        {!hasLocationAccess && <Banner tone="warning" message={t('start.keepOpen')} />}
        <LocationAccessBanner />
        <RecordOffer />
        <ProGate feature="startLine" size="afloat">
          <LinePanel />
        </ProGate>
        {isRunning && !isTallWindow && <RunningControls />}
        {isRunning && <SoundToggles />}
      </ScrollView>
    </Screen>
  );
}
