import { z } from 'zod';
import type { KeyValueStore } from '../KeyValueStore';

const STORAGE_FORMAT_VERSION = 1;
export const USERS_KEY_PREFIX = `pixdrobe/v${STORAGE_FORMAT_VERSION}/`;

export interface StoredRecord {
  id: string;
}

export interface CollectionDefinition<Value extends StoredRecord> {
  name: string;
  schema: z.ZodType<Value>;
  /** Lists the files that belong to `record`, relative to the user's directory. */
  getFilePaths(record: Value): (string | null)[];
  /** Fields that mirror the server. Changing them is no edit, and needs no free space. */
  serverFields?: string[];
}

export interface RecordVersion<Value> {
  record: Value;
  /** The time of the last edit; 0 for a record that was stored without one. */
  editedAt: number;
}

interface RecordListing<Value> {
  versions: RecordVersion<Value>[];
  /** Keys whose values do not parse. They stay in storage untouched. */
  unreadableKeys: string[];
}

/** One user's records of one collection, under one key each. */
interface RecordRepository<Value extends StoredRecord> {
  readAll(): Promise<RecordListing<Value>>;
  writeRecord(record: Value, editedAt?: number): Promise<void>;
  deleteRecord(id: string): Promise<void>;
}

export function getUserKeyPrefix(uid: string): string {
  return `${USERS_KEY_PREFIX}${uid}/`;
}

const editTimeSchema = z.object({ recordEditedAt: z.number().default(0) });

/** The edit time is stored beside the record's fields, so that no record schema needs one. */
export function encodeVersion({ record, editedAt }: RecordVersion<StoredRecord>): object {
  return editedAt > 0 ? { ...record, recordEditedAt: editedAt } : record;
}

/** Throws unless `value` matches `schema`. */
export function decodeVersion<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
): RecordVersion<Value> {
  return { record: schema.parse(value), editedAt: editTimeSchema.parse(value).recordEditedAt };
}

/** Returns null unless `json` matches `schema`. */
export function parseVersion<Value>(
  schema: z.ZodType<Value>,
  json: string,
): RecordVersion<Value> | null {
  try {
    return decodeVersion(schema, JSON.parse(json));
  } catch {
    return null;
  }
}

/** True if the records differ in a field other than the collection's `serverFields`. */
export function isEdited<Value extends StoredRecord>(
  { schema, serverFields }: CollectionDefinition<Value>,
  first: Value,
  second: Value,
): boolean {
  // Parsing puts the fields in the schema's order.
  const encodeFields = (record: Value): string =>
    JSON.stringify(
      Object.entries(schema.parse(record)).filter(([name]) => !serverFields?.includes(name)),
    );
  return encodeFields(first) !== encodeFields(second);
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
      const listing: RecordListing<Value> = { versions: [], unreadableKeys: [] };
      values.forEach((json, index) => {
        if (json === null) return;
        const version = parseVersion(schema, json);
        if (version) listing.versions.push(version);
        else listing.unreadableKeys.push(keys[index]);
      });
      return listing;
    },
    // Parsing before the write guarantees that the next launch can read the record.
    writeRecord: async (record, editedAt = 0) =>
      keyValueStore.writeValue(
        keyPrefix + record.id,
        JSON.stringify(encodeVersion({ record: schema.parse(record), editedAt })),
      ),
    deleteRecord: (id) => keyValueStore.deleteKeys([keyPrefix + id]),
  };
}
