import { receiptRequestSchema } from '@luffline/protocol';
import { Router } from 'express';

import { getCaller, type Guards } from '../http/guards';
import { parseInput, parseJsonBody } from '../http/input';
import type { BillingService } from './billingService';

const MAX_BODY_BYTES = 32 * 1024;

export function createBillingRouter(service: BillingService, guards: Guards): Router {
  const router = Router();

  router.get('/me/entitlement', guards.requireAccount, async (_request, response) => {
    response.json(await service.getEntitlement(getCaller(response).accountId));
  });

  router.post(
    '/me/receipts',
    guards.requireAccount,
    // Each receipt uses the store's API quota.
    guards.limitByIpAddress({ name: 'receipt', maxCount: 300, windowS: 3600 }),
    parseJsonBody(MAX_BODY_BYTES),
    async (request, response) => {
      const receiptRequest = parseInput(receiptRequestSchema, request.body);
      response.json(await service.redeemReceipt(getCaller(response).accountId, receiptRequest));
    },
  );

  return router;
}
