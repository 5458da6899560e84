import { generateKeyPairSync } from 'node:crypto';

import { KJUR } from 'jsrsasign';

export function generateSigningKeys() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

/** Without an `issuer`, the certificate is self-signed. */
export function issueCertificate(
  name: string,
  extensions: object[],
  issuer?: { name: string; privateKey: string },
) {
  const { publicKey, privateKey } = generateSigningKeys();
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '21000101000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: Buffer.from(certificate.tohex(), 'hex') };
}
