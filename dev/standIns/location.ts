import type { Ports } from '@/ports';
import type { Fix, LocationPort } from '@/ports/location';

export interface FakeLocation extends LocationPort {
  isUpdating(): boolean;
  /** Delivers `fixes` as one batch, if a phone would. */
  emitFixes(fixes: Fix[]): void;
}

export function createFakeLocation(_device: Pick<Ports, 'appState'>): FakeLocation {
  let listener: ((fixes: Fix[]) => void) | null = null;
  return {
    isUpdating: () => listener !== null,
    emitFixes(fixes) {
      listener?.(fixes);
    },
    async startUpdates(onFixes) {
      listener = onFixes;
    },
    async stopUpdates() {
      listener = null;
    },
  };
}
