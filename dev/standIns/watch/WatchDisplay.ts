import type { PhoneState, WatchCommandError } from '@luffline/protocol';

export type ConnectionStatus = 'connecting' | 'connected' | 'unreachable' | 'incompatible';

/** Everything that the watch screens render. */
export interface WatchDisplay {
  connection: ConnectionStatus;
  recording: PhoneState['recording'];
  elapsedText: string;
  sogText: string;
  vmgText: string;
  vmgDirection: 'upwind' | 'downwind' | null;
  countdownText: string;
  isTimerRunning: boolean;
  canSyncTimer: boolean;
  isCommandPending: boolean;
  commandError: WatchCommandError | null;
}
