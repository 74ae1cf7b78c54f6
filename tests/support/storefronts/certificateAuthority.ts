import { createHash, KeyObject, webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { CompactSign } from 'jose';
import {
  INTERMEDIATE_AUTHORITY_OID,
  RECEIPT_SIGNER_OID,
} from '../../../functions/src/billing/appStore/verifySignedData';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
const SIGNED_DATE_MS = Date.UTC(2030, 0, 1);

interface Issuer {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

async function issueCertificate(subject: string, extensions: Extension[], issuer?: Issuer) {
  const keys = (await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign'])) as CryptoKeyPair;
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.certificate.subject ?? subject,
      notBefore: new Date('2029-01-01'),
      notAfter: new Date('2031-01-01'),
      signingAlgorithm: ALGORITHM,
      publicKey: keys.publicKey,
      signingKey: issuer?.privateKey ?? keys.privateKey,
      extensions,
    },
    webcrypto as Crypto,
  );
  return { certificate, privateKey: keys.privateKey };
}

/** Creates a root, an intermediate and a leaf in the App Store's layout. The options add defects. */
export async function createCertificateAuthority({
  leafOid = RECEIPT_SIGNER_OID,
  intermediateOid = INTERMEDIATE_AUTHORITY_OID,
  isIntermediateAuthority = true,
} = {}) {
  const root = await issueCertificate('CN=Root', [new BasicConstraintsExtension(true)]);
  const intermediate = await issueCertificate(
    'CN=Intermediate',
    [
      new BasicConstraintsExtension(isIntermediateAuthority),
      new Extension(intermediateOid, false, ASN1_NULL),
    ],
    root,
  );
  const leafExtensions = [new Extension(leafOid, false, ASN1_NULL)];
  const leaf = await issueCertificate('CN=Leaf', leafExtensions, intermediate);
  const chain = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    chain,
    rootFingerprint: createHash('sha256')
      .update(Buffer.from(root.certificate.rawData))
      .digest('hex')
      .toUpperCase(),
    signPayload: (payload: object, x5c = chain) =>
      new CompactSign(Buffer.from(JSON.stringify({ signedDate: SIGNED_DATE_MS, ...payload })))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(KeyObject.from(leaf.privateKey as webcrypto.CryptoKey)),
  };
}
