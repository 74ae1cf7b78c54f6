import { useState } from 'react';
import { writeBackupArchive, type ExportedBackup } from '../../stores/account/writeBackupArchive';
import { restoreBackup, type RestoreSummary } from '../../stores/account/restoreBackup';
import { createAvatarStore } from '../../stores/recordStores';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useItems, useOutfits, useRecords, useSnaps, useStickers } from '../useRecords';
import { useSession } from '../useSession';
import { useBackupTask, type BackupTask } from './useBackupTask';

const ZIP_MIME_TYPE = 'application/zip';
/** Android's storage providers label a ZIP file with any of these. */
const PICKED_MIME_TYPES = [
  ZIP_MIME_TYPE,
  'application/x-zip-compressed',
  'application/octet-stream',
];

interface BackupExport extends BackupTask<ExportedBackup> {
  share: AsyncAction<[string]>;
  /** True once the share sheet has opened. It does not report whether the user saved the file. */
  hasShared: boolean;
}

export function useBackupExport(): BackupExport {
  const session = useSession();
  const [hasShared, setHasShared] = useState(false);
  const task = useBackupTask((controls) => {
    controls.onProgress(0);
    return writeBackupArchive(session, controls);
  });
  const share = useAsyncAction(async (uri: string) => {
    await session.services.sharing.shareFile(uri, ZIP_MIME_TYPE);
    setHasShared(true);
  });
  return { ...task, share, hasShared };
}

export function useBackupRestore(): BackupTask<RestoreSummary> {
  const session = useSession();
  const { archiveFiles, reportError, sharing } = session.services;
  return useBackupTask(async (controls) => {
    const file = await sharing.pickFile(PICKED_MIME_TYPES);
    if (!file) return null;
    controls.onProgress(0);
    try {
      return await restoreBackup(session, file.uri, controls);
    } finally {
      await archiveFiles.deletePickedCopy(file.uri).catch(reportError);
    }
  });
}

/** The number of records on this phone, by collection name. */
export function useRecordCounts(): Record<string, number> {
  return {
    items: useItems().records.length,
    outfits: useOutfits().records.length,
    avatars: useRecords(createAvatarStore).records.length,
    snaps: useSnaps().records.length,
    stickers: useStickers().records.length,
  };
}
