import type { Fix, LocationPort } from '@/ports/sensors';

import type { FakeBackground } from './background';

export interface FakeLocation extends LocationPort {
  isUpdating(): boolean;
  /** Delivers `fixes` as one batch, if a phone would. */
  emitFixes(fixes: Fix[]): void;
}

export function createFakeLocation({ background }: { background: FakeBackground }): FakeLocation {
  let listener: ((fixes: Fix[]) => void) | null = null;
  return {
    isUpdating: () => listener !== null,
    emitFixes(fixes) {
      if (!background.isSuspended()) listener?.(fixes);
    },
    async startUpdates(onFixes) {
      listener = onFixes;
    },
    async stopUpdates() {
      listener = null;
    },
  };
}
