import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { readConfig } from '@luffline/server/src/config';

import { generateSigningKeys } from './issueCertificate';
import { createAppStoreSigner } from './stores/createAppStoreSigner';

const EXAMPLE_PATH = path.join(__dirname, '../../apps/server/.env.example');
const EXAMPLE_VARIABLES = parseEnv(readFileSync(EXAMPLE_PATH, 'utf8'));

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'luffline-config-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function writeTemporaryFile(name: string, content: string | Buffer) {
  const filePath = path.join(temporaryDirectory, name);
  writeFileSync(filePath, content);
  return filePath;
}

test('accepts .env.example, which configures no store', () => {
  expect(readConfig(EXAMPLE_VARIABLES)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    smtp: { host: 'smtp.example.com', from: 'Luffline <no-reply@example.com>' },
    appStore: undefined,
    googlePlay: undefined,
  });
});

test('requires TLS for mail by default', () => {
  expect(readConfig({ ...EXAMPLE_VARIABLES, SMTP_REQUIRE_TLS: '' }).smtp.requireTls).toBe(true);
});

test('names every missing variable in one error', () => {
  expect(() => readConfig({})).toThrow(
    'DATABASE_URL is required; TRUSTED_PROXY_COUNT is required; SMTP_HOST is required; MAIL_FROM is required',
  );
});

test.each([
  [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL: expected a postgres:// URL'],
  [{ PORT: '70000' }, 'PORT: '],
  [{ SMTP_USER: 'luffline' }, 'SMTP_PASSWORD is required'],
  [{ APP_STORE_BUNDLE_ID: 'test.luffline' }, 'APP_STORE_KEY_ID is required'],
  [
    { GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: 'absent.json' },
    'absent.json as a service account (ENOENT)',
  ],
  [{ APP_STORE_PRIVATE_KEY_FILE: EXAMPLE_PATH }, '.env.example as a private key'],
])('rejects %j', (variables, expectedMessage) => {
  expect(() => readConfig({ ...EXAMPLE_VARIABLES, ...variables })).toThrow(expectedMessage);
});

test('reads the App Store key and root certificates from their files', () => {
  const { privateKey } = generateSigningKeys();
  const { rootCertificate } = createAppStoreSigner();

  const { appStore } = readConfig({
    ...EXAMPLE_VARIABLES,
    APP_STORE_BUNDLE_ID: 'test.luffline',
    APP_STORE_APP_ID: '123',
    APP_STORE_ISSUER_ID: 'issuer-id',
    APP_STORE_KEY_ID: 'key-id',
    APP_STORE_PRIVATE_KEY_FILE: writeTemporaryFile('key.p8', privateKey),
    APP_STORE_ROOT_CERTIFICATE_FILES: writeTemporaryFile('root.cer', rootCertificate),
  });

  expect(appStore).toMatchObject({
    appId: 123,
    privateKey,
    rootCertificates: [rootCertificate],
  });
});

test('reads the Google Play service account from its file', () => {
  const { privateKey } = generateSigningKeys();
  const content = JSON.stringify({ client_email: 'play@luffline.test', private_key: privateKey });

  const { googlePlay } = readConfig({
    ...EXAMPLE_VARIABLES,
    GOOGLE_PLAY_PACKAGE_NAME: 'test.luffline',
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: writeTemporaryFile('account.json', content),
  });

  expect(googlePlay).toMatchObject({ email: 'play@luffline.test', key: privateKey });
});
