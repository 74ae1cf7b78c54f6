// A file without content that is deleted when the disk is full, so that a withdrawal can be stored.
import type { FileStore } from '../FileStore';

const RESERVE_DIRECTORY_PATH = 'reserve';
/** iOS rewrites AsyncStorage's whole manifest on each write, at up to 1 KB a record. */
const RESERVED_BYTE_COUNT = 8_000_000;

/** Creates the reserve unless it exists. Call it at launch. */
export async function reserveSpace(fileStore: FileStore): Promise<void> {
  if ((await fileStore.listFiles(RESERVE_DIRECTORY_PATH)).length > 0) return;
  const path = `${RESERVE_DIRECTORY_PATH}/space.bin`;
  await fileStore.writeBytes(path, new Uint8Array(RESERVED_BYTE_COUNT));
}

export function releaseReservedSpace(fileStore: FileStore): Promise<void> {
  return fileStore.deleteDirectory(RESERVE_DIRECTORY_PATH);
}
