/** Writes reject with an `AppError`: 'diskFull' or 'storageFailed'. */
export interface KeyValueStore {
  listKeys(prefix: string): Promise<string[]>;
  /** Resolves to one value per key, in order; null for an absent key. */
  readValues(keys: string[]): Promise<(string | null)[]>;
  writeValue(key: string, value: string): Promise<void>;
  deleteKeys(keys: string[]): Promise<void>;
}
