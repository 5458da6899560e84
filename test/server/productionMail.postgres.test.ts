import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { createTemporaryDatabase } from '@luffline/dev/server/createTemporaryDatabase';
import { sendHttpRequest } from '@luffline/dev/server/sendHttpRequest';
import { spawnServer, type ServerProcess } from '@luffline/dev/server/spawnServer';
import { SMTPServer } from 'smtp-server';

import { issueCertificate } from './issueCertificate';

const EMAIL = 'sailor@luffline.test';

let temporaryDirectory: string;
let certificatePath: string;
let temporaryDatabase;
let smtpServer: SMTPServer;
let server: ServerProcess;
let receivedMail;

beforeEach(async () => {
  const { der, privateKey } = issueCertificate('Test SMTP', [
    { extname: 'subjectAltName', array: [{ ip: '127.0.0.1' }] },
  ]);
  const certificate = new X509Certificate(der).toString();
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'luffline-mail-'));
  certificatePath = path.join(temporaryDirectory, 'smtp.pem');
  writeFileSync(certificatePath, certificate);

  receivedMail = [];
  smtpServer = new SMTPServer({
    key: privateKey,
    cert: certificate,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      if (password === 'smtp-password') callback(null, { user: username });
      else callback(new Error('Invalid password'));
    },
    async onData(stream, { secure, user }, callback) {
      receivedMail.push({ secure, user, content: await text(stream) });
      callback();
    },
  });
  // A client that rejects the certificate resets the connection.
  smtpServer.on('error', jest.fn());
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  temporaryDatabase = await createTemporaryDatabase();
});

afterEach(async () => {
  await server.stop();
  await temporaryDatabase.drop();
  await new Promise((resolve) => smtpServer.close(resolve));
  rmSync(temporaryDirectory, { recursive: true });
});

async function requestCode(variables = {}) {
  server = await spawnServer(temporaryDatabase.url, {
    SMTP_PORT: String(smtpServer.server.address().port),
    SMTP_USER: 'luffline',
    SMTP_PASSWORD: 'smtp-password',
    ...variables,
  });
  return sendHttpRequest(server.url, 'POST /auth/code', { body: { email: EMAIL } });
}

test('delivers a code over STARTTLS with a login', async () => {
  await requestCode({ NODE_EXTRA_CA_CERTS: certificatePath });

  expect(receivedMail).toEqual([
    { secure: true, user: 'luffline', content: expect.stringMatching(/code is \d{6}/) },
  ]);
});

test('sends nothing to an SMTP server with an untrusted certificate', async () => {
  const { status } = await requestCode();

  expect(status).toBe(503);
  expect(receivedMail).toEqual([]);
});
