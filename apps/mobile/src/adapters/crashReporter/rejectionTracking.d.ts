declare module 'promise/setimmediate/rejection-tracking' {
  export interface TrackerOptions {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }

  /** Replaces any tracker that is already enabled. */
  export function enable(options: TrackerOptions): void;
}
