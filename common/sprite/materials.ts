import { MATERIAL_SHIFT, RAMP_SHIFT } from './cells';
import { getRamp, type Ramp, type RampKind } from './colorRamps';
import { createPatternSampler, type PatternSampler } from './patterns';
import type { GarmentAppearance } from './schemas';
import type { PixelRectangle } from './spriteCrops';

export const ACCENT_RAMP_INDEX = 0;
/** The ramps of the pattern colours follow the base ramp. */
export const BASE_RAMP_INDEX = 1;
const DEFAULT_ACCENT_COLOR = '#f8f4ee';

type MaterialColors = Pick<GarmentAppearance, 'baseColor' | 'accentColor'>;

/** What a region of the sprite is made of: skin, hair or one garment's fabric. */
export interface Material {
  id: number;
  /** The cell of the base colour with tone 0. */
  baseCell: number;
  /** Absent for a solid colour. */
  samplePattern?: PatternSampler;
}

/** The ramps of every material of one sprite, indexed by material id. */
export class MaterialTable {
  /** Id 0 belongs to the empty cell. */
  readonly rampsById: Ramp[][] = [[]];

  addRamps(ramps: Ramp[], samplePattern?: PatternSampler): Material {
    const id = this.rampsById.push(ramps) - 1;
    const baseCell = (id << MATERIAL_SHIFT) | (BASE_RAMP_INDEX << RAMP_SHIFT);
    return { id, baseCell, samplePattern };
  }

  addSolid(colors: MaterialColors, kind: RampKind = 'cloth'): Material {
    return this.addRamps(getSolidRamps(colors, kind));
  }

  /** `bounds` is the garment's rectangle, which anchors its pattern. */
  addFabric(appearance: GarmentAppearance, bounds: PixelRectangle): Material {
    const { pattern } = appearance;
    const patternRamps = pattern?.colors.map((color) => getRamp(color, 'cloth')) ?? [];
    return this.addRamps(
      [...getSolidRamps(appearance, 'cloth'), ...patternRamps],
      pattern && createPatternSampler(pattern, bounds),
    );
  }
}

function getSolidRamps({ baseColor, accentColor }: MaterialColors, kind: RampKind): Ramp[] {
  return [getRamp(accentColor ?? DEFAULT_ACCENT_COLOR, 'cloth'), getRamp(baseColor, kind)];
}

/** Returns the tone-0 cell of `material` at (`x`, `y`), in the colour of its pattern there. */
export function sampleMaterial(material: Material, x: number, y: number): number {
  const { baseCell, samplePattern } = material;
  return samplePattern ? baseCell + (samplePattern(x, y) << RAMP_SHIFT) : baseCell;
}
