import { useMemo } from 'react';
import { createBatchPhotoStore } from '../../stores/addItem/batchStores';
import type { BatchPhoto } from '../../types/aiJobRecords';
import { listUnsentPhotos } from '../../utils/addItem/batchEntries';
import { useAiJobs } from '../aiJobs/useAiJob';
import { useFileUri, useRecords } from '../useRecords';

/** The photos that wait on Add Item. */
export function useUnsentPhotos(): BatchPhoto[] {
  const { records } = useRecords(createBatchPhotoStore);
  return useMemo(() => listUnsentPhotos(records), [records]);
}

/** Finds a photo in the batch or in its job. The URI is undefined if it could not be copied. */
export function usePendingPhotoLookup(): (id: string) => string | undefined {
  const getFileUri = useFileUri();
  const owners = [...useAiJobs(), ...useRecords(createBatchPhotoStore).records];
  return (id) => {
    const photoPath = owners.find((record) => record.id === id)?.photoPath;
    return photoPath ? getFileUri(photoPath) : undefined;
  };
}
