import { Router } from 'express';

import { createUnavailableError } from './HttpError';

export function createHealthRouter(checkConnection: () => Promise<void>): Router {
  return Router().get('/health', async (_request, response) => {
    try {
      await checkConnection();
    } catch (error) {
      throw createUnavailableError('The database is unreachable', error);
    }
    response.json({ status: 'ok' });
  });
}
