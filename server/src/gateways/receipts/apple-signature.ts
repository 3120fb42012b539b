import { X509Certificate } from 'node:crypto';

import { X509Certificate as CertificateDetails } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { attempt, isError } from 'lodash-es';
import { z } from 'zod';

import { type Refused, refused } from './verdict';

/** Apple Root CA - G3. */
const APPLE_ROOT = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

// The same root vouches for every developer's certificates. These mark the App Store's own.
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const RECEIPT_ISSUER_OID = '1.2.840.113635.100.6.2.1';

const certificate = z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const header = z.object({ x5c: z.tuple([certificate, certificate, certificate]) });
type Chain = z.output<typeof header>['x5c'];

function plainHex(fingerprint: string): string {
  return fingerprint.replace(/[\s:]/g, '').toLowerCase();
}

function isIssuedBy(subject: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);
}

function hasExtension(subject: X509Certificate, oid: string): boolean {
  return new CertificateDetails(subject.raw).getExtension(oid) !== null;
}

/** Judged at the time of signing, so a receipt outlives the certificate that signed it. */
function isTrusted(chain: Chain, rootFingerprint: string, signedAt: number): boolean {
  const [leaf, intermediate, root] = chain;
  return (
    plainHex(root.fingerprint256) === plainHex(rootFingerprint) &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, RECEIPT_ISSUER_OID) &&
    hasExtension(leaf, RECEIPT_SIGNER_OID) &&
    chain.every(
      (link) => Date.parse(link.validFrom) <= signedAt && signedAt <= Date.parse(link.validTo),
    )
  );
}

async function isSignedBy(signed: string, leaf: X509Certificate): Promise<boolean> {
  try {
    await compactVerify(signed, leaf.publicKey, { algorithms: ['ES256'] });
    return true;
  } catch {
    return false;
  }
}

/** Reads anything that the App Store signs: a transaction, or a notification. */
export async function readSigned<Payload extends { signedDate: number }>(
  signed: string,
  shape: z.ZodType<Payload>,
  rootFingerprint = APPLE_ROOT,
): Promise<{ ok: true; payload: Payload } | Refused> {
  const decoded = attempt(() => ({
    chain: header.parse(decodeProtectedHeader(signed)).x5c,
    payload: shape.parse(decodeJwt(signed)),
  }));
  if (isError(decoded)) return refused('malformed');

  const { chain, payload } = decoded;
  const trusted = attempt(() => isTrusted(chain, rootFingerprint, payload.signedDate)) === true;
  return trusted && (await isSignedBy(signed, chain[0]))
    ? { ok: true, payload }
    : refused('untrusted');
}
