import type { ArchiveFiles } from '../../services/AccountServices';
import { fetchBlob } from '../browser/blobs';

export const browserArchiveFiles: ArchiveFiles = {
  async readRange(uri, offset, byteCount) {
    const blob = await fetchBlob(uri, { Range: `bytes=${offset}-${offset + byteCount - 1}` });
    return new Uint8Array(await blob.arrayBuffer());
  },
  deletePickedCopy: (uri) => Promise.resolve(URL.revokeObjectURL(uri)),
  // A browser's exports and photos are blobs in memory, which end with the page.
  deleteExports: () => Promise.resolve(),
  deleteCachedMedia: () => Promise.resolve(),
};
