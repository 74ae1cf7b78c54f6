/**
 * Enlarges the pixel art in assets/sources/ into assets/illustrations/, and derives the Android
 * and splash icons from assets/icon.png. Usage: npx tsx scripts/build-illustrations.ts
 */
import { readdir } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

const SOURCE_DIRECTORY = 'assets/sources';
const OUTPUT_DIRECTORY = 'assets/illustrations';

/** Phones blur enlarged images, so the output covers the largest use: scale 4 at density 3. */
const SCALE_FACTOR = 12;

/** A stage gains this many columns on each side, so that it fills a wide phone at scale 2. */
const STAGE_MARGIN_WIDTH = 40;
/** The outer columns of a stage, which contain only wall and floor. */
const STAGE_EDGE_WIDTH = 20;

const ICON_SIZE = 1024;
/** Android masks an adaptive icon to the central two thirds of its foreground. */
const ADAPTIVE_ICON_PADDING = 192;

async function widenStage(sourcePath: string): Promise<Buffer> {
  const { width, height } = await sharp(sourcePath).metadata();
  const mirrorEdge = (left: number, side: 'left' | 'right'): Promise<Buffer> =>
    sharp(sourcePath)
      .extract({ left, top: 0, width: STAGE_EDGE_WIDTH, height })
      .extend({ [side]: STAGE_MARGIN_WIDTH, extendWith: 'mirror' })
      .toBuffer();
  return sharp(sourcePath)
    .extend({ left: STAGE_MARGIN_WIDTH, right: STAGE_MARGIN_WIDTH })
    .composite([
      { input: await mirrorEdge(0, 'left'), gravity: 'west' },
      { input: await mirrorEdge(width - STAGE_EDGE_WIDTH, 'right'), gravity: 'east' },
    ])
    .toBuffer();
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await image.png({ palette: true, dither: 0, compressionLevel: 9 }).toFile(outputPath);
}

async function buildIllustration(fileName: string): Promise<void> {
  const sourcePath = `${SOURCE_DIRECTORY}/${fileName}`;
  const isStageBackground = fileName.startsWith('stage-') && fileName !== 'stage-props.png';
  const image = sharp(isStageBackground ? await widenStage(sourcePath) : sourcePath);
  const { width } = await image.metadata();
  await writePng(
    image.resize({ width: width * SCALE_FACTOR, kernel: 'nearest' }),
    `${OUTPUT_DIRECTORY}/${fileName}`,
  );
}

async function buildIcons(): Promise<void> {
  const padding = ADAPTIVE_ICON_PADDING;
  await writePng(
    sharp('assets/icon.png')
      .resize({ width: ICON_SIZE - 2 * padding, kernel: 'nearest' })
      .extend({ top: padding, bottom: padding, left: padding, right: padding, extendWith: 'copy' }),
    'assets/adaptive-icon.png',
  );
  const cornerMask = Buffer.from(
    `<svg width="${ICON_SIZE}" height="${ICON_SIZE}"><rect width="100%" height="100%" rx="22%"/></svg>`,
  );
  await writePng(
    sharp('assets/icon.png').composite([{ input: cornerMask, blend: 'dest-in' }]),
    'assets/splash-icon.png',
  );
}

async function buildAssets(): Promise<void> {
  const fileNames = await readdir(SOURCE_DIRECTORY);
  await Promise.all([...fileNames.map(buildIllustration), buildIcons()]);
}

void buildAssets();
