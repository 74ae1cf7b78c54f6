import type { GarmentAppearance } from '../../../../common/sprite/schemas';

/** The colours and the pattern of a garment, without its shape. */
export type Fabric = Pick<
  GarmentAppearance,
  'baseColor' | 'accentColor' | 'sleeveColor' | 'pattern'
>;
