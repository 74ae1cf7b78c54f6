import type { Photo } from '../media';

export type AddItemRouteParams = {
  /** `photos` are sent to AI at once, and stay on the screen while the AI gate blocks them. */
  AddItem: { photos: Photo[] } | undefined;
  CutoutJob: { jobId: string };
  Batch: undefined;
  /** `batchEntryId` is the failed entry of the batch that the saved item replaces. */
  AddWithoutAi: { photoUris: string[]; batchEntryId?: string };
};
