import { canRecallStart, canSyncCountdown } from '@luffline/core';
import {
  convertToDisplayUnit,
  getUnitSymbol,
  STORED_UNITS,
  type PhoneState,
} from '@luffline/protocol';

import type { AccountServices } from '../account';
import type { ServiceContext } from '../context';
import type { RecordingServices } from '../recording';
import type { StartServices } from '../start';

export interface PhoneStateDependencies extends Pick<ServiceContext, 'settingsStore'> {
  account: Pick<AccountServices, 'entitlement'>;
  recording: RecordingServices;
  start: StartServices;
}

/** The conditions on which Start Timer shows its Recall and Finish race buttons. */
export function getRaceActions({
  timer,
  races,
}: StartServices): Pick<PhoneState, 'canRecallStart' | 'canFinishRace'> {
  const { raceId, remainingS } = timer.store.getState();
  if (raceId === null || remainingS === null)
    return { canRecallStart: false, canFinishRace: false };
  return {
    canRecallStart: canRecallStart(remainingS),
    canFinishRace: !canSyncCountdown(remainingS) && races.findLiveRace(raceId) !== null,
  };
}

export function getPhoneState({
  account,
  recording,
  settingsStore,
  start,
}: PhoneStateDependencies): PhoneState {
  const { status, isReceivingFixes, elapsedS } = recording.recorder.store.getState();
  const { isFixStale, sogKn, vmgKn } = recording.liveStore.getState();
  const { gunT, sequence } = start.timer.store.getState();
  const { isPro } = account.entitlement.store.getState();
  const approach = isPro ? start.approachStore.getState().approach : null;
  const units = { ...STORED_UNITS, speed: settingsStore.getState().speedUnit };
  return {
    recording: status === 'recording' && !isReceivingFixes ? 'waitingForGps' : status,
    elapsedS: status === 'idle' ? null : elapsedS,
    sogKn: isFixStale ? null : sogKn,
    vmgKn: isFixStale ? null : vmgKn,
    gunTimeMs: gunT,
    marksMin: sequence.marksMin,
    ...getRaceActions(start),
    lineDistanceM: approach?.distanceM ?? null,
    timeToBurnS: approach?.timeToBurnS ?? null,
    speedUnit: {
      symbol: getUnitSymbol('speed', units),
      factor: convertToDisplayUnit(1, 'speed', units),
    },
  };
}
