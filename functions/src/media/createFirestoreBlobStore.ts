import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { iterateDocuments } from '../iterateDocuments';
import type { BlobAttributes, BlobMetadata, BlobStore, ByteRange } from './BlobStore';

const CHUNK_SIZE = 512 * 1024;
/** Keeps a commit under 4 MiB, the largest that both Firestore and its emulator accept. */
const CHUNKS_PER_COMMIT = 7;
const KEY_PATTERN = /^[A-Za-z0-9][\w-]{0,199}$/;

/** The document `media/{key}`. Its bytes are in `media/{key}/chunks/{chunkIndex}`. */
interface BlobHeader extends BlobMetadata {
  isComplete: boolean;
}

/** Returns the indexes of the chunks that hold the bytes from `start` to `end`, inclusive. */
function getChunkIndexes(start: number, end: number): number[] {
  const firstIndex = Math.floor(start / CHUNK_SIZE);
  const chunkCount = Math.floor(end / CHUNK_SIZE) - firstIndex + 1;
  return Array.from({ length: chunkCount }, (_, offset) => firstIndex + offset);
}

export function createFirestoreBlobStore(firestore: Firestore): BlobStore {
  const headers = firestore.collection('media') as CollectionReference<BlobHeader>;

  function getHeaderReference(key: string): DocumentReference<BlobHeader> {
    if (!KEY_PATTERN.test(key)) throw new Error(`key "${key}" does not match ${KEY_PATTERN}`);
    return headers.doc(key);
  }

  function getChunkReference(key: string, chunkIndex: number): DocumentReference {
    return getHeaderReference(key).collection('chunks').doc(String(chunkIndex));
  }

  async function readHeader(key: string): Promise<BlobHeader | undefined> {
    return KEY_PATTERN.test(key) ? (await getHeaderReference(key).get()).data() : undefined;
  }

  // Every commit writes the header. An interrupted write can therefore be found and deleted, and
  // a write whose header was deleted fails instead of leaving chunks without a header.
  async function putBlob(key: string, bytes: Buffer, attributes: BlobAttributes): Promise<void> {
    const headerReference = getHeaderReference(key);
    const pendingIndexes = getChunkIndexes(0, bytes.length - 1);
    let batch = firestore.batch();
    batch.create(headerReference, { ...attributes, size: bytes.length, isComplete: false });
    do {
      for (const chunkIndex of pendingIndexes.splice(0, CHUNKS_PER_COMMIT)) {
        const chunk = bytes.subarray(chunkIndex * CHUNK_SIZE, (chunkIndex + 1) * CHUNK_SIZE);
        batch.set(getChunkReference(key, chunkIndex), { bytes: chunk });
      }
      await batch.update(headerReference, { isComplete: pendingIndexes.length === 0 }).commit();
      batch = firestore.batch();
    } while (pendingIndexes.length > 0);
  }

  async function getMetadata(key: string): Promise<BlobMetadata | null> {
    const header = await readHeader(key);
    if (!header?.isComplete) return null;
    const { ownerId, contentType, size } = header;
    return { ownerId, contentType, size };
  }

  async function readBlob(key: string, range?: ByteRange): Promise<Buffer | null> {
    const metadata = await getMetadata(key);
    if (!metadata) return null;
    const start = range?.start ?? 0;
    const end = Math.min(range?.end ?? Infinity, metadata.size - 1);
    if (start > end) return Buffer.alloc(0);
    const chunks = await firestore.getAll(
      ...getChunkIndexes(start, end).map((chunkIndex) => getChunkReference(key, chunkIndex)),
    );
    // The blob was deleted after its header was read.
    if (chunks.some((chunk) => !chunk.exists)) return null;
    const bytes = Buffer.concat(chunks.map((chunk) => chunk.get('bytes') as Buffer));
    const offset = start % CHUNK_SIZE;
    return bytes.subarray(offset, offset + end - start + 1);
  }

  async function deleteDocuments(key: string, header: BlobHeader): Promise<void> {
    const batch = firestore.batch().delete(getHeaderReference(key));
    for (const chunkIndex of getChunkIndexes(0, header.size - 1)) {
      batch.delete(getChunkReference(key, chunkIndex));
    }
    await batch.commit();
  }

  async function deleteByOwner(ownerId: string): Promise<void> {
    for await (const header of iterateDocuments(headers.where('ownerId', '==', ownerId))) {
      await deleteDocuments(header.id, header.data());
    }
  }

  return {
    putBlob: putBlob,
    getMetadata,
    readBlob: readBlob,
    async deleteBlob(key) {
      const header = await readHeader(key);
      if (header) await deleteDocuments(key, header);
    },
    deleteByOwner,
  };
}
