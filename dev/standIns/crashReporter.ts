import type { CrashReporter } from '@/ports/crashReporter';

import { createEmitter, type Emitter } from './emitter';

interface ErrorReport {
  error: unknown;
  operation: string;
}

export interface FakeCrashReporter extends CrashReporter, Pick<Emitter<ErrorReport>, 'subscribe'> {
  reports: ErrorReport[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reports: ErrorReport[] = [];
  const { emit, subscribe } = createEmitter<ErrorReport>();
  return {
    reports,
    subscribe,
    describeDevice: () => 'Luffline (dev entry)',
    reportError(error, operation) {
      reports.push({ error, operation });
      emit({ error, operation });
    },
  };
}
