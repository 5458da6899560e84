import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { LocationAccessBanner } from '@/components/LocationAccessBanner';
import { ProGate } from '@/components/pro/ProGate';
import { Screen } from '@/components/Screen';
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

/** Below this window height, at the default text size, a full footer would hide the readings. */
const MIN_FULL_FOOTER_HEIGHT = 780;

export function StartTimerScreen(): ReactElement {
  const { t } = useTranslation();
  const { recording, start } = useServices();
  const { height, fontScale } = useWindowDimensions();
  const isRunning = useTimerState(({ gunT }) => gunT !== null);
  const marks = useTimerState(({ sequence }) => formatMarks(sequence.marksMin));
  const hasLocationAccess = isPreciseAccess(useLocationAccess());
  const canRunLocked = useStore(recording.sensors.store, (state) => state.isRunning);
  const hasFullFooter = height / fontScale >= MIN_FULL_FOOTER_HEIGHT;

  useKeepAwake({ isForced: isRunning && !canRunLocked });
  useEffect(() => start.timer.preloadSounds(), [start, marks]);

  return (
    <Screen
      title={t('start.title')}
      activity="countdown"
      footer={
        isRunning && hasFullFooter ? (
          <RunningControls>
            <MainControl />
          </RunningControls>
        ) : (
          <MainControl />
        )
      }
    >
      {!isRunning && <ClassRulesNote />}
      <CountdownDisplay />
      {!hasLocationAccess && <Banner tone="warning" message={t('start.keepOpen')} />}
      <LocationAccessBanner />
      {!isRunning && <SequencePicker />}
      {!isRunning && <SoundToggles />}
      <RecordOffer />
      <ProGate feature="startLine" size="afloat">
        <LinePanel />
      </ProGate>
      {isRunning && !hasFullFooter && <RunningControls />}
      {isRunning && <SoundToggles />}
    </Screen>
  );
}
