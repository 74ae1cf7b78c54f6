import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestContext, createUniqueId } from '../support/server/testContext';

const { blobStore, firestore } = createTestContext();
const KIBIBYTE = 1024;

async function putBlob(bytes: Buffer, attributes: { ownerId?: string } = {}) {
  const key = createUniqueId();
  await blobStore.putBlob(key, bytes, {
    ownerId: 'mia',
    contentType: 'video/mp4',
    ...attributes,
  });
  return key;
}

it.each([0, 1, 512 * KIBIBYTE, 512 * KIBIBYTE + 1, 12 * KIBIBYTE * KIBIBYTE])(
  'returns a blob of %i bytes unchanged',
  async (size) => {
    const bytes = randomBytes(size);

    const key = await putBlob(bytes);

    expect((await blobStore.readBlob(key))?.equals(bytes)).toBe(true);
  },
);

it('reports the size, content type and owner', async () => {
  const key = await putBlob(Buffer.from('video'));

  expect(await blobStore.getMetadata(key)).toEqual({
    size: 5,
    contentType: 'video/mp4',
    ownerId: 'mia',
  });
});

it('reads a range that spans two chunks', async () => {
  const bytes = Buffer.alloc(1200 * KIBIBYTE);
  const start = 1024 * KIBIBYTE - 3;
  bytes.write('abcdef', start);
  const key = await putBlob(bytes);

  expect((await blobStore.readBlob(key, { start, end: start + 5 }))?.toString()).toBe('abcdef');
});

it('clips a range to the size', async () => {
  const key = await putBlob(Buffer.from('abcdef'));

  expect((await blobStore.readBlob(key, { start: 4, end: 9_000_000 }))?.toString()).toBe('ef');
});

it.each(['unknown', 'a/chunks/0', '', '__name__'])('has no blob with the key "%s"', async (key) => {
  expect(await blobStore.readBlob(key)).toBeNull();
});

it('refuses to overwrite a blob', async () => {
  const key = await putBlob(Buffer.from('first'));
  const attributes = { ownerId: 'noor', contentType: 'text/plain' };

  await expect(blobStore.putBlob(key, Buffer.from('second'), attributes)).rejects.toThrow();
  expect((await blobStore.readBlob(key))?.toString()).toBe('first');
});

it('deletes every chunk of a blob', async () => {
  const key = await putBlob(Buffer.alloc(1200 * KIBIBYTE));

  await blobStore.deleteBlob(key);

  expect(await blobStore.getMetadata(key)).toBeNull();
  expect(await firestore.collection(`media/${key}/chunks`).listDocuments()).toEqual([]);
});

it("deletes one owner's blobs only", async () => {
  const deletedKey = await putBlob(Buffer.from('a'), { ownerId: 'kai' });
  const retainedKey = await putBlob(Buffer.from('b'), { ownerId: 'lee' });

  await blobStore.deleteByOwner('kai');

  expect(await blobStore.readBlob(deletedKey)).toBeNull();
  expect(await blobStore.readBlob(retainedKey)).toEqual(Buffer.from('b'));
});
