import { marineQuerySchema, windQuerySchema } from '@luffline/protocol';
import { Router } from 'express';

import type { Guards } from '../http/guards';
import { parseInput } from '../http/input';
import type { RateLimit } from '../rateLimit/rateLimitService';
import type { WeatherService } from './weatherService';

/** A session takes up to 12 requests, and 60 phones may share one club's IP address. */
const WIND_LIMIT: RateLimit = { name: 'wind', maxCount: 1200, windowS: 60 };

export function createWeatherRouter(service: WeatherService, guards: Guards): Router {
  const router = Router();

  router.get('/wind', guards.limitByIpAddress(WIND_LIMIT), async (request, response) => {
    response.json(await service.listWind(parseInput(windQuerySchema, request.query)));
  });

  router.get('/marine', guards.requirePro, async (request, response) => {
    response.json(await service.listMarine(parseInput(marineQuerySchema, request.query)));
  });

  return router;
}
