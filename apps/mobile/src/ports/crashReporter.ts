export interface CrashReporter {
  /** Reports where `error` was thrown. `operation` is a constant such as `processSession`. */
  reportError(error: unknown, operation: string): void;
  /** Returns the app version, phone model and system version, for a support request. */
  describeDevice(): string;
}
