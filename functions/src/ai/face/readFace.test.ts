import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { mean } from 'd3-array';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createVisionModels } from '../models/visionModels';
import { readFace } from './readFace';

const models = createVisionModels({ modelsDirectory: path.join(__dirname, '../../../models') });

async function readCanvas(degrees: number) {
  const photo = await readFile(path.join(__dirname, '../../../../dev/demo/assets/photos/face.jpg'));
  const reading = await readFace(models, await sharp(photo).rotate(degrees).toBuffer());
  return reading!.canvas.data;
}

it('turns an inverted portrait upright', async () => {
  const [upright, inverted] = [await readCanvas(0), await readCanvas(180)];

  expect(mean(upright, (value, index) => Math.abs(value - inverted[index]))).toBeLessThan(5);
});
