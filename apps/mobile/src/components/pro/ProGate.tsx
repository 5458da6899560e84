import type { ReactNode } from 'react';

export type ProFeature =
  'startLine' | 'marine' | 'coach' | 'sync' | 'replay' | 'compare' | 'progress';

export function ProGate({ children }: { feature: ProFeature; children: ReactNode }): ReactNode {
  return children;
}
