import { toByteArray } from 'base64-js';
import { inflateSync } from 'fflate';
import { memoize } from '../sprite/memoize';
import sceneArt from './sceneArt.json';
import type { SceneColors, SceneName, TimeOfDay } from './sceneConfig';
import sceneMaps from './sceneMaps.json';

/** Eight hex colors, darkest first. */
type HexRamp = string[];

export interface Material {
  name: string;
  ramp: HexRamp;
  /** Replaces `ramp` and the lighting at these times. */
  rampsByTime?: Partial<Record<TimeOfDay, HexRamp>>;
  /** A light source, which no lighting changes. */
  isEmissive?: boolean;
  /** Lies outdoors even in a room, as the view from a window does. */
  isExterior?: boolean;
}

export const RECOLORED_MATERIAL_NAMES = ['wall', 'floor', 'wood', 'accent', 'fabric'] as const;
export type RecoloredMaterialName = (typeof RECOLORED_MATERIAL_NAMES)[number];

export interface SceneDefinition {
  /** The measured color that each material takes. */
  colorSources: Partial<Record<RecoloredMaterialName, keyof SceneColors>>;
  /** The scene's own colors, by material name. */
  ramps: Partial<Record<string, HexRamp>>;
}

export interface Shade {
  material: Material;
  tone: number;
  /** From 0 to 3. */
  lampLevel: number;
  isSunlit: boolean;
}

interface SceneMap {
  shades: Shade[];
  /** An index into `shades` per pixel. */
  shadeIndexes: Uint8Array;
}

const MATERIALS: Material[] = sceneArt.materials;
export const SCENE_DEFINITIONS = sceneArt.scenes as Record<SceneName, SceneDefinition>;

/** Unpacks what scripts/build-scene-maps.ts wrote. */
export const getSceneMap = memoize((name: SceneName): SceneMap => {
  const bytes = inflateSync(toByteArray(sceneMaps[name]));
  const shades = Array.from({ length: bytes[0] }, (_, index) => {
    const [materialIndex, tone, light] = bytes.subarray(1 + index * 3, 4 + index * 3);
    return { material: MATERIALS[materialIndex], tone, lampLevel: light % 4, isSunlit: light >= 4 };
  });
  return { shades, shadeIndexes: bytes.subarray(1 + shades.length * 3) };
});
