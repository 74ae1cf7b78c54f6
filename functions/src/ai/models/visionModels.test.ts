import { expect, it } from 'vitest';
import { createVisionModels, readVerifiedModel } from './visionModels';

it('refuses a model file with another hash', async () => {
  await expect(readVerifiedModel(__filename, '00ff')).rejects.toThrow('expected 00ff');
});

it('reads a model only on its first run', async () => {
  const models = createVisionModels({ modelsDirectory: 'missing-directory' });

  const run = models.classifier(new Float32Array(3), { width: 1, height: 1 });

  await expect(run).rejects.toThrow('garment-backbone.onnx');
});
