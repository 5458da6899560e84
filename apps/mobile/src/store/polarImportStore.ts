import type { ParsedPolar } from '@luffline/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface PolarImport extends ParsedPolar {
  /** The file's name without its extension. */
  name: string;
}

/** Holds the last file that was read, for its preview screen. */
export type PolarImportStore = StoreApi<{ polarImport: PolarImport | null }>;

export function createPolarImportStore(): PolarImportStore {
  return createStore<{ polarImport: PolarImport | null }>(() => ({ polarImport: null }));
}
