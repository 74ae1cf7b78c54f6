import type { Box } from '../../../common/aiJobs';
import type { AvatarTraits, GarmentAppearance, WornGarment } from '../../../common/sprite/schemas';
import type { ExtractedGarment, GarmentImage } from './AiProvider';
import type { PlaceReading } from './film/PlaceReading';

export type GarmentDetection = Pick<ExtractedGarment, 'category' | 'box' | 'appearance'>;

/** Reads photos. `createAiProvider` turns what a backend reads into pictures. */
export interface InferenceBackend {
  /** Resolves to an empty list when the photo shows no clothing. */
  extractGarments(photo: Buffer, signal: AbortSignal): Promise<ExtractedGarment[]>;
  /** Cuts out the item that the user marked with `box`, even if it does not look like clothing. */
  extractMarkedGarment(photo: Buffer, box: Box, signal: AbortSignal): Promise<ExtractedGarment>;
  /**
   * Resolves to what the main person wears, an undershirt before its top.
   * Resolves to null when the photo shows nobody.
   */
  detectOutfit(photo: Buffer, signal: AbortSignal): Promise<WornGarment[] | null>;
  /** Resolves to one appearance per entry of `garments`, in order. Images may have a background. */
  describeGarments(garments: GarmentImage[], signal: AbortSignal): Promise<GarmentAppearance[]>;
  /** Resolves to looks that resemble the face, the likeliest first; to none without a face. */
  describeFace(photo: Buffer, signal: AbortSignal): Promise<AvatarTraits[]>;
  readPlace(photo: Buffer, signal: AbortSignal): Promise<PlaceReading>;
}
