import { expect, it, vi } from 'vitest';
import { CLASSIFIER_LABELS, selectBestLabel } from '../models/modelClasses';
import type { Probabilities } from '../models/runModels';
import { combineClassifiers } from './combineClassifiers';

const createModel = (probabilities: Partial<Probabilities>) => async () =>
  Float32Array.from(CLASSIFIER_LABELS, (label) => probabilities[label] ?? 0);

async function predictLabel(garment: Partial<Probabilities>, object: Partial<Probabilities>) {
  const { classifier } = combineClassifiers({
    foreground: vi.fn(),
    parser: vi.fn(),
    faceDetector: vi.fn(),
    placeClassifier: vi.fn(),
    faceTraits: vi.fn(),
    classifier: createModel(garment),
    objectClassifier: createModel(object),
  });
  const output = await classifier(new Float32Array(3), { width: 1, height: 1 });
  const entries = CLASSIFIER_LABELS.map((label, index) => [label, output[index]]);
  return selectBestLabel(Object.fromEntries(entries), CLASSIFIER_LABELS);
}

it.each(['other', 'bag'])("follows the object classifier's label %s", async (label) => {
  expect(await predictLabel({ shoes: 1 }, { [label]: 1 })).toBe(label);
});

it("takes a garment's type from the garment classifier", async () => {
  expect(await predictLabel({ shirt: 0.6, outwear: 0.4 }, { outwear: 1 })).toBe('shirt');
});
