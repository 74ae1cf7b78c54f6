import { mkdir, readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { getTimeOfDay } from '../common/scenes/sceneConfig';
import { getDemoGarment } from '../dev/demo/demoGarments';
import { getDemoSpriteConfig } from '../dev/demo/demoOutfits';
import { DEMO_SNAPS, type DemoSnap } from '../dev/demo/demoSnaps';
import { createConfiguredBackend } from '../functions/src/ai/createConfiguredBackend';
import type { PlaceReading } from '../functions/src/ai/film/PlaceReading';
import { renderDrawnFilm } from '../functions/src/ai/render/renderFilm';

const OUTPUT_DIRECTORY = 'dev/demo/generated';
const FILM_PHOTO_PATH = 'dev/demo/assets/photos/full-body.jpg';
/** Alternates rooms and outdoor scenes, which a ranking lists apart. */
const SCENE_STRIDE = 6;
const THUMBNAIL_WIDTH_PX = 480;
const PHOTO_CANVAS = { width: 960, height: 1280, channels: 3, background: '#E3D2B4' } as const;
/** Where a photo's garments lie, in the order of the outfit's items. */
const GARMENT_BOXES = [
  { left: 30, top: 50, width: 560, height: 580 },
  { left: 420, top: 470, width: 510, height: 660 },
  { left: 40, top: 700, width: 380, height: 480 },
  { left: 610, top: 90, width: 310, height: 350 },
];

async function readDemoPlace(): Promise<PlaceReading> {
  const backend = createConfiguredBackend({ environment: {}, modelsDirectory: 'functions/models' });
  return backend.readPlace(await readFile(FILM_PHOTO_PATH), new AbortController().signal);
}

/** The latest film keeps the nearest scene, and each older one switches to another. */
function renderFilm(snap: DemoSnap, { sceneNames, colors }: PlaceReading): Promise<Buffer> {
  const name = sceneNames[(DEMO_SNAPS.indexOf(snap) * SCENE_STRIDE) % sceneNames.length];
  const scene = { name, colors, timeOfDay: getTimeOfDay(snap.hour) };
  return renderDrawnFilm(scene, getDemoSpriteConfig(snap.outfit));
}

async function renderPhoto({ outfit }: DemoSnap): Promise<Buffer> {
  const layers = await Promise.all(
    outfit.itemIds.slice(0, GARMENT_BOXES.length).map(async (itemId, index) => {
      const { left, top, width, height } = GARMENT_BOXES[index];
      const input = await sharp(`dev/demo/assets/garments/${getDemoGarment(itemId).file}`)
        .resize(width, height, { fit: 'contain', background: 'transparent' })
        .png({ compressionLevel: 0 })
        .toBuffer();
      return { input, left, top };
    }),
  );
  return sharp({ create: PHOTO_CANVAS }).composite(layers).jpeg().toBuffer();
}

/** Writes each demo snap's image and thumbnail, for Metro to bundle into the dev entry. */
export async function generateDemoSnaps(): Promise<void> {
  await mkdir(`${OUTPUT_DIRECTORY}/snaps`, { recursive: true });
  const reading = await readDemoPlace();
  await Promise.all(
    DEMO_SNAPS.map(async (snap) => {
      const image = await (snap.isFilm ? renderFilm(snap, reading) : renderPhoto(snap));
      await writeFile(`${OUTPUT_DIRECTORY}/${snap.mediaPath}`, image);
      await sharp(image)
        .resize({ width: THUMBNAIL_WIDTH_PX, kernel: snap.isFilm ? 'nearest' : 'lanczos3' })
        .toFile(`${OUTPUT_DIRECTORY}/${snap.thumbnailPath}`);
    }),
  );
}
