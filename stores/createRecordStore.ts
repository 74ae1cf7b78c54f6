import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError, getErrorCode } from '../common/errors';
import {
  isEdited,
  type CollectionDefinition,
  type RecordVersion,
  type StoredRecord,
} from '../services/storage/RecordRepository';
import { releaseReservedSpace } from '../services/storage/reservedSpace';
import { createTaskQueue } from '../utils/createTaskQueue';
import { createDeferringRepository } from './createDeferringRepository';
import type { UserSession } from './UserSession';

export type LoadStatus = 'loading' | 'ready' | 'failed';

type RecordChanges<Value> = Partial<Value> | ((record: Value) => Partial<Value>);

function applyChanges<Value>(record: Value, changes: RecordChanges<Value>): Value {
  return { ...record, ...(typeof changes === 'function' ? changes(record) : changes) };
}

export interface RecordState<Value> {
  status: LoadStatus;
  /** In no particular order. */
  records: Value[];
  unreadableCount: number;
}

/**
 * Writes run in call order, after the first load, and stamp each edit with its time. The state
 * changes only once storage has, except that a full disk defers deletions, changes of
 * `serverFields` and `saveUrgentRecord`.
 */
export interface RecordStore<Value> extends StoreApi<RecordState<Value>> {
  reloadRecords(): Promise<void>;
  /** Resolves to the records once earlier loads and writes are done. Rejects if loading failed. */
  readRecords(): Promise<Value[]>;
  /** `readRecords` with the time of each record's last edit. */
  readVersions(): Promise<RecordVersion<Value>[]>;
  findRecord(id: string): Value | undefined;
  /** Runs `writeFiles`, then writes `record`. If either fails, the new files are deleted. */
  saveRecord(record: Value, writeFiles?: () => Promise<void>): Promise<void>;
  /** Saves a record without files. A full disk frees the reserve, or else defers the write. */
  saveUrgentRecord(record: Value): Promise<void>;
  /** Stores `versions` with their own edit times. An existing record keeps its `serverFields`. */
  importVersions(versions: RecordVersion<Value>[]): Promise<void>;
  /** Merges changes into the latest version of the record. An absent `id` is ignored. */
  updateRecord(
    id: string,
    changes: RecordChanges<Value>,
    writeFiles?: () => Promise<void>,
  ): Promise<void>;
  /** Deletes the record, then those of its files that no other record of the collection uses. */
  deleteRecord(id: string): Promise<void>;
  /** `updateRecord` for each of `ids`, with one change of the state. `changes` names no file. */
  updateRecords(ids: string[], changes: RecordChanges<Value>): Promise<void>;
  /** `deleteRecord` for each of `ids`, with one change of the state. */
  deleteRecords(ids: string[]): Promise<void>;
}

