import { useMemo } from 'react';
import { createBatchPhotoStore } from '../../stores/addItem/batchStores';
import type { BatchPhoto } from '../../types/aiJobRecords';
import { listUnsentPhotos } from '../../utils/addItem/batchEntries';
import { useAiJobs } from '../aiJobs/useAiJob';
import { useLastDefined } from '../useLastDefined';
import { useFileUri, useRecords } from '../useRecords';

/** The photos that wait on Add Item. */
export function useUnsentPhotos(): BatchPhoto[] {
  const { records } = useRecords(createBatchPhotoStore);
  return useMemo(() => listUnsentPhotos(records), [records]);
}

/** Follows the photo `id` from the batch into its job. Undefined if it could not be copied. */
export function usePendingPhotoUri(id: string): string | undefined {
  const getFileUri = useFileUri();
  const owners = [...useAiJobs(), ...useRecords(createBatchPhotoStore).records];
  const owner = useLastDefined(owners.find((record) => record.id === id));
  return owner?.photoPath ? getFileUri(owner.photoPath) : undefined;
}
