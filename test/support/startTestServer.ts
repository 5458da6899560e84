import { randomUUID } from 'node:crypto';

import { createDevApp } from '@luffline/dev/server/createDevApp';
import { sendHttpRequest, type RequestOptions } from '@luffline/dev/server/sendHttpRequest';
import type { TestLogin } from '@luffline/dev/server/testLogins';
import type { LoginResponse } from '@luffline/protocol';
import type { AppDependencies } from '@luffline/server/src/createApp';
import { startHttpServer } from '@luffline/server/src/http/startHttpServer';
import type { MailMessage } from '@luffline/server/src/mail/mailer';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the dev server's app, in memory, on a loopback port. Express needs the real
 * `setImmediate` and `nextTick`, so list both in `doNotFake` when using fake timers.
 */
export async function startTestServer(overrides: Partial<AppDependencies> = {}) {
  const sentMail: MailMessage[] = [];
  const mailer = {
    async sendMail(message: MailMessage) {
      sentMail.push(message);
    },
  };
  const { app, seedAccount, ...controls } = createDevApp({ mailer, ...overrides });
  const httpServer = await startHttpServer(app, { port: 0, host: '127.0.0.1' });
  const url = `http://127.0.0.1:${httpServer.port}`;

  function sendRequest<Body>(route: string, options?: RequestOptions) {
    return sendHttpRequest<Body>(url, route, options);
  }

  /** Creates a confirmed account, free unless `tier` is set, and signs in. */
  async function createAccount(options: Partial<TestLogin> = {}) {
    const accountId = randomUUID();
    const email = `${accountId}@luffline.test`;
    const login: TestLogin = { accountId, email, password: 'sail-fast', tier: 'free', ...options };
    await seedAccount(login);
    const { status, body } = await sendRequest<LoginResponse>('POST /auth/login', { body: login });
    if (status !== 200) throw new Error(`POST /auth/login returned status ${status}`);
    return { ...login, ...body };
  }

  function getLatestCode(email: string) {
    return sentMail.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
  }

  async function closeServer() {
    await httpServer.close();
    // PostgreSQL repositories are closed with their database.
    await controls.repositories.close?.();
  }

  return {
    ...controls,
    url,
    sentMail,
    sendRequest,
    createAccount,
    getLatestCode,
    close: closeServer,
  };
}
