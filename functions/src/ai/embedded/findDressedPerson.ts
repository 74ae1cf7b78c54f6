import { range, sum } from 'd3-array';
import { joinRegions, type Region } from '../image/masks';
import type { RgbImage } from '../image/rgbImage';
import type { ParserLabel } from '../models/modelClasses';
import { predictForeground } from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import { classifyRegion, findForegroundRegions, isPerson } from './findSubjects';
import { parsePerson, type ParsedPerson } from './parsePerson';

const CLOTHING_LABELS: ParserLabel[] = ['top', 'outer', 'dress', 'pants', 'skirt'];
/** A smaller person is too distant to read. */
const MIN_IMAGE_FRACTION = 0.01;
const MAX_SUBJECT_COUNT = 2;
const MAX_OTHER_PROBABILITY = 0.5;

/**
 * The parser finds doubtful hair and clothes on pets and furniture too. A person has a certain
 * face, or, when a phone or the photo's edge hides that, certain skin beside certain clothes.
 */
export function isDressedPerson({ parts, area, measureScores }: ParsedPerson): boolean {
  const hasPart = (labels: ParserLabel[], minFraction: number, minScore: number): boolean => {
    const region = labels.flatMap((label) => parts[label]);
    const scores = measureScores(region).parts;
    return region.length > minFraction * area && sum(labels, (label) => scores[label]) > minScore;
  };
  return hasPart(['face'], 0.005, 0.83)
    ? hasPart(CLOTHING_LABELS, 0.2, 0.7)
    : hasPart(['skin'], 0.01, 0.75) && hasPart(CLOTHING_LABELS, 0.3, 0.91);
}

/** Resolves to the most prominent dressed person in `image`, or to null. */
export async function findDressedPerson(
  models: VisionModels,
  image: RgbImage,
): Promise<ParsedPerson | null> {
  const pixelCount = image.width * image.height;
  const subjects = findForegroundRegions(await predictForeground(models, image));
  // A mirror or a wardrobe can be more salient than the person, so the whole photo comes last.
  const candidates: Region[] = [...subjects.slice(0, MAX_SUBJECT_COUNT), range(pixelCount)];
  for (const candidate of candidates) {
    const person = await parsePerson(models, image, candidate);
    if (person.area < MIN_IMAGE_FRACTION * pixelCount) continue;
    // The classifier knows pets, toys and hooded people, but no headless ones.
    const subject = await classifyRegion(models, image, joinRegions(Object.values(person.parts)));
    const isObject = subject.probabilities.other > MAX_OTHER_PROBABILITY;
    if (isPerson(subject) || (!isObject && isDressedPerson(person))) return person;
  }
  return null;
}
