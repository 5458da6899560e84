import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';

import { createAppStoreVerifier } from './appStoreVerifier';
import { createGooglePlayVerifier } from './googlePlayVerifier';
import type { ReceiptVerifier, ReceiptVerifiers } from './receiptVerifier';
import type { AppStoreSettings, GooglePlaySettings } from './storeSettings';

function configureAppStoreVerifier(settings: AppStoreSettings): ReceiptVerifier {
  const { privateKey, keyId, issuerId, bundleId, appId, rootCertificates } = settings;
  const checksRevocation = true;
  // App Review buys in the sandbox, against the production server.
  const names = [Environment.PRODUCTION, Environment.SANDBOX] as const;

  return createAppStoreVerifier(
    names.map((name) => ({
      name,
      apiClient: new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, name),
      dataVerifier: new SignedDataVerifier(
        rootCertificates,
        checksRevocation,
        name,
        bundleId,
        appId,
      ),
    })),
  );
}

function configureGooglePlayVerifier({
  packageName,
  email,
  key,
}: GooglePlaySettings): ReceiptVerifier {
  const scopes = ['https://www.googleapis.com/auth/androidpublisher'];
  const client = androidpublisher({ version: 'v3', auth: new auth.JWT({ email, key, scopes }) });
  return createGooglePlayVerifier(client, packageName);
}

export function createStoreVerifiers(settings: {
  appStore?: AppStoreSettings;
  googlePlay?: GooglePlaySettings;
}): ReceiptVerifiers {
  return {
    appStore: settings.appStore && configureAppStoreVerifier(settings.appStore),
    googlePlay: settings.googlePlay && configureGooglePlayVerifier(settings.googlePlay),
  };
}
