import { describe, expect, it, vi } from 'vitest';
import { createTestImage } from '../../../../tests/support/server/createTestImage';
import { confirmForeground } from './confirmForeground';

describe('confirmForeground', () => {
  const image = createTestImage(10, 10, () => '#223355');
  const createUniformMask = (value: number) => ({
    width: 10,
    height: 10,
    data: new Uint8Array(100).fill(value),
  });
  const createModels = (paddedProbability: number) => ({
    foreground: vi.fn(async () => new Float32Array(320 * 320).fill(paddedProbability)),
    classifier: vi.fn(),
    objectClassifier: vi.fn(),
    parser: vi.fn(),
    faceDetector: vi.fn(),
    placeClassifier: vi.fn(),
    faceTraits: vi.fn(),
  });

  it('does not run the model again for a clear mask', async () => {
    const models = createModels(1);

    await confirmForeground(models, image, createUniformMask(255));

    expect(models.foreground).not.toHaveBeenCalled();
  });

  it("runs the model again when the garment's colour continues outside a clear mask", async () => {
    const models = createModels(1);
    const garmentImage = createTestImage(20, 20, (_, y) => (y < 7 ? '#223355' : '#cc2211'));
    const data = new Uint8Array(20 * 20).fill(255, 0, 5 * 20);

    await confirmForeground(models, garmentImage, { width: 20, height: 20, data });

    expect(models.foreground).toHaveBeenCalledOnce();
  });

  it('replaces an undecided mask with a clear padded view', async () => {
    const { data } = await confirmForeground(createModels(1), image, createUniformMask(60));

    expect(new Set(data)).toEqual(new Set([255]));
  });

  it('keeps a garment that the padded view overlooks', async () => {
    const foreground = createUniformMask(200);

    expect(await confirmForeground(createModels(0), image, foreground)).toBe(foreground);
  });

  it('uses a padded view that fills the frame when the first view holds only a print', async () => {
    const foreground = createUniformMask(0);
    foreground.data.fill(200, 0, 30);

    const { data } = await confirmForeground(createModels(1), image, foreground);

    expect(new Set(data)).toEqual(new Set([255]));
  });

  it('blends two undecided masks', async () => {
    const { data } = await confirmForeground(createModels(0.6), image, createUniformMask(60));

    expect(new Set(data)).toEqual(new Set([91]));
  });
});