export function createRecordStore<Value extends StoredRecord>(
  session: UserSession,
  collection: CollectionDefinition<Value>,
): RecordStore<Value> {
  const { reportError } = session.services;
  const repository = createDeferringRepository(session, collection);
  const enqueue = createTaskQueue();
  const store = createStore<RecordState<Value>>(() => ({
    status: 'loading',
    records: [],
    unreadableCount: 0,
  }));

  // Indexes the state's `records`, so that a write runs no callback per record.
  let recordsById = new Map<string, Value>();
  let editTimesById = new Map<string, number>();

  const findRecord = (id: string): Value | undefined => recordsById.get(id);
  const publishRecords = (): void => store.setState({ records: Array.from(recordsById.values()) });

  async function loadRecords(): Promise<void> {
    try {
      const { versions, unreadableCount } = await repository.readAll();
      const records = versions.map(({ record }) => record);
      editTimesById = new Map(versions.map(({ record, editedAt }) => [record.id, editedAt]));
      recordsById = new Map(records.map((record) => [record.id, record]));
      store.setState({ status: 'ready', records, unreadableCount });
      if (unreadableCount > 0) {
        reportError(new Error(`${unreadableCount} ${collection.name} records do not parse`));
      }
    } catch (error) {
      // A repeated failure must not notify: a subscriber that reads the store would retry forever.
      if (store.getState().status !== 'failed') store.setState({ status: 'failed' });
      reportError(error);
    }
  }

  /** Runs `task` in turn, with the records loaded. A load that failed earlier is retried first. */
  function enqueueLoaded<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      if (store.getState().status === 'failed') await loadRecords();
      if (store.getState().status === 'failed') {
        throw new AppError('storageFailed', `Collection ${collection.name} cannot be read`);
      }
      return task();
    });
  }

  async function deleteUnusedFiles(record: Value): Promise<void> {
    const { records } = store.getState();
    const storedRecord = findRecord(record.id);
    for (const path of collection.getFilePaths(record)) {
      const usesPath = (other: Value): boolean => collection.getFilePaths(other).includes(path);
      // An edit usually keeps its files, which spares the scan of the other records.
      if (!path || (storedRecord && usesPath(storedRecord)) || records.some(usesPath)) continue;
      await session.files.deleteFile(path).catch(reportError);
    }
  }

  const getEditTime = (id: string): number => editTimesById.get(id) ?? 0;

  async function storeVersion(version: RecordVersion<Value>, isDeferrable: boolean): Promise<void> {
    const { id } = version.record;
    await repository.writeVersion(id, version, isDeferrable);
    recordsById.set(id, version.record);
    editTimesById.set(id, version.editedAt);
  }

  function storeRecord(record: Value, isUrgent = false): Promise<void> {
    const previousRecord = findRecord(record.id);
    if (previousRecord && !isEdited(collection, previousRecord, record)) {
      return storeVersion({ record, editedAt: getEditTime(record.id) }, true);
    }
    // An edit is newer than the version that it changes, even if this phone's clock is behind.
    const editedAt = Math.max(Date.now(), getEditTime(record.id) + 1);
    return storeVersion({ record, editedAt }, isUrgent);
  }

  async function writeRecord(record: Value, writeFiles?: () => Promise<void>): Promise<void> {
    const previousRecord = findRecord(record.id);
    try {
      await writeFiles?.();
      await storeRecord(record);
    } catch (error) {
      await deleteUnusedFiles(record);
      throw error;
    }
    publishRecords();
    if (previousRecord) await deleteUnusedFiles(previousRecord);
  }

  async function saveUrgentRecord(record: Value): Promise<void> {
    try {
      await storeRecord(record);
    } catch (error) {
      if (getErrorCode(error) !== 'diskFull') throw error;
      await releaseReservedSpace(session.services.fileStore).catch(reportError);
      await storeRecord(record, true);
    }
    publishRecords();
  }

  async function updateRecords(ids: string[], changes: RecordChanges<Value>): Promise<void> {
    try {
      for (const record of ids.flatMap((id) => findRecord(id) ?? [])) {
        await storeRecord(applyChanges(record, changes));
      }
    } finally {
      publishRecords();
    }
  }

  async function importVersions(versions: RecordVersion<Value>[]): Promise<void> {
    const replacedRecords = versions.flatMap(({ record }) => findRecord(record.id) ?? []);
    try {
      for (const { record, editedAt } of versions) {
        const serverEntries = Object.entries(findRecord(record.id) ?? {}).filter(([name]) =>
          collection.serverFields?.includes(name),
        );
        await storeVersion(
          { record: { ...record, ...Object.fromEntries(serverEntries) }, editedAt },
          false,
        );
      }
    } finally {
      // An imported record can replace an unreadable one, which only a load counts.
      await loadRecords();
      for (const record of replacedRecords) await deleteUnusedFiles(record);
    }
  }

  async function deleteRecords(ids: string[]): Promise<void> {
    const deletedRecords: Value[] = [];
    try {
      for (const record of ids.flatMap((id) => findRecord(id) ?? [])) {
        await repository.writeVersion(record.id, null, true);
        recordsById.delete(record.id);
        deletedRecords.push(record);
      }
    } finally {
      if (deletedRecords.length > 0) publishRecords();
      for (const record of deletedRecords) await deleteUnusedFiles(record);
    }
  }

  void enqueue(loadRecords);

  return {
    ...store,
    findRecord,
    reloadRecords: () => enqueue(loadRecords),
    readRecords: () => enqueueLoaded(() => Promise.resolve(store.getState().records)),
    readVersions: () =>
      enqueueLoaded(() =>
        Promise.resolve(
          store.getState().records.map((record) => ({ record, editedAt: getEditTime(record.id) })),
        ),
      ),
    saveUrgentRecord: (record) => enqueueLoaded(() => saveUrgentRecord(record)),
    importVersions: (versions) => enqueueLoaded(() => importVersions(versions)),
    saveRecord: (record, writeFiles) => enqueueLoaded(() => writeRecord(record, writeFiles)),
    updateRecord: (id, changes, writeFiles) =>
      enqueueLoaded(async () => {
        const record = findRecord(id);
        if (!record) return;
        await writeRecord(applyChanges(record, changes), writeFiles);
      }),
    deleteRecord: (id) => enqueueLoaded(() => deleteRecords([id])),
    updateRecords: (ids, changes) => enqueueLoaded(() => updateRecords(ids, changes)),
    deleteRecords: (ids) => enqueueLoaded(() => deleteRecords(ids)),
  };
}
