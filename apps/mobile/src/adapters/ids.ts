import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '@/ports/ids';

export function createIdAdapter(): IdGenerator {
  return { createId: () => randomUUID().toLowerCase() };
}
