import sharp from 'sharp';
import { adaptAppearance, supportsPattern } from '../../../../common/sprite/appearanceOptions';
import type { GarmentAppearance, WornGarment } from '../../../../common/sprite/schemas';
import { createGarmentSample } from '../appearance/garmentSample';
import { measureFabric } from '../appearance/measureFabric';

/** The service can name a print or a graphic, but its motifs are sampled from `cutoutPng`. */
export async function sampleFabric(
  { category, appearance }: WornGarment,
  cutoutPng: Buffer,
): Promise<GarmentAppearance> {
  const patternKind = appearance.pattern?.kind;
  const hasMotifs = patternKind === 'print' || patternKind === 'graphic';
  if (!hasMotifs || !supportsPattern(category)) return appearance;
  const { data, info } = await sharp(cutoutPng)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const sample = await createGarmentSample({ data, width: info.width, height: info.height });
  const fabric =
    sample && measureFabric(sample, { ...appearance, category, isWorn: false, patternKind });
  return fabric?.pattern ? adaptAppearance({ ...appearance, ...fabric }, category) : appearance;
}
