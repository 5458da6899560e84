import type { Entitlement } from '@luffline/protocol';

export interface TestLogin {
  accountId: string;
  email: string;
  password: string;
  tier: Entitlement['tier'];
}

/** The ids are fixed, so that a phone's data keeps its owner when the in-memory server restarts. */
export const TEST_LOGINS: TestLogin[] = [
  {
    accountId: '00000000-0000-4000-8000-000000000001',
    email: 'free@luffline.test',
    password: 'sail-fast',
    tier: 'free',
  },
  {
    accountId: '00000000-0000-4000-8000-000000000002',
    email: 'pro@luffline.test',
    password: 'sail-fast',
    tier: 'pro',
  },
];
