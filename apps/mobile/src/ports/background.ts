import type { Unsubscribe } from './subscription';

export const TICK_INTERVAL_MS = 100;

export interface BackgroundPort {
  /**
   * Keeps the process running on a locked phone, where Android shows `notification`. Requires
   * location access, and can reject when the app is already in the background.
   */
  startExecution(notification: { title: string; body: string }): Promise<void>;
  stopExecution(): Promise<void>;
  /** Calls `listener` about every `TICK_INTERVAL_MS` for as long as the process runs. */
  subscribeToTicks(listener: () => void): Unsubscribe;
}
