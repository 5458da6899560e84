import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

/** A path, whose file is read and parsed at startup so that an invalid one stops the server. */
function createFileSchema<Content>(
  description: string,
  parseContent: (content: Buffer) => Content,
): z.ZodType<Content, string> {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath));
    } catch (error) {
      // A parser's message can quote the secret in the file.
      const { code, name } = error as NodeJS.ErrnoException;
      context.addIssue(`cannot read ${filePath} as ${description} (${code ?? name})`);
      return z.NEVER;
    }
  });
}

function parsePrivateKey(pem: Buffer | string): string {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
}

function parseServiceAccount(content: Buffer): { email: string; key: string } {
  const serviceAccount = z
    .object({ client_email: z.string(), private_key: z.string() })
    .parse(JSON.parse(content.toString()));
  return { email: serviceAccount.client_email, key: parsePrivateKey(serviceAccount.private_key) };
}

const certificateFileSchema = createFileSchema(
  'a certificate',
  (content) => new X509Certificate(content).raw,
);

export const appStoreSettingsSchema = z
  .object({
    APP_STORE_BUNDLE_ID: z.string(),
    APP_STORE_APP_ID: z.coerce.number().int().positive(),
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_PRIVATE_KEY_FILE: createFileSchema('a private key', parsePrivateKey),
    APP_STORE_ROOT_CERTIFICATE_FILES: z
      .string()
      .transform((paths) => paths.split(',').map((path) => path.trim()))
      .pipe(z.array(certificateFileSchema)),
  })
  .transform((variables) => ({
    bundleId: variables.APP_STORE_BUNDLE_ID,
    appId: variables.APP_STORE_APP_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: variables.APP_STORE_PRIVATE_KEY_FILE,
    rootCertificates: variables.APP_STORE_ROOT_CERTIFICATE_FILES,
  }));

export const googlePlaySettingsSchema = z
  .object({
    GOOGLE_PLAY_PACKAGE_NAME: z.string(),
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: createFileSchema('a service account', parseServiceAccount),
  })
  .transform((variables) => ({
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    ...variables.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
  }));

export type AppStoreSettings = z.infer<typeof appStoreSettingsSchema>;
export type GooglePlaySettings = z.infer<typeof googlePlaySettingsSchema>;
