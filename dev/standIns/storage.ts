import type { KeyValueStorage } from '@/ports/storage';

export function createMemoryStorage(items = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
