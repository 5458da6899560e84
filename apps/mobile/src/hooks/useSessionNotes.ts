import type { SessionNote } from '@/database/schema';

import { useQuery } from './useQuery';

export function useSessionNotes(sessionId: string): SessionNote[] {
  return useQuery(({ sessionNotes }) => sessionNotes.listRecords(sessionId), [sessionId]);
}
