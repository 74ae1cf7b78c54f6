import type { z } from 'zod';
import type { KeyValueStore } from '../KeyValueStore';

const STORAGE_FORMAT_VERSION = 1;

export interface StoredRecord {
  id: string;
}

export interface CollectionDefinition<Value extends StoredRecord> {
  name: string;
  schema: z.ZodType<Value>;
  /** Lists the files that belong to `record`, relative to the user's directory. */
  getFilePaths(record: Value): (string | null)[];
}

interface RecordListing<Value> {
  records: Value[];
  /** Keys whose values do not parse. They stay in storage untouched. */
  unreadableKeys: string[];
}

/** One user's records of one collection, under one key each. */
interface RecordRepository<Value extends StoredRecord> {
  readAll(): Promise<RecordListing<Value>>;
  writeRecord(record: Value): Promise<void>;
  deleteRecord(id: string): Promise<void>;
}

export function getUserKeyPrefix(uid: string): string {
  return `pixdrobe/v${STORAGE_FORMAT_VERSION}/${uid}/`;
}

function parseRecord<Value>(schema: z.ZodType<Value>, json: string): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function createRecordRepository<Value extends StoredRecord>(
  keyValueStore: KeyValueStore,
  uid: string,
  { name, schema }: CollectionDefinition<Value>,
): RecordRepository<Value> {
  const keyPrefix = `${getUserKeyPrefix(uid)}${name}/`;
  return {
    async readAll() {
      const keys = await keyValueStore.listKeys(keyPrefix);
      const values = await keyValueStore.readValues(keys);
      const listing: RecordListing<Value> = { records: [], unreadableKeys: [] };
      values.forEach((json, index) => {
        if (json === null) return;
        const record = parseRecord(schema, json);
        if (record) listing.records.push(record);
        else listing.unreadableKeys.push(keys[index]);
      });
      return listing;
    },
    // Parsing before the write guarantees that the next launch can read the record.
    writeRecord: async (record) =>
      keyValueStore.writeValue(keyPrefix + record.id, JSON.stringify(schema.parse(record))),
    deleteRecord: (id) => keyValueStore.deleteKeys([keyPrefix + id]),
  };
}
