import { CENTER_X, CHEST_Y, SHOULDER_Y, type Body } from './body';
import {
  BOTTOM_PRESETS,
  HEM_ROWS,
  UPPER_PRESETS,
  type BottomPreset,
  type BottomSilhouette,
  type UpperPreset,
  type UpperSilhouette,
} from './garmentPresets';
import type { Material, MaterialTable } from './materials';
import type { AppearanceOf } from './outfit';
import type { GarmentAppearance } from './schemas';

interface Fabric {
  material: Material;
  /** The last body row of the garment. */
  hemY: number;
}

export interface BottomGarment extends BottomPreset, Fabric {}

export interface UpperGarment extends UpperPreset, Fabric {
  sleeveMaterial: Material;
}

/** The garment starts at row `topY` and is as wide as the body at row `widestY`. */
function createFabric(
  materials: MaterialTable,
  body: Body,
  appearance: GarmentAppearance,
  preset: BottomPreset,
  { topY, widestY }: { topY: number; widestY: number },
): Fabric {
  const hemY = body.mapRow(HEM_ROWS[appearance.hemLength ?? preset.hemLength]);
  const halfWidth = body.getHalfWidth(widestY) + 1;
  const material = materials.addFabric(
    { ...appearance, accentColor: appearance.accentColor ?? preset.accentColor },
    { x: CENTER_X - halfWidth, y: topY, width: halfWidth * 2, height: hemY - topY + 1 },
  );
  return { material, hemY };
}

export function fitBottomGarment(
  materials: MaterialTable,
  body: Body,
  appearance: AppearanceOf<BottomSilhouette>,
): BottomGarment {
  const preset = BOTTOM_PRESETS[appearance.silhouette];
  const rows = { topY: body.waistbandY, widestY: body.hipY };
  return { ...preset, ...createFabric(materials, body, appearance, preset, rows) };
}

export function fitUpperGarment(
  materials: MaterialTable,
  body: Body,
  appearance: AppearanceOf<UpperSilhouette>,
): UpperGarment {
  const { silhouette, baseColor, sleeveColor, pattern } = appearance;
  const preset = UPPER_PRESETS[silhouette];
  const rows = { topY: SHOULDER_Y, widestY: CHEST_Y };
  const fabric = createFabric(materials, body, appearance, preset, rows);
  const sleeveLength = appearance.sleeveLength ?? preset.sleeveLength;
  const hasSolidSleeves = sleeveColor || pattern?.kind === 'blocks' || pattern?.kind === 'graphic';
  return {
    ...preset,
    ...fabric,
    sleeveLength,
    collar: sleeveLength === 'none' && preset.collar === 'crew' ? 'scoop' : preset.collar,
    sleeveMaterial: hasSolidSleeves
      ? materials.addSolid({ baseColor: sleeveColor ?? baseColor })
      : fabric.material,
  };
}
