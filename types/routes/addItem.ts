import type { Photo } from '../media';

export type AddItemRouteParams = {
  /** `photos` join the unsent ones, and all are sent to AI at once if the AI gate allows it. */
  AddItem: { photos: Photo[] } | undefined;
  CutoutJob: { jobId: string };
  Batch: undefined;
  CutoutEditor: { itemId: string };
  /** The job has candidates that miss a piece, or is of the batch and found no clothing. */
  MarkItem: { jobId: string };
  /** Each ID names an unsent photo, an entry of the batch or a failed job. */
  AddWithoutAi: { photoIds: string[]; isFromBatch?: boolean };
};
