import { sign } from 'node:crypto';

import { issueCertificate } from '../issueCertificate';

// Apple's library requires these extensions in a signing chain.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

/** Signs payloads as the App Store does, under a newly generated root certificate. */
export function createAppStoreSigner() {
  const root = issueCertificate('Test root', [AUTHORITY_EXTENSION]);
  const intermediateExtensions = [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION];
  const intermediate = issueCertificate('Test intermediate', intermediateExtensions, root);
  const leaf = issueCertificate('Test leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload: object) {
    const content = [{ alg: 'ES256', x5c }, payload]
      .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
    const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' } as const;
    return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
  }

  return { rootCertificate: root.der, signPayload };
}
