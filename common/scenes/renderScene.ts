import type { RgbaImage } from '../rgbaImage';
import type { Rgb } from '../sprite/colorRamps';
import { memoize } from '../sprite/memoize';
import { applyLighting } from './applyLighting';
import { createToneRamp } from './createToneRamp';
import { harmonizeColors } from './harmonizeColors';
import { parseRgb } from './oklch';
import { isIndoorScene, SCENE_HEIGHT, SCENE_WIDTH, type SceneConfig } from './sceneConfig';
import { getSceneMap, SCENE_DEFINITIONS, type Shade } from './sceneLibrary';

const getToneRamp = memoize(createToneRamp);

/** Renders a drawn scene as an opaque image of `SCENE_WIDTH` by `SCENE_HEIGHT`. */
export function renderScene({ name, timeOfDay, colors = {} }: SceneConfig): RgbaImage {
  const scene = SCENE_DEFINITIONS[name];
  const baseColors = harmonizeColors(colors, scene);
  const isIndoor = isIndoorScene(name);

  function resolveShade(shade: Shade): Rgb {
    const { material, tone } = shade;
    const timedRamp = material.rampsByTime?.[timeOfDay];
    if (timedRamp) return parseRgb(timedRamp[tone]);
    const baseColor = baseColors[material.name];
    const color = baseColor
      ? getToneRamp(baseColor)[tone]
      : parseRgb((scene.ramps[material.name] ?? material.ramp)[tone]);
    return applyLighting(color, shade, timeOfDay, isIndoor);
  }

  const { shades, shadeIndexes } = getSceneMap(name);
  const paletteBytes = Uint8Array.from(shades.flatMap((shade) => [...resolveShade(shade), 255]));
  const palette = new Uint32Array(paletteBytes.buffer);
  const pixels = new Uint32Array(shadeIndexes.length);
  for (let index = 0; index < pixels.length; index++) pixels[index] = palette[shadeIndexes[index]];
  return { width: SCENE_WIDTH, height: SCENE_HEIGHT, data: new Uint8Array(pixels.buffer) };
}
