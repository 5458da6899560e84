import { CodedError, type ErrorCode } from '@luffline/core';
import type { WatchAction, WatchCommand, WatchCommandError } from '@luffline/protocol';

import type { RecordingServices } from '../recording';
import type { StartServices } from '../start';
import { getRaceActions } from './phoneState';

const WATCH_ERRORS_BY_CODE: Partial<Record<ErrorCode, WatchCommandError>> = {
  'live.errors.noBoat': 'noBoat',
  'live.errors.noLocationAccess': 'locationUnavailable',
  'live.errors.sensorStartDenied': 'phoneInBackground',
};

/** Resolves to the error that the watch can explain, or to null. Rejects with any other error. */
export async function executeCommand(
  { action, issuedAtMs }: WatchCommand,
  { recorder }: RecordingServices,
  start: StartServices,
): Promise<WatchCommandError | null> {
  const { timer } = start;
  // The phone may have begun another sequence since the watch showed the button.
  const { canRecallStart, canFinishRace } = getRaceActions(start);
  const handlers: Record<WatchAction, () => unknown> = {
    startSession: () => recorder.startRecording(),
    pauseSession: () => recorder.pauseRecording(),
    resumeSession: () => recorder.resumeRecording(),
    stopSession: () => recorder.stopRecording(),
    startTimer: () => timer.startTimer(issuedAtMs),
    syncTimer: () => timer.syncTimer(issuedAtMs),
    stopTimer: () => timer.stopTimer(issuedAtMs),
    recallStart: () => canRecallStart && timer.restartSequence(issuedAtMs),
    finishRace: () => canFinishRace && timer.finishRace(issuedAtMs),
  };

  try {
    await handlers[action]();
    return null;
  } catch (error) {
    const watchError = error instanceof CodedError ? WATCH_ERRORS_BY_CODE[error.code] : undefined;
    if (!watchError) throw error;
    return watchError;
  }
}
