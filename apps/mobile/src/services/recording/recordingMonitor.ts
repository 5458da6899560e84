import type { SensorStatusStore } from '@/store/sensorStatusStore';

import type { ServiceContext } from '../context';
import type { Recorder } from './recorder';
import { isPreciseAccess } from './sensorDriver';

interface RecordingMonitor {
  handleTick(): void;
}

interface RecordingMonitorDependencies extends Pick<ServiceContext, 'ports' | 'i18n'> {
  recorder: Recorder;
  sensorStatusStore: SensorStatusStore;
}

/** Longer than a capsize or a bridge usually blocks the signal. */
const OUTAGE_NOTIFICATION_DELAY_MS = 60_000;

/** Pauses a recording that loses location access, and notifies when points are being missed. */
export function launchRecordingMonitor({
  ports: { appState, clock, crashReporter, notifications, permissions },
  i18n,
  recorder,
  sensorStatusStore,
}: RecordingMonitorDependencies): RecordingMonitor {
  let outage: { startT: number; isNotified: boolean } | null = null;

  function notifyProblem(
    problem: 'interruption' | 'locationAccess' | 'lost' | 'storageFull',
  ): void {
    notifications
      .showNotification({
        title: i18n.t(`live.problems.${problem}.title`),
        body: i18n.t(`live.problems.${problem}.message`),
      })
      .catch((error: unknown) => crashReporter.reportError(error, 'showNotification'));
  }

  sensorStatusStore.subscribe(({ locationAccess }, previousStatus) => {
    if (locationAccess === previousStatus.locationAccess) return;
    if (isPreciseAccess(locationAccess) || recorder.store.getState().status !== 'recording') return;
    recorder.pauseRecording('locationAccess');
    notifyProblem('locationAccess');
  });

  recorder.store.subscribe((state, previousState) => {
    if (state.hasUnsavedPoints && !previousState.hasUnsavedPoints) notifyProblem('storageFull');
    if (state.status !== 'recording' || state.isReceivingFixes) outage = null;
    else outage ??= { startT: clock.getTimeMs(), isNotified: false };
  });

  // The notifications above need this permission, which onboarding may not have obtained.
  recorder.store.subscribe(({ status }, previousState) => {
    const isNewSession = status === 'recording' && previousState.status === 'idle';
    if (!isNewSession || !appState.isForeground()) return;
    permissions
      .requestNotificationAccess()
      .catch((error: unknown) => crashReporter.reportError(error, 'requestNotificationAccess'));
  });

  // The system can relaunch a killed app without a screen, where Home's prompt would go unseen.
  if (recorder.store.getState().pauseReason === 'interruption' && !appState.isForeground()) {
    notifyProblem('interruption');
  }

  return {
    handleTick() {
      if (!outage || outage.isNotified) return;
      if (clock.getTimeMs() - outage.startT < OUTAGE_NOTIFICATION_DELAY_MS) return;
      outage.isNotified = true;
      notifyProblem('lost');
    },
  };
}
