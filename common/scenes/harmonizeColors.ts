import { clampValue, interpolateLinear } from '../sprite/interpolation';
import { BASE_TONE } from './createToneRamp';
import { getHueDistance, parseOklch, rotateHue, type Oklch } from './oklch';
import type { SceneColors } from './sceneConfig';
import {
  RECOLORED_MATERIAL_NAMES,
  type RecoloredMaterialName,
  type SceneDefinition,
} from './sceneLibrary';

type BaseColors = Partial<Record<string, Oklch>>;
type Range = [minimum: number, maximum: number];

const MEASURED_LIGHTNESS: Range = [0.3, 0.85];
/** The lightness that `MEASURED_LIGHTNESS` maps to, and the limits of the chroma. */
const MATERIAL_RANGES: Record<RecoloredMaterialName, { lightness: Range; chroma: Range }> = {
  wall: { lightness: [0.66, 0.96], chroma: [0.024, 0.095] },
  floor: { lightness: [0.64, 0.9], chroma: [0.014, 0.085] },
  wood: { lightness: [0.58, 0.86], chroma: [0.02, 0.11] },
  accent: { lightness: [0.6, 0.78], chroma: [0.085, 0.135] },
  fabric: { lightness: [0.74, 0.85], chroma: [0.07, 0.11] },
};
const HUES = { tan: 58, cream: 75, straw: 80, sage: 150, slate: 265 };
const MAX_GREY_CHROMA = 0.014;
const CHROMA_GAIN = 1.4;
/** A light orange wall of more chroma has the color of the avatar's skin. */
const MAX_SKIN_HUE_CHROMA = 0.045;
const VIVID_WALL_CHROMA = 0.06;
const SIMILAR_HUE_DISTANCE = 38;
const MIN_WALL_FLOOR_CONTRAST = 0.07;
const MAX_FLOOR_LIGHTNESS_GAIN = 0.04;

const isBetween = (value: number, start: number, end: number): boolean =>
  value >= start && value < end;

function mapLightness(color: Oklch, materialName: RecoloredMaterialName): number {
  const [darkest, lightest] = MEASURED_LIGHTNESS;
  const { lightness } = MATERIAL_RANGES[materialName];
  const fraction = clampValue((color.l - darkest) / (lightest - darkest), 0, 1);
  const value = interpolateLinear(...lightness, fraction);
  if (materialName !== 'wall') return value;
  // A vivid wall, such as brick, turns pink when it is lightened as far as a neutral one.
  return Math.max(value - 2 * clampValue(color.c - 0.025, 0, 0.04), lightness[0]);
}

/** Replaces the hues that look unfinished or muddy in pixel art: grey, dark yellow and olive. */
function avoidDullHue({ l, c, h }: Oklch, isWall: boolean): Pick<Oklch, 'l' | 'h'> {
  const raiseWallLightness = (value: number): number =>
    isWall ? Math.max(value, value / 2 + 0.47) : value;
  if (c < MAX_GREY_CHROMA) {
    const isCool = c > 0.005 && isBetween(h, 170, 320);
    return {
      l: raiseWallLightness(l),
      h: isCool || raiseWallLightness(l) < 0.76 ? HUES.slate : HUES.cream,
    };
  }
  if (c > 0.09 && isBetween(h, 78, 118)) return { l: raiseWallLightness(Math.max(l, 0.83)), h };
  if (isBetween(h, 60, 118)) {
    return { l: raiseWallLightness(l), h: rotateHue(h, l > 0.85 ? HUES.straw : HUES.tan, 30) };
  }
  return isWall && isBetween(h, 118, HUES.sage) ? { l: Math.max(l, 0.84), h: HUES.sage } : { l, h };
}

function harmonizeColor(color: Oklch, materialName: RecoloredMaterialName): Oklch {
  const isWall = materialName === 'wall';
  const { l, h } = avoidDullHue({ ...color, l: mapLightness(color, materialName) }, isWall);
  const chroma = (color.c * CHROMA_GAIN * l) / Math.max(color.l, MEASURED_LIGHTNESS[0]);
  const c = clampValue(chroma, ...MATERIAL_RANGES[materialName].chroma);
  const hasSkinHue = isWall && l > 0.8 && isBetween(h, 35, 85);
  return { l, c: hasSkinHue ? Math.min(c, MAX_SKIN_HUE_CHROMA) : c, h };
}

/** An accent in a vivid wall's own hue would disappear in it, so it becomes the complement. */
function separateAccent(accent: Oklch, wall?: Oklch): Oklch {
  const isHidden =
    wall && wall.c > VIVID_WALL_CHROMA && getHueDistance(wall, accent) < SIMILAR_HUE_DISTANCE;
  return isHidden ? { l: 0.62, c: 0.075, h: (wall.h + 180) % 360 } : accent;
}

function separateFloor(floor: Oklch, maxLightness: number, wall?: Oklch): Oklch {
  const l = Math.min(floor.l, maxLightness);
  const isHidden =
    wall &&
    getHueDistance(wall, floor) < SIMILAR_HUE_DISTANCE &&
    Math.abs(wall.l - l) < MIN_WALL_FLOOR_CONTRAST;
  if (!isHidden) return { ...floor, l };
  return { ...floor, l: wall.l + (wall.l > 0.76 ? -1 : 1) * MIN_WALL_FLOOR_CONTRAST };
}

/**
 * Returns the base color of each material of `scene` that `measuredColors` replaces. A color keeps
 * its hue, and moves into the range of lightness and chroma that suits its material.
 */
export function harmonizeColors(measuredColors: SceneColors, scene: SceneDefinition): BaseColors {
  const colors: BaseColors = {};
  for (const materialName of RECOLORED_MATERIAL_NAMES) {
    const source = scene.colorSources[materialName];
    const hexColor = source && measuredColors[source];
    if (hexColor) colors[materialName] = harmonizeColor(parseOklch(hexColor), materialName);
  }
  const { wall = colors.wood, floor, accent } = colors;
  const ownFloor = scene.ramps.floor?.[BASE_TONE];
  const maxFloorLightness = ownFloor ? parseOklch(ownFloor).l + MAX_FLOOR_LIGHTNESS_GAIN : 1;
  return {
    ...colors,
    accent: accent && separateAccent(accent, wall),
    floor: floor && separateFloor(floor, maxFloorLightness, wall),
  };
}
