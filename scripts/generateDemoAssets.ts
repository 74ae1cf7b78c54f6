import { mkdir, writeFile } from 'node:fs/promises';
import { DEMO_OUTFITS, getDemoSpriteConfig } from '../dev/demo/demoOutfits';
import { renderSpritePng } from '../functions/src/ai/render/renderSpritePng';
import { generateDemoSnaps } from './generateDemoSnaps';

const OUTFIT_DIRECTORY = 'dev/demo/generated/outfits';

/** Draws the demo outfits and snaps with the server's renderer, for Metro to bundle into the dev entry. */
export async function generateDemoAssets(): Promise<void> {
  await mkdir(OUTFIT_DIRECTORY, { recursive: true });
  await Promise.all(
    DEMO_OUTFITS.map(async (outfit) => {
      const png = await renderSpritePng(getDemoSpriteConfig(outfit));
      await writeFile(`${OUTFIT_DIRECTORY}/${outfit.id}.png`, png);
    }),
  );
  await generateDemoSnaps();
}
