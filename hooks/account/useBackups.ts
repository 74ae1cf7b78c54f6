import { useState } from 'react';
import { writeBackupArchive, type ExportedBackup } from '../../stores/account/writeBackupArchive';
import type { AvatarConflict } from '../../stores/account/mergeCollections';
import { restoreBackup } from '../../stores/account/restoreBackup';
import { createDayOutfitStore, createTripStore } from '../../stores/plannerStores';
import { createAvatarStore } from '../../stores/recordStores';
import type { Avatar } from '../../types/records';
import type { RestoreSummary } from '../../utils/account/describeRestore';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { usePreferences } from '../usePreferences';
import { useItems, useOutfits, useRecords, useSnaps, useStickers } from '../useRecords';
import { useSession } from '../useSession';
import { useBackupTask, type BackupTask } from './useBackupTask';

export type { ExportedBackup };

const ZIP_MIME_TYPE = 'application/zip';
/** Android's storage providers label a ZIP file with any of these. */
const PICKED_MIME_TYPES = [
  ZIP_MIME_TYPE,
  'application/x-zip-compressed',
  'application/octet-stream',
];

interface BackupExport extends BackupTask<ExportedBackup> {
  share: AsyncAction<[string]>;
  /** True once the share sheet has opened for the result. It does not report whether the user saved the file. */
  hasShared: boolean;
}

/** Each `start` makes the next part, in place of the previous one. */
export function useBackupExport(): BackupExport {
  const session = useSession();
  const { updatePreferences } = usePreferences();
  const [sharedUri, setSharedUri] = useState<string | null>(null);
  const task = useBackupTask<ExportedBackup>((controls, previousPart) => {
    controls.onProgress(0);
    return writeBackupArchive(session, controls, previousPart);
  });
  const share = useAsyncAction(async (uri: string) => {
    await session.services.sharing.shareFile(uri, ZIP_MIME_TYPE);
    setSharedUri(uri);
    const part = task.result?.part;
    if (part && part.number === part.count) updatePreferences({ lastBackupAt: Date.now() });
  });
  return { ...task, share, hasShared: task.result?.uri === sharedUri };
}

export interface AvatarQuestion extends AvatarConflict {
  selectAvatar: (avatar: Avatar) => void;
}

interface BackupRestore extends BackupTask<RestoreSummary> {
  /** Set while the restore waits for the user's choice. */
  avatarQuestion: AvatarQuestion | null;
}

export function useBackupRestore(): BackupRestore {
  const session = useSession();
  const { archiveFiles, reportError, sharing } = session.services;
  const { updatePreferences } = usePreferences();
  const [avatarQuestion, setAvatarQuestion] = useState<AvatarQuestion | null>(null);

  const requestAvatarChoice = (conflict: AvatarConflict, signal: AbortSignal): Promise<Avatar> =>
    new Promise<Avatar>((resolve, reject) => {
      const rejectAsCancelled = (): void => reject(new Error('The task was cancelled'));
      if (signal.aborted) rejectAsCancelled();
      signal.addEventListener('abort', rejectAsCancelled);
      setAvatarQuestion({ ...conflict, selectAvatar: resolve });
    }).finally(() => setAvatarQuestion(null));

  const task = useBackupTask<RestoreSummary>(async (controls) => {
    const file = await sharing.pickFile(PICKED_MIME_TYPES);
    if (!file) return null;
    controls.onProgress(0);
    try {
      const summary = await restoreBackup(session, file.uri, {
        ...controls,
        chooseAvatar: (conflict) => requestAvatarChoice(conflict, controls.signal),
      });
      updatePreferences({ backupPostponedAt: Date.now() });
      return summary;
    } finally {
      await archiveFiles.deletePickedCopy(file.uri).catch(reportError);
    }
  });
  return { ...task, avatarQuestion };
}

/** The number of records on this phone, by collection name. */
export function useRecordCounts(): Record<string, number> {
  return {
    items: useItems().records.length,
    outfits: useOutfits().records.length,
    avatars: useRecords(createAvatarStore).records.length,
    snaps: useSnaps().records.length,
    stickers: useStickers().records.length,
    dayOutfits: useRecords(createDayOutfitStore).records.length,
    trips: useRecords(createTripStore).records.length,
  };
}
