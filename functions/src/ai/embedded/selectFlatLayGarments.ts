import { isPerson, type Subject } from './findSubjects';
import type { Region } from './masks';
import { FLAT_LAY_LABELS, selectBestLabel, type GarmentLabel } from './modelClasses';

const OTHER_THRESHOLD = 0.2;

export interface GarmentRegion {
  label: GarmentLabel;
  region: Region;
}

export function selectFlatLayGarments(subjects: Subject[]): GarmentRegion[] {
  const garments = subjects
    .filter((subject) => !isPerson(subject) && subject.probabilities.other <= OTHER_THRESHOLD)
    .map(({ region, probabilities }) => ({
      region,
      label: selectBestLabel(probabilities, FLAT_LAY_LABELS),
    }));
  const shoes = garments.filter(({ label }) => label === 'shoes');
  if (shoes.length < 2) return garments;
  return [
    ...garments.filter(({ label }) => label !== 'shoes'),
    { label: 'shoes', region: shoes.flatMap(({ region }) => region) },
  ];
}
