import type { PhoneState } from '@luffline/protocol';

import type { RecordingServices } from '../recording';
import type { StartServices } from '../start';

export function getPhoneState(
  { recorder, liveStore }: RecordingServices,
  { timer }: StartServices,
): PhoneState {
  const { status, isReceivingFixes, elapsedS } = recorder.store.getState();
  const { isFixStale, sogKn, vmgKn } = liveStore.getState();
  const { gunT, sequence } = timer.store.getState();
  return {
    recording: status === 'recording' && !isReceivingFixes ? 'waitingForGps' : status,
    elapsedS: status === 'idle' ? null : elapsedS,
    sogKn: isFixStale ? null : sogKn,
    vmgKn: isFixStale ? null : vmgKn,
    gunTimeMs: gunT,
    marksMin: sequence.marksMin,
  };
}
