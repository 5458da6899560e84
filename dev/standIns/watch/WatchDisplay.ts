import type { PhoneState, WatchCommandError } from '@luffline/protocol';

export type ConnectionStatus = 'connecting' | 'connected' | 'unreachable' | 'incompatible';

export interface LineDisplay {
  distanceText: string;
  /** On the course side before the gun. */
  isOver: boolean;
  timeToBurnText: string;
  isLate: boolean;
}

/** Everything that the watch screens render. */
export interface WatchDisplay {
  connection: ConnectionStatus;
  recording: PhoneState['recording'];
  elapsedText: string;
  sogText: string;
  vmgText: string;
  vmgDirection: 'upwind' | 'downwind' | null;
  speedSymbol: string;
  line: LineDisplay | null;
  countdownText: string;
  isTimerRunning: boolean;
  canSyncTimer: boolean;
  canRecallStart: boolean;
  canFinishRace: boolean;
  isCommandPending: boolean;
  commandError: WatchCommandError | null;
}
