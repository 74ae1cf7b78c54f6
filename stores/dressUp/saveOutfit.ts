import type { AiJobResultOf } from '../../common/aiJobs';
import type { AiJobRecord } from '../../types/aiJobRecords';
import type { GeneratedOutfit } from '../../types/records';
import { applyGarmentCorrections } from '../../utils/dressUp/garmentCorrections';
import { renderOutfitPng } from '../../utils/renderOutfitPng';
import { deleteAiJob } from '../aiJobs/aiJobStores';
import { createItemStore, createOutfitStore } from '../recordStores';
import type { UserSession } from '../UserSession';

export function getJobItemIds({ context }: AiJobRecord): string[] {
  return context.kind === 'dressUp' ? context.itemIds : [];
}

/** Stores the result as the outfit with the job's ID, so a repeat adds none, and deletes the job. */
export async function saveOutfit(
  session: UserSession,
  job: AiJobRecord,
  result: AiJobResultOf<'dressUp'>,
  name: string,
): Promise<void> {
  const { files } = session;
  const items = await session.getStore(createItemStore).readRecords();
  const sourcePhotoPath = job.photoPath && job.photoPath.replace(/^jobs\//, 'outfits/');
  const outfit: GeneratedOutfit = {
    id: job.id,
    name,
    itemIds: getJobItemIds(job).filter((id) => items.some((item) => item.id === id)),
    sourcePhotoPath,
    renderPath: `outfits/${job.id}.png`,
    spriteConfig: applyGarmentCorrections(job, result),
    isFavorite: false,
    createdAt: Date.now(),
  };
  await session.getStore(createOutfitStore).saveRecord(outfit, async () => {
    await (job.correctedGarments
      ? files.writeBytes(outfit.renderPath, renderOutfitPng(outfit.spriteConfig))
      : files.writeBase64(outfit.renderPath, result.render));
    if (job.photoPath && sourcePhotoPath) {
      await files.copyFile(files.getUri(job.photoPath), sourcePhotoPath);
    }
  });
  await deleteAiJob(session, job.id);
}
