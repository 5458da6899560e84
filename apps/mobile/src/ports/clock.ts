export type CancelTimeout = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  getTimeMs(): number;
  /** `getTimeMs` minus the phone's uptime. Only setting the clock or rebooting changes it. */
  getBootTimeMs(): number;
  /** Does not fire on a locked Android phone. Work that must run then uses background ticks. */
  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout;
  /** Resolves after pending touches and renders have been processed. */
  yieldToUi(): Promise<void>;
}
