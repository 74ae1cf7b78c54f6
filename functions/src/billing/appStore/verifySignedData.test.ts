import { expect, it } from 'vitest';
import { z } from 'zod';
import { createCertificateAuthority } from '../../../../tests/support/storefronts/certificateAuthority';
import { verifySignedData } from './verifySignedData';

const authority = await createCertificateAuthority();
const forger = await createCertificateAuthority();
const payloadSchema = z.object({ quantity: z.number() });
const payload = { quantity: 1 };

function expectRefusal(jws: string, rootFingerprint = authority.rootFingerprint) {
  return expect(verifySignedData(jws, rootFingerprint, payloadSchema)).rejects.toMatchObject({
    code: 'invalidReceipt',
  });
}

it('returns the payload of a chain that ends in the pinned root', async () => {
  const jws = await authority.signPayload(payload);

  expect(await verifySignedData(jws, authority.rootFingerprint, payloadSchema)).toEqual(payload);
});

it.each([0, 1, 2, 3])("refuses a forger's chain with %i genuine certificates", async (count) => {
  const chain = [...forger.chain.slice(0, 3 - count), ...authority.chain.slice(3 - count)];

  await expectRefusal(await forger.signPayload(payload, chain));
});

it('refuses a payload that changed after signing', async () => {
  const [header, , signature] = (await authority.signPayload(payload)).split('.');
  const [, changedPayload] = (await authority.signPayload({ quantity: 10 })).split('.');

  await expectRefusal(`${header}.${changedPayload}.${signature}`);
});

it('refuses the algorithm "none"', async () => {
  const [, encodedPayload] = (await authority.signPayload(payload)).split('.');
  const header = Buffer.from(JSON.stringify({ alg: 'none', x5c: authority.chain }));

  await expectRefusal(`${header.toString('base64url')}.${encodedPayload}.`);
});

it.each([{ leafOid: '1.2.3' }, { intermediateOid: '1.2.3' }, { isIntermediateAuthority: false }])(
  'refuses a chain of the pinned root with %o',
  async (defect) => {
    const { signPayload, rootFingerprint } = await createCertificateAuthority(defect);

    await expectRefusal(await signPayload(payload), rootFingerprint);
  },
);

it('refuses certificates that had expired at signedDate', async () => {
  await expectRefusal(await authority.signPayload({ ...payload, signedDate: Date.UTC(2032, 0) }));
});

it('refuses text that is not a JWS', () => expectRefusal('3f2b8c1e-fake-store-token'));
