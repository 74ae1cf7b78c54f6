import type { GarmentAppearance } from '../../../../common/sprite/schemas';

/** The cut of a garment, without its colours. */
export type GarmentShape = Pick<GarmentAppearance, 'silhouette' | 'sleeveLength' | 'hemLength'>;
