import type { AiJobResultOf } from '../../common/aiJobs';
import type { Category } from '../../common/category';
import { adaptAppearance } from '../../common/sprite/appearanceOptions';
import { listOccupiedLayers } from '../../common/sprite/layers';
import type { SpriteConfig, WornGarment } from '../../common/sprite/schemas';
import type { AiJobRecord, CorrectedGarment } from '../../types/aiJobRecords';

type DressUpResult = AiJobResultOf<'dressUp'>;

/** Returns the garments of `result` as the user left them, the removed ones included. */
export function listCorrectedGarments(job: AiJobRecord, result: DressUpResult): CorrectedGarment[] {
  return job.correctedGarments ?? result.spriteConfig.garments;
}

export function listWornGarments(garments: CorrectedGarment[]): WornGarment[] {
  return garments.flatMap(({ isRemoved, ...garment }) => (isRemoved ? [] : garment));
}

/** Returns the picture of `result` with the corrections that `job` holds. */
export function applyGarmentCorrections(job: AiJobRecord, result: DressUpResult): SpriteConfig {
  const { spriteConfig } = result;
  if (!job.correctedGarments) return spriteConfig;
  return { ...spriteConfig, garments: listWornGarments(job.correctedGarments) };
}

/** Returning to the category of `original` restores its shape and lengths. */
export function changeCategory(
  garment: WornGarment,
  category: Category,
  original: WornGarment,
): WornGarment {
  const { silhouette, sleeveLength, hemLength } = original.appearance;
  const appearance = { ...garment.appearance, silhouette, sleeveLength, hemLength };
  return {
    ...(category === original.category ? original : { category }),
    appearance: adaptAppearance(appearance, category),
  };
}

/** The half of a dress that becomes a garment of its own when the other is a top or a bottom. */
function splitDress(dress: WornGarment, keptCategory: Category): WornGarment[] {
  if (dress.category !== 'dress' || !['top', 'bottom'].includes(keptCategory)) return [];
  const category = keptCategory === 'top' ? 'bottom' : 'top';
  const silhouette = dress.appearance.silhouette === 'jumpsuit' ? 'wideTrousers' : 'skirt';
  return [{ category, appearance: adaptAppearance({ ...dress.appearance, silhouette }, category) }];
}

/** Puts `garment` at `index`. The garments whose layers it takes are marked as removed. */
export function replaceGarment(
  garments: CorrectedGarment[],
  index: number,
  garment: CorrectedGarment,
): CorrectedGarment[] {
  const addedGarments = garment.isRemoved ? [] : splitDress(garments[index], garment.category);
  const takenLayers = listWornGarments([garment, ...addedGarments]).flatMap(listOccupiedLayers);
  const replacedGarments = garments.map((other, otherIndex) => {
    if (otherIndex === index) return garment;
    const isDisplaced = listOccupiedLayers(other).some((layer) => takenLayers.includes(layer));
    return isDisplaced ? { ...other, isRemoved: true } : other;
  });
  return [...replacedGarments, ...addedGarments];
}
