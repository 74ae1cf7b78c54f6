import { CENTER_X, CHEST_Y, SHOULDER_Y, type Body } from './body';
import type { Material, MaterialTable } from './materials';
import type { AppearanceOf } from './outfit';
import { BOTTOM_PRESETS } from './presets/bottomPresets';
import { HEM_ROWS } from './presets/garmentLengths';
import { UNZIPPED_FRONT } from './presets/outerPresets';
import type {
  BottomPreset,
  BottomSilhouette,
  UpperPreset,
  UpperSilhouette,
} from './presets/presetTypes';
import { UPPER_PRESETS } from './presets/upperPresets';
import type { GarmentAppearance, Silhouette, WornGarment } from './schemas';
import type { PixelRectangle } from './spriteCrops';

interface Fabric {
  material: Material;
  /** The last body row of the garment. */
  hemY: number;
}

export interface BottomGarment extends BottomPreset, Fabric {}

export interface UpperGarment extends UpperPreset, Fabric {
  sleeveMaterial: Material;
}

/** The rows of an undershirt that show below the hem of the top. */
const SHIRT_TAIL_ROW_COUNT = 2;
const PRESETS: Partial<Record<Silhouette, BottomPreset>> = { ...UPPER_PRESETS, ...BOTTOM_PRESETS };

const isFastening = (detail: UpperPreset['details'][number]): boolean =>
  detail === 'placket' || detail === 'zip' || detail === 'cardiganButtons';

/** Returns the rectangle that anchors the pattern of a top, outer garment, dress or bottom. */
export function getFabricBounds(
  body: Body,
  { silhouette, hemLength }: Pick<GarmentAppearance, 'silhouette' | 'hemLength'>,
): PixelRectangle {
  const [y, widestY] =
    silhouette in BOTTOM_PRESETS ? [body.waistbandY, body.hipY] : [SHOULDER_Y, CHEST_Y];
  const hemY = body.mapRow(HEM_ROWS[hemLength ?? PRESETS[silhouette]?.hemLength ?? 'hip']);
  const halfWidth = body.getHalfWidth(widestY) + 1;
  return { x: CENTER_X - halfWidth, y, width: halfWidth * 2, height: hemY - y + 1 };
}

function createFabric(
  materials: MaterialTable,
  body: Body,
  appearance: GarmentAppearance,
  preset: BottomPreset,
): Fabric {
  const bounds = getFabricBounds(body, appearance);
  const accentColor = appearance.accentColor ?? preset.accentColor;
  const material = materials.addFabric({ ...appearance, accentColor }, bounds);
  return { material, hemY: bounds.y + bounds.height - 1 };
}

export function fitBottomGarment(
  materials: MaterialTable,
  body: Body,
  appearance: AppearanceOf<BottomSilhouette>,
): BottomGarment {
  const preset = BOTTOM_PRESETS[appearance.silhouette];
  return { ...preset, ...createFabric(materials, body, appearance, preset) };
}

export function fitUpperGarment(
  materials: MaterialTable,
  body: Body,
  appearance: AppearanceOf<UpperSilhouette> & Pick<WornGarment, 'isOpen'>,
): UpperGarment {
  const { silhouette, baseColor, sleeveColor, pattern, isOpen } = appearance;
  const preset = UPPER_PRESETS[silhouette];
  const fabric = createFabric(materials, body, appearance, preset);
  const sleeveLength = appearance.sleeveLength ?? preset.sleeveLength;
  const hasSolidSleeves = sleeveColor || pattern?.kind === 'blocks' || pattern?.kind === 'graphic';
  return {
    ...preset,
    ...fabric,
    sleeveLength,
    collar: sleeveLength === 'none' && preset.collar === 'crew' ? 'scoop' : preset.collar,
    // Drawn folds, cables and pockets would break up the garment's own motifs.
    details: pattern?.panel ? preset.details.filter(isFastening) : preset.details,
    sleeveMaterial: hasSolidSleeves
      ? materials.addSolid({ baseColor: sleeveColor ?? baseColor })
      : fabric.material,
    ...(isOpen && !preset.openingByRow && UNZIPPED_FRONT),
  };
}

/** An undershirt is as narrow as the body, and long enough to show below `top`. */
export function fitUndershirt(
  materials: MaterialTable,
  body: Body,
  appearance: AppearanceOf<UpperSilhouette>,
  top: UpperGarment,
): UpperGarment {
  const shirt = fitUpperGarment(materials, body, appearance);
  const hasTail = !top.skirt && !top.fit;
  const hemY = hasTail ? Math.max(shirt.hemY, top.hemY + SHIRT_TAIL_ROW_COUNT + 1) : CHEST_Y;
  return {
    ...shirt,
    hemY,
    ease: 0,
    sleeveEase: Math.min(shirt.sleeveEase, top.sleeveEase),
    hasRibbing: false,
  };
}
