import type { KeepAwakePort } from '@/ports/keepAwake';

export interface FakeKeepAwake extends KeepAwakePort {
  isScreenKeptAwake(): boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const tags = new Set<string>();
  return {
    isScreenKeptAwake: () => tags.size > 0,
    acquireLock(tag) {
      tags.add(tag);
      return () => void tags.delete(tag);
    },
  };
}
