import type { AiJobResultOf } from '../../common/aiJobs';
import type { SpriteConfig } from '../../common/sprite/schemas';
import type { AiJobRecord, OutfitChoices } from '../../types/aiJobRecords';
import type { GeneratedOutfit, Outfit } from '../../types/records';
import { applyGarmentCorrections } from '../../utils/dressUp/garmentCorrections';
import { hasSameItems, isGenerated } from '../../utils/outfitKinds';
import { renderOutfitPng } from '../../utils/renderOutfitPng';
import { createAiJobStore, deleteAiJob } from '../aiJobs/aiJobStores';
import { createItemStore, createOutfitStore, createSnapStore } from '../recordStores';
import { runInBackground } from '../aiJobs/followAiJob';
import type { UserSession } from '../UserSession';

/** Stores the choices with the job, so that they survive a restart. */
export function saveOutfitChoices(
  session: UserSession,
  jobId: string,
  outfitChoices: Partial<OutfitChoices>,
): void {
  runInBackground(
    session,
    session.getStore(createAiJobStore).updateRecord(jobId, { outfitChoices }),
  );
}

export function getJobItemIds({ context }: AiJobRecord): string[] {
  return context.kind === 'dressUp' ? context.itemIds : [];
}

function getRenderPath(renderId: string): string {
  return `outfits/${renderId}.png`;
}

/**
 * Returns the outfit that the result of `job` goes into: the one that already has it, else the one
 * that was being edited, else a combination of the same items.
 */
export function findTargetOutfit(job: AiJobRecord, outfits: Outfit[]): Outfit | undefined {
  const editedOutfitId = job.context.kind === 'dressUp' ? job.context.outfitId : undefined;
  const itemIds = getJobItemIds(job);
  return (
    outfits.find(({ renderPath }) => renderPath === getRenderPath(job.id)) ??
    outfits.find(({ id }) => id === editedOutfitId) ??
    outfits.find(
      (outfit) => !isGenerated(outfit) && itemIds.length > 0 && hasSameItems(outfit, itemIds),
    )
  );
}

/** Gives `outfit` to the snap that `job` was made from, so that the snap counts as its wear. */
async function attachToSnap(
  session: UserSession,
  { context }: AiJobRecord,
  { id, name, itemIds }: Outfit,
): Promise<void> {
  if (context.kind !== 'dressUp' || !context.snapId) return;
  await session
    .getStore(createSnapStore)
    .updateRecord(context.snapId, (snap) =>
      snap.outfitName === null && snap.itemIds.length === 0
        ? { outfitId: id, outfitName: name, itemIds }
        : {},
    );
}

/** Stores the result, deletes the job and resolves to the outfit's ID. A repeat adds no outfit. */
export async function saveOutfit(
  session: UserSession,
  job: AiJobRecord,
  result: AiJobResultOf<'dressUp'>,
  choices: OutfitChoices,
): Promise<string> {
  const { files } = session;
  const outfitStore = session.getStore(createOutfitStore);
  const items = await session.getStore(createItemStore).readRecords();
  const jobPhotoPath = job.photoPath && job.photoPath.replace(/^jobs\//, 'outfits/');
  const outfit: GeneratedOutfit = {
    id: job.id,
    sourcePhotoPath: jobPhotoPath,
    isFavorite: false,
    createdAt: Date.now(),
    ...findTargetOutfit(job, await outfitStore.readRecords()),
    ...choices,
    itemIds: choices.itemIds.filter((id) => items.some((item) => item.id === id)),
    renderPath: getRenderPath(job.id),
    spriteConfig: applyGarmentCorrections(job, result),
    posture: undefined,
  };
  await outfitStore.saveRecord(outfit, async () => {
    await (job.correctedGarments
      ? files.writeBytes(outfit.renderPath, renderOutfitPng(outfit.spriteConfig))
      : files.writeBase64(outfit.renderPath, result.render));
    if (job.photoPath && jobPhotoPath) {
      await files.copyFile(files.getUri(job.photoPath), jobPhotoPath);
    }
  });
  await attachToSnap(session, job, outfit);
  await deleteAiJob(session, job.id);
  return outfit.id;
}

/** Replaces the picture of a generated outfit. The file is new, because images are cached by path. */
export function redrawOutfit(
  session: UserSession,
  { id }: GeneratedOutfit,
  spriteConfig: SpriteConfig,
): Promise<void> {
  const renderPath = getRenderPath(session.services.createId());
  return session
    .getStore(createOutfitStore)
    .updateRecord(id, { renderPath, spriteConfig }, () =>
      session.files.writeBytes(renderPath, renderOutfitPng(spriteConfig)),
    );
}
