import type { ReactElement, ReactNode } from 'react';

import { useQuery } from '@/hooks/useQuery';
import { UnitsContext, useSessionUnits } from '@/hooks/useUnits';

interface UnitsProviderProps {
  /** The session whose venue gives the declination. */
  sessionId?: string;
  children: ReactNode;
}

export function UnitsProvider({ sessionId, children }: UnitsProviderProps): ReactElement {
  const session = useQuery(
    ({ sessions }) => (sessionId === undefined ? null : sessions.findSession(sessionId)),
    [sessionId],
  );
  return <UnitsContext value={useSessionUnits(session ?? null)}>{children}</UnitsContext>;
}
