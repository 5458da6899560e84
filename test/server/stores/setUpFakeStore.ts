import type { StoreName } from '@luffline/protocol';
import type { ReceiptVerifier } from '@luffline/server/src/billing/receiptVerifier';
import { startHttpServer, type HttpServer } from '@luffline/server/src/http/startHttpServer';
import express, { type Router } from 'express';

import { setUpTestServer } from '../setUpTestServer';

/**
 * Gives each test of the calling file a loopback server with `storeRoutes`, a Luffline server
 * that verifies receipts against it, and a signed-in free account.
 */
export function setUpFakeStore(
  store: StoreName,
  storeRoutes: Router,
  createVerifier: (storeUrl: string) => ReceiptVerifier,
) {
  let storeServer: HttpServer;
  let failureStatus: number | null;
  let account: { accountId: string; token: string };

  beforeEach(async () => {
    failureStatus = null;
    const storeApp = express()
      .use((_request, response, next) =>
        failureStatus ? response.sendStatus(failureStatus) : next(),
      )
      .use(storeRoutes);
    storeServer = await startHttpServer(storeApp, { port: 0, host: '127.0.0.1' });
  });
  const server = setUpTestServer(() => ({
    receiptVerifiers: { [store]: createVerifier(`http://127.0.0.1:${storeServer.port}`) },
  }));
  beforeEach(async () => {
    account = await server.createAccount();
  });
  afterEach(() => storeServer.close());

  return {
    server,
    getAccountId: () => account.accountId,
    /** Makes the store answer every request with `status`, or normally if it is null. */
    setStoreFailure(status: number | null) {
      failureStatus = status;
    },
    postReceipt(receipt: string, { token } = account) {
      return server.sendRequest('POST /me/receipts', { token, body: { store, receipt } });
    },
    async getEntitlement() {
      return (await server.sendRequest('GET /me/entitlement', account)).body;
    },
  };
}
