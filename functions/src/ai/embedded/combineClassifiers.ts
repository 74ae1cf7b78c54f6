import { sum } from 'd3-array';
import { CLASSIFIER_LABELS, type ClassifierLabel } from '../models/modelClasses';
import type { VisionModel, VisionModels } from '../models/visionModels';

/** The object classifier's share of the combined probabilities. */
const OBJECT_CLASSIFIER_WEIGHT = 0.7;
/** The object classifier trains on few hats and bags, and underrates them against 'other'. */
const PRIOR_BY_LABEL: Partial<Record<ClassifierLabel, number>> = { hat: 3, bag: 2 };
const OBJECT_CLASSIFIER_LABELS: ClassifierLabel[] = ['bag', 'person', 'other'];

function isGarmentType(labelIndex: number): boolean {
  return !OBJECT_CLASSIFIER_LABELS.includes(CLASSIFIER_LABELS[labelIndex]);
}

function sumGarmentTypes(probabilities: Float32Array): number {
  return sum(probabilities.filter((_, labelIndex) => isGarmentType(labelIndex)));
}

/**
 * Both outputs decide between garment, bag, person and other. `garmentOutput` alone divides the
 * probability of a garment among its types, which it tells apart better.
 */
function combineOutputs(garmentOutput: Float32Array, objectOutput: Float32Array): Float32Array {
  const objectScores = objectOutput.map(
    (probability, labelIndex) => probability * (PRIOR_BY_LABEL[CLASSIFIER_LABELS[labelIndex]] ?? 1),
  );
  const objectScoreSum = sum(objectScores);
  const average = garmentOutput.map(
    (probability, labelIndex) =>
      (1 - OBJECT_CLASSIFIER_WEIGHT) * probability +
      (OBJECT_CLASSIFIER_WEIGHT * objectScores[labelIndex]) / objectScoreSum,
  );
  const typeScale = sumGarmentTypes(average) / sumGarmentTypes(garmentOutput);
  return average.map((probability, labelIndex) =>
    isGarmentType(labelIndex) ? garmentOutput[labelIndex] * typeScale : probability,
  );
}

/** Returns `models` with a `classifier` that also consults `objectClassifier`. */
export function combineClassifiers(models: VisionModels): VisionModels {
  const classifier: VisionModel = async (input, size) =>
    combineOutputs(
      await models.classifier(input, size),
      await models.objectClassifier(input, size),
    );
  return { ...models, classifier };
}
