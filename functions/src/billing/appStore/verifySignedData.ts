import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { AppError } from '../../../../common/errors';

export const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_AUTHORITY_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .string()
  .transform((base64) => new X509Certificate(Buffer.from(base64, 'base64')));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);
const signedDateSchema = z.object({ signedDate: z.number() });

function isSignedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;
}

function isValidAt({ validFrom, validTo }: X509Certificate, timeMs: number): boolean {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}

async function readVerifiedPayload(jws: string, rootFingerprint: string): Promise<unknown> {
  const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c);
  const [leaf, intermediate, root] = chain;
  if (root.fingerprint256.replaceAll(':', '') !== rootFingerprint) {
    throw new Error(`x5c root ${root.fingerprint256} is not the pinned root`);
  }
  if (!isSignedBy(intermediate, root) || !hasExtension(intermediate, INTERMEDIATE_AUTHORITY_OID)) {
    throw new Error('x5c intermediate is not an App Store authority of the root');
  }
  if (!isSignedBy(leaf, intermediate) || !hasExtension(leaf, RECEIPT_SIGNER_OID)) {
    throw new Error('x5c leaf is not a receipt signer of the intermediate');
  }
  const { payload } = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const json: unknown = JSON.parse(Buffer.from(payload).toString());
  const { signedDate } = signedDateSchema.parse(json);
  if (!chain.every((certificate) => isValidAt(certificate, signedDate))) {
    throw new Error(`x5c has a certificate that is not valid at signedDate ${signedDate}`);
  }
  return json;
}

/**
 * Resolves to the payload of an App Store `jws` whose chain ends in the root with the SHA-256
 * `rootFingerprint`, in uppercase hexadecimal. Rejects with 'invalidReceipt'.
 */
export async function verifySignedData<Payload>(
  jws: string,
  rootFingerprint: string,
  payloadSchema: z.ZodType<Payload>,
): Promise<Payload> {
  try {
    return payloadSchema.parse(await readVerifiedPayload(jws, rootFingerprint));
  } catch (error) {
    throw new AppError('invalidReceipt', `jws is invalid: ${String(error)}`, { cause: error });
  }
}
