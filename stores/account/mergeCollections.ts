import { AVATAR_COLLECTION } from '../../services/storage/collections';
import {
  isEdited,
  type RecordVersion,
  type StoredRecord,
} from '../../services/storage/RecordRepository';
import type { Avatar } from '../../types/records';
import { findCurrentAvatar } from '../../utils/findCurrentAvatar';
import { listRecordPaths, type BackupCollection } from './backupCollections';

type Version = RecordVersion<StoredRecord>;

export interface CollectionSides {
  collection: BackupCollection;
  phoneVersions: Version[];
  archiveVersions: Version[];
}

export interface CollectionMerge {
  collection: BackupCollection;
  /** The archive's records that the phone lacks. */
  additions: Version[];
  /** The archive's records that differ from the phone's and were edited later. */
  updates: Version[];
  /** The number of records that differ, and of which the phone's version stays. */
  keptCount: number;
  deletedIds: string[];
}

export interface AvatarConflict {
  phoneAvatar: Avatar;
  archiveAvatar: Avatar;
}

/** Resolves to the one of the two avatars that the user keeps. */
export type AvatarChooser = (conflict: AvatarConflict) => Promise<Avatar>;

/** Matches what a path adds to the ID of the job that made the file, as in "items/<id>-0.png". */
const PATH_AFFIX_PATTERN = /^.*\/|(-\d{1,2})?\.\w+$/g;

function listIds(versions: Version[]): string[] {
  return versions.map(({ record }) => record.id);
}

/** The IDs of the photos and jobs that one side's records may have come from. */
function listWorkIds(
  allSides: CollectionSides[],
  side: 'phoneVersions' | 'archiveVersions',
): Set<string> {
  const listRecordIds = (collection: BackupCollection, { record }: Version): string[] => [
    record.id,
    ...listRecordPaths(collection, record).map((path) => path.replace(PATH_AFFIX_PATTERN, '')),
  ];
  return new Set(
    allSides.flatMap((sides) =>
      sides[side].flatMap((version) => listRecordIds(sides.collection, version)),
    ),
  );
}

function mergeByEditTime({
  collection,
  phoneVersions,
  archiveVersions,
}: CollectionSides): CollectionMerge {
  const merge: CollectionMerge = {
    collection,
    additions: [],
    updates: [],
    keptCount: 0,
    deletedIds: [],
  };
  const phoneVersionsById = new Map(phoneVersions.map((version) => [version.record.id, version]));
  for (const version of archiveVersions) {
    const phoneVersion = phoneVersionsById.get(version.record.id);
    if (!phoneVersion) merge.additions.push(version);
    else if (!isEdited(collection, phoneVersion.record, version.record)) continue;
    else if (version.editedAt > phoneVersion.editedAt) merge.updates.push(version);
    else merge.keptCount += 1;
  }
  return merge;
}

/** Such a job may have saved only some of its items so far. */
function isUnfinishedJob(record: StoredRecord): boolean {
  return 'phase' in record && record.phase !== 'done' && record.phase !== 'failed';
}

/** Work that either side has saved is over, and work that the phone has goes on from its state. */
function mergePendingWork(
  { collection, phoneVersions, archiveVersions }: CollectionSides,
  allSides: CollectionSides[],
): CollectionMerge {
  const savedSides = allSides.filter((sides) => !sides.collection.isPendingWork);
  const archiveSavedIds = listWorkIds(savedSides, 'archiveVersions');
  const phoneIds = listWorkIds(allSides, 'phoneVersions');
  return {
    collection,
    additions: archiveVersions.filter(
      ({ record: { id } }) => !archiveSavedIds.has(id) && !phoneIds.has(id),
    ),
    updates: [],
    keptCount: 0,
    deletedIds: phoneVersions
      .filter(({ record }) => archiveSavedIds.has(record.id) && !isUnfinishedJob(record))
      .map(({ record }) => record.id),
  };
}

/** Leaves one avatar. If the two sides have different ones, the user chooses. */
async function mergeAvatars(
  sides: CollectionSides,
  chooseAvatar: AvatarChooser,
): Promise<CollectionMerge> {
  const findAvatar = (versions: Version[]): Avatar | null =>
    findCurrentAvatar(versions.map(({ record }) => AVATAR_COLLECTION.schema.parse(record)));
  const archiveAvatar = findAvatar(sides.archiveVersions);
  if (!archiveAvatar) return mergeByEditTime({ ...sides, archiveVersions: [] });
  const phoneAvatar = findAvatar(
    sides.phoneVersions.filter(({ record }) => record.id !== archiveAvatar.id),
  );
  const { id: chosenId } = phoneAvatar
    ? await chooseAvatar({ phoneAvatar, archiveAvatar })
    : archiveAvatar;
  const archiveVersions = sides.archiveVersions.filter(({ record }) => record.id === chosenId);
  const merge = mergeByEditTime({ ...sides, archiveVersions });
  return {
    ...merge,
    keptCount: chosenId === archiveAvatar.id ? merge.keptCount : 1,
    deletedIds: listIds(sides.phoneVersions).filter((id) => id !== chosenId),
  };
}

/** Decides, for each collection, what a restore adds, replaces and deletes. */
export function mergeCollections(
  allSides: CollectionSides[],
  chooseAvatar: AvatarChooser,
): Promise<CollectionMerge[]> {
  return Promise.all(
    allSides.map(async (sides) => {
      if (sides.collection.name === AVATAR_COLLECTION.name) {
        return mergeAvatars(sides, chooseAvatar);
      }
      return sides.collection.isPendingWork
        ? mergePendingWork(sides, allSides)
        : mergeByEditTime(sides);
    }),
  );
}
