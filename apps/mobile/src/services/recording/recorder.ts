import { CodedError, HOUR_MS, selectEffectiveRecords } from '@luffline/core';
import { shallow } from 'zustand/vanilla/shallow';

import type { Session } from '@/database/schema';
import type { SensorPoint } from '@/store/liveStore';
import type { IdentifiedWindRecord } from '@/store/presetWindStore';
import {
  createRecorderStore,
  type PauseReason,
  type RecorderState,
  type RecorderStore,
} from '@/store/recorderStore';

import type { AccountServices } from '../account';
import type { BoatService } from '../boats/boatService';
import type { ServiceContext } from '../context';
import type { WeatherServices } from '../weather';
import { finishSession } from './finishSession';
import type { ReleaseLease, SensorLeaseManager } from './sensorLeaseManager';
import { createSessionName } from './sessionName';
import { createTrackPacker, type TrackPacker } from './trackPacker';
import { createTrackProgress, type TrackProgress } from './trackProgress';
import { createTrackWriter, type TrackWriter } from './trackWriter';

/** A command that does not apply to the current status does nothing. */
export interface Recorder {
  store: RecorderStore;
  /** Starts a session on the active boat. When it rejects, no session was created. */
  startRecording(): Promise<void>;
  pauseRecording(reason?: PauseReason): void;
  /** A session that has been paused too long is finished instead, and a new one is started. */
  resumeRecording(): Promise<void>;
  /**
   * Returns the finished session's id, or null when there was no track to keep. When it throws, as
   * on a full disk, the session stays paused with all its points.
   */
  stopRecording(): string | null;
  recordPoints(points: SensorPoint[]): void;
}

interface RecorderDependencies extends Pick<
  ServiceContext,
  'ports' | 'repositories' | 'i18n' | 'toastStore'
> {
  account: Pick<AccountServices, 'entitlement'>;
  boats: BoatService;
  sensors: SensorLeaseManager;
  weather: Pick<WeatherServices, 'adoptPresetWind' | 'wind'>;
}

interface Recording {
  sessionId: string;
  pauseReason: PauseReason | null;
  progress: TrackProgress;
  packer: TrackPacker;
  writer: TrackWriter;
  releaseEntitlementLease(): void;
}

type SessionStart = Pick<Session, 'id' | 'startedAt'>;

/** Longer than a break between races and shorter than a night. */
const MAX_PAUSE_DURATION_MS = 8 * HOUR_MS;

