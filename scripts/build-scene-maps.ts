/**
 * Packs the material maps of assets/scenes/ into common/scenes/sceneMaps.json, which the app and
 * the server both bundle. Usage: npx tsx scripts/build-scene-maps.ts
 *
 * In a map, red is an index into the materials of sceneArt.json, green the tone (0 to 7), and blue
 * the lamp level (0 to 3), plus 4 in sunlight.
 */
import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'fflate';
import sharp from 'sharp';
import { SCENE_NAMES, type SceneName } from '../common/scenes/sceneConfig';

const OUTPUT_PATH = 'common/scenes/sceneMaps.json';
const MAX_SHADE_COUNT = 256;

/** Returns the number of distinct pixel values, those values, and an index per pixel, deflated. */
async function packMap(name: SceneName): Promise<string> {
  const pixels = await sharp(`assets/scenes/${name}.materials.png`).raw().toBuffer();
  const values = Array.from({ length: pixels.length / 3 }, (_, index) =>
    pixels.readUIntBE(index * 3, 3),
  );
  const shades = [...new Set(values)];
  if (shades.length >= MAX_SHADE_COUNT) {
    throw new Error(`${name} has ${shades.length} shades, expected below ${MAX_SHADE_COUNT}`);
  }
  const bytes = Uint8Array.from([
    shades.length,
    ...shades.flatMap((shade) => [shade >> 16, shade >> 8, shade]),
    ...values.map((value) => shades.indexOf(value)),
  ]);
  return Buffer.from(deflateSync(bytes, { level: 9 })).toString('base64');
}

async function buildSceneMaps(): Promise<void> {
  const entries = await Promise.all(SCENE_NAMES.map(async (name) => [name, await packMap(name)]));
  await writeFile(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}

void buildSceneMaps();
