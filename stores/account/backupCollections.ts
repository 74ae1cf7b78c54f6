import {
  AVATAR_COLLECTION,
  ITEM_COLLECTION,
  OUTFIT_COLLECTION,
  SNAP_COLLECTION,
  STICKER_COLLECTION,
} from '../../services/storage/collections';
import type { CollectionDefinition, StoredRecord } from '../../services/storage/RecordRepository';
import type { AiJobRecord, BatchPhoto } from '../../types/aiJobRecords';
import type { Snap } from '../../types/records';
import { hasOnlyPhotoCopy, isBeingDiscarded } from '../../utils/aiJobs/jobStates';
import { BATCH_PHOTO_COLLECTION, createBatchPhotoStore } from '../addItem/batchStores';
import { AI_JOB_COLLECTION, createAiJobStore } from '../aiJobs/aiJobStores';
import type { RecordStore } from '../createRecordStore';
import {
  createDayOutfitStore,
  createReminderSettingStore,
  createTripStore,
  DAY_OUTFIT_COLLECTION,
  REMINDER_SETTING_COLLECTION,
  TRIP_COLLECTION,
} from '../plannerStores';
import {
  createAvatarStore,
  createItemStore,
  createOutfitStore,
  createSnapStore,
  createStickerStore,
} from '../recordStores';
import { createSharedSnapStore } from '../social/sharedSnapStore';
import {
  createVisibilityChangeStore,
  VISIBILITY_CHANGE_COLLECTION,
  type VisibilityChange,
} from '../social/sharingStores';
import type { StoreFactory, UserSession } from '../UserSession';

/** A restore unpacks into this directory of the user. No record's path can name it. */
export const STAGING_DIRECTORY_NAME = '.restore';

export interface BackupCollection extends CollectionDefinition<StoredRecord> {
  createStore: StoreFactory<
    Pick<
      RecordStore<StoredRecord>,
      'getState' | 'readVersions' | 'importVersions' | 'deleteRecords'
    >
  >;
  /** The directory of the collection's files. By default it is `name`. */
  directoryName?: string;
  /** True if saving a record turns it into another collection's record with its ID. */
  isPendingWork?: boolean;
  /** True if the backups of earlier releases lack the collection. */
  isOptional?: boolean;
  /** Returns `record` as a restore stores it, or null to leave it out. By default it is unchanged. */
  prepareRecord?(
    record: StoredRecord,
    session: UserSession,
    exportedAt: number,
  ): StoredRecord | null;
}

/** A publish is never restored, nor a withdrawal of a snap that was shared again since. */
function prepareChange(
  change: VisibilityChange,
  session: UserSession,
  exportedAt: number,
): VisibilityChange | null {
  const { documents } = session.getStore(createSharedSnapStore).getState();
  const isSharedAgain = documents.some(
    ({ id, publishedAt }) => id === change.id && publishedAt > exportedAt,
  );
  return change.visibility === 'private' && !isSharedAgain ? change : null;
}

/**
 * A finished job is paid for and needs no server. Only its own phone can settle any other, so that
 * one is restored as failed if its photo would otherwise be lost.
 */
function prepareJob(job: AiJobRecord): AiJobRecord | null {
  if (job.phase === 'done') return job;
  if (!job.photoPath || !hasOnlyPhotoCopy(job) || isBeingDiscarded(job)) return null;
  return {
    ...job,
    phase: 'failed',
    resultPath: null,
    selections: [],
    drafts: undefined,
    batch: undefined,
  };
}

/** Every collection that holds what the user made. Backups and the orphan sweep follow this list. */
export const BACKUP_COLLECTIONS: BackupCollection[] = [
  { ...ITEM_COLLECTION, createStore: createItemStore },
  { ...OUTFIT_COLLECTION, createStore: createOutfitStore },
  { ...AVATAR_COLLECTION, createStore: createAvatarStore },
  {
    ...SNAP_COLLECTION,
    createStore: createSnapStore,
    // The sharing sync then adopts the server's state for each snap that the server has.
    prepareRecord: (snap: Snap): Snap => ({
      ...snap,
      visibility: 'private',
      remoteKey: null,
      likeCount: 0,
    }),
  },
  { ...STICKER_COLLECTION, createStore: createStickerStore },
  { ...DAY_OUTFIT_COLLECTION, createStore: createDayOutfitStore, isOptional: true },
  { ...TRIP_COLLECTION, createStore: createTripStore, isOptional: true },
  { ...REMINDER_SETTING_COLLECTION, createStore: createReminderSettingStore, isOptional: true },
  {
    ...AI_JOB_COLLECTION,
    createStore: createAiJobStore,
    directoryName: 'jobs',
    isPendingWork: true,
    prepareRecord: prepareJob,
  },
  {
    ...BATCH_PHOTO_COLLECTION,
    createStore: createBatchPhotoStore,
    directoryName: 'batch',
    isOptional: true,
    isPendingWork: true,
    // It waits on Add Item, so that a restore spends no tokens.
    prepareRecord: (photo: BatchPhoto) =>
      photo.photoPath ? { ...photo, attemptCount: 0, errorCode: null, isUnsent: true } : null,
  },
  {
    ...VISIBILITY_CHANGE_COLLECTION,
    createStore: createVisibilityChangeStore,
    isOptional: true,
    prepareRecord: prepareChange,
  },
];

export function listRecordPaths(collection: BackupCollection, record: StoredRecord): string[] {
  return collection.getFilePaths(record).filter((path) => path !== null);
}