/** Finds the session that the previous process left unfinished, and presents it as paused. */
export function launchRecorder(dependencies: RecorderDependencies): Recorder {
  const { ports, repositories, i18n, toastStore, account, boats, sensors, weather } = dependencies;
  const { appState, clock, crashReporter, ids } = ports;
  const store = createRecorderStore();
  let recording: Recording | null = null;
  let releaseSensorLease: ReleaseLease | null = null;

  function publishState(): void {
    const state: RecorderState = recording
      ? {
          ...recording.progress.getTotals(clock.getTimeMs()),
          status: recording.pauseReason ? 'paused' : 'recording',
          sessionId: recording.sessionId,
          pauseReason: recording.pauseReason,
          hasUnsavedPoints: recording.writer.hasQueuedPoints(),
        }
      : store.getInitialState();
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function loadRecording(
    { id, startedAt }: SessionStart,
    pauseReason: PauseReason | null,
  ): Recording {
    const storedPoints = repositories.tracks.listPoints(id);
    return {
      sessionId: id,
      pauseReason,
      progress: createTrackProgress(storedPoints),
      packer: createTrackPacker(storedPoints),
      writer: createTrackWriter(dependencies, id),
      releaseEntitlementLease: account.entitlement.acquireLease(startedAt),
    };
  }

  /** Pause and Resume must work on a full disk, and recovery accepts either stored state. */
  function saveSessionState(sessionId: string, state: 'recording' | 'paused'): void {
    try {
      repositories.sessions.updateSession(sessionId, { state });
    } catch (error) {
      crashReporter.reportError(error, 'saveSessionState');
    }
  }

  function insertSession(boatId: string): SessionStart {
    const id = ids.createId();
    const startedAt = clock.getTimeMs();
    const name = createSessionName(startedAt, i18n.t);
    repositories.runTransaction(() => {
      repositories.sessions.insertSession({ id, boatId, name, startedAt, state: 'recording' });
      weather.adoptPresetWind(id);
    });
    return { id, startedAt };
  }

  function openSegment({ progress }: Recording): void {
    releaseSensorLease ??= sensors.acquireLease(publishState);
    progress.openSegment(clock.getTimeMs());
    publishState();
  }

  function releaseSensors(): void {
    releaseSensorLease?.();
    releaseSensorLease = null;
  }

  /** Another command can run while the sensors start, so `command` must check the status itself. */
  async function runWithSensors(command: () => void): Promise<void> {
    const releaseStartupLease = sensors.acquireLease();
    try {
      await sensors.ensureRunning();
      command();
    } finally {
      releaseStartupLease();
    }
  }

  function pauseRecording(reason: PauseReason = 'user'): void {
    // Any other pause keeps the sensors on, because a locked phone may be unable to restart them.
    if (reason === 'locationAccess') releaseSensors();
    if (!recording || recording.pauseReason) return;
    recording.pauseReason = reason;
    recording.progress.closeSegment(clock.getTimeMs());
    saveSessionState(recording.sessionId, 'paused');
    publishState();
  }

  function recoverRecording(): void {
    const session = repositories.sessions.findUnfinishedSession();
    if (!session) return;
    const wasInterrupted = session.state === 'recording';
    recording = loadRecording(session, wasInterrupted ? 'interruption' : 'user');
    if (wasInterrupted) saveSessionState(session.id, 'paused');
    publishState();
  }

  async function startRecording(): Promise<void> {
    const boat = boats.findActiveBoat();
    if (!boat) throw new CodedError('live.errors.noBoat', 'recording requires an active boat');
    await runWithSensors(() => {
      if (recording) return;
      recording = loadRecording(insertSession(boat.id), null);
      openSegment(recording);
    });
  }

  /** Returns the session's latest wind as the next preset. It keeps its `t`, which sets its expiry. */
  function listPresentWind(sessionId: string): IdentifiedWindRecord[] {
    const record = selectEffectiveRecords(weather.wind.listRecords(sessionId), 'twdDeg').at(-1);
    return record
      ? [
          {
            id: ids.createId(),
            t: record.t,
            source: record.source,
            twdDeg: record.twdDeg,
            twsKn: weather.wind.findReading(sessionId)?.twsKn ?? null,
          },
        ]
      : [];
  }

  function stopRecording(): string | null {
    if (!recording) return null;
    const { sessionId, packer, writer, releaseEntitlementLease } = recording;
    try {
      writer.flushQueue();
      const presetRecords = listPresentWind(sessionId);
      const outcome = finishSession(dependencies, sessionId, packer.getTrack());
      weather.wind.replaceRecords(null, presetRecords);
      recording = null;
      releaseSensors();
      publishState();
      releaseEntitlementLease();
      return outcome === 'finished' ? sessionId : null;
    } catch (error) {
      pauseRecording();
      throw error;
    }
  }

  /**
   * Finishes a session that is paused beyond `MAX_PAUSE_DURATION_MS`, so that the next day does not
   * reuse its wind and level. Returns whether it did.
   */
  function finishAbandonedRecording(): boolean {
    const session =
      recording?.pauseReason && repositories.sessions.findSession(recording.sessionId);
    if (!recording || !session) return false;
    const latestT = recording.progress.getLatestPointT() ?? session.startedAt;
    if (clock.getTimeMs() - latestT <= MAX_PAUSE_DURATION_MS) return false;
    try {
      const message = i18n.t('live.abandonedSessionSaved', { name: session.name });
      if (stopRecording()) toastStore.getState().showToast({ message });
      return true;
    } catch (error) {
      crashReporter.reportError(error, 'finishAbandonedRecording');
      return false;
    }
  }

  recoverRecording();
  finishAbandonedRecording();
  appState.subscribe(finishAbandonedRecording);

  return {
    store,
    startRecording,
    pauseRecording,
    stopRecording,

    resumeRecording() {
      if (finishAbandonedRecording()) return startRecording();
      return runWithSensors(() => {
        if (!recording?.pauseReason) return;
        recording.pauseReason = null;
        saveSessionState(recording.sessionId, 'recording');
        openSegment(recording);
      });
    },

    recordPoints(points) {
      if (recording) {
        const trackPoints = recording.progress.acceptPoints(points);
        recording.writer.writePoints(trackPoints);
        recording.packer.addPoints(trackPoints);
      }
      publishState();
    },
  };
}
