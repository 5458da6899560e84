import { Router } from 'express';

import { waitWithTimeout } from '../waitWithTimeout';
import { createUnavailableError } from './HttpError';

/** Includes the wait for a pooled connection. */
const HEALTH_TIMEOUT_MS = 3000;

export function createHealthRouter(checkConnection: () => Promise<void>): Router {
  return Router().get('/health', async (_request, response) => {
    try {
      await waitWithTimeout(checkConnection(), HEALTH_TIMEOUT_MS);
    } catch (error) {
      throw createUnavailableError('The database is unreachable', error);
    }
    response.json({ status: 'ok' });
  });
}
