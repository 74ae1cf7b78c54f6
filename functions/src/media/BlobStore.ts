export interface BlobAttributes {
  ownerId: string;
  contentType: string;
}

export interface BlobMetadata extends BlobAttributes {
  /** Byte count. */
  size: number;
}

/** Byte offsets. `end` is inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

/**
 * Stores immutable byte sequences. A key has up to 200 letters, digits, `_` and `-`, and starts
 * with a letter or digit. A blob is invisible until it is completely written.
 */
export interface BlobStore {
  /** Rejects when `key` is malformed or exists. */
  putBlob(key: string, bytes: Buffer, attributes: BlobAttributes): Promise<void>;
  /** Resolves to null when no blob has `key`. */
  getMetadata(key: string): Promise<BlobMetadata | null>;
  /** Resolves to null when no blob has `key`. `range` is clipped to the blob's size. */
  readBlob(key: string, range?: ByteRange): Promise<Buffer | null>;
  /** Does nothing when no blob has `key`. */
  deleteBlob(key: string): Promise<void>;
  deleteByOwner(ownerId: string): Promise<void>;
}
