import { getErrorCode } from '../common/errors';
import {
  createRecordRepository,
  type CollectionDefinition,
  type RecordVersion,
  type StoredRecord,
} from '../services/storage/RecordRepository';
import { createTaskQueue } from '../utils/createTaskQueue';
import { waitBeforeRetry } from './connection';
import type { UserSession } from './UserSession';

export const DEFERRED_WRITE_DELAY_MS = 2000;

interface DeferringRepository<Value> {
  readAll(): Promise<{ versions: RecordVersion<Value>[]; unreadableCount: number }>;
  /** Stores `version` under `id`; null deletes the record. */
  writeVersion(
    id: string,
    version: RecordVersion<Value> | null,
    isDeferrable: boolean,
  ): Promise<void>;
}

/** A repository that accepts a deferrable write on a full disk, and repeats it until it fits. */
export function createDeferringRepository<Value extends StoredRecord>(
  session: UserSession,
  collection: CollectionDefinition<Value>,
): DeferringRepository<Value> {
  const { keyValueStore, reportError } = session.services;
  const repository = createRecordRepository(keyValueStore, session.user.uid, collection);
  const enqueue = createTaskQueue();
  const deferredById = new Map<string, RecordVersion<Value> | null>();
  let isRetrying = false;

  async function storeVersion(id: string, version: RecordVersion<Value> | null): Promise<void> {
    if (version) await repository.writeRecord(version.record, version.editedAt);
    else await repository.deleteRecord(id);
    deferredById.delete(id);
  }

  async function storeDeferredVersions(): Promise<void> {
    for (const [id, version] of deferredById) await storeVersion(id, version);
  }

  async function retryDeferredWrites(): Promise<void> {
    isRetrying = true;
    while (deferredById.size > 0) {
      await waitBeforeRetry(session, DEFERRED_WRITE_DELAY_MS);
      if (session.hasEnded()) return;
      await enqueue(storeDeferredVersions).catch((error: unknown) => {
        if (getErrorCode(error) !== 'diskFull') reportError(error);
      });
    }
    isRetrying = false;
  }

  return {
    readAll: () =>
      enqueue(async () => {
        const { versions, unreadableKeys } = await repository.readAll();
        return {
          versions: [
            ...versions.filter(({ record }) => !deferredById.has(record.id)),
            ...[...deferredById.values()].filter((version) => version !== null),
          ],
          unreadableCount: unreadableKeys.length,
        };
      }),
    writeVersion: (id, version, isDeferrable) =>
      enqueue(async () => {
        try {
          await storeVersion(id, version);
        } catch (error) {
          if (!isDeferrable || getErrorCode(error) !== 'diskFull') throw error;
          deferredById.set(id, version);
          if (!isRetrying) void retryDeferredWrites();
        }
      }),
  };
}
