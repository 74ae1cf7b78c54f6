import sharp from 'sharp';

const GAP_PX = 24;
const SHEET_WIDTH_PX = 2000;

/** Joins `images` from left to right into the PNG file `outputPath`. */
export async function writeContactSheet(images: Buffer[], outputPath: string): Promise<void> {
  const sizes = await Promise.all(images.map((image) => sharp(image).metadata()));
  let width = GAP_PX;
  const layers = images.map((input, index) => {
    const left = width;
    width += sizes[index].width + GAP_PX;
    return { input, left, top: GAP_PX };
  });
  const height = Math.max(...sizes.map((size) => size.height)) + 2 * GAP_PX;
  // sharp resizes before it composites, so the two steps need separate pipelines.
  const pixels = await sharp({ create: { width, height, channels: 4, background: '#808080' } })
    .composite(layers)
    .raw()
    .toBuffer();
  await sharp(pixels, { raw: { width, height, channels: 4 } })
    .resize(SHEET_WIDTH_PX)
    .toFile(outputPath);
}
