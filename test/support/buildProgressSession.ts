import type { ProgressSession } from '@luffline/core';

export function buildProgressSession(overrides: Partial<ProgressSession>): ProgressSession {
  return {
    id: 'session',
    name: 'Club race',
    startedAt: 0,
    venueLat: 50,
    venueLon: 0,
    inputRevision: 0,
    hasWindSpeed: true,
    bands: [],
    ...overrides,
  };
}
