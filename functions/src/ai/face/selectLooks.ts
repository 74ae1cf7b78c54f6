import { LOOK_COUNT } from '../../../../common/aiJobs';
import { AppError } from '../../../../common/errors';
import { renderSprite } from '../../../../common/sprite/renderSprite';
import type { AvatarTraits } from '../../../../common/sprite/schemas';
import { applyCorrections } from '../../../../common/traitCorrections';
import type { AvatarRequest } from '../AiProvider';
import { iterateVariations, varyEyes } from './lookVariations';

/** Two pixels differ when a channel differs by this much. */
const MIN_CHANNEL_DIFFERENCE = 32;
/** Differing pixels between two sprites: enough to notice, and enough to notice at a glance. */
const NOTICEABLE_PIXEL_COUNT = 24;
const DISTINCT_PIXEL_COUNT = 190;
/** Bounds the time for a request that has rejected nearly everything. */
const MAX_CANDIDATE_COUNT = 600;

function hasDifferingPixels(first: Uint8Array, second: Uint8Array, minPixelCount: number): boolean {
  let pixelCount = 0;
  for (let offset = 0; offset < first.length; offset++) {
    if (Math.abs(first[offset] - second[offset]) < MIN_CHANNEL_DIFFERENCE) continue;
    if (++pixelCount === minPixelCount) return true;
    // Skips the remaining channels of this pixel.
    offset |= 3;
  }
  return false;
}

/**
 * Returns `LOOK_COUNT` looks with the request's corrections: the first of `likelyLooks`, then of
 * their variations, that differ at a glance from each other and from every rejected look.
 */
export function selectLooks(
  likelyLooks: AvatarTraits[],
  { bodyShape, rejectedTraits, corrections }: Omit<AvatarRequest, 'photo'>,
): AvatarTraits[] {
  const renderPixels = (avatarTraits: AvatarTraits): Uint8Array =>
    renderSprite({ avatarTraits, bodyShape, pose: 'stand', expression: 'smile', garments: [] })
      .data;
  const candidates = likelyLooks.map((look) =>
    corrections ? applyCorrections(look, corrections) : look,
  );
  const fixedNames = corrections?.names ?? [];
  const shownSprites = rejectedTraits.map(renderPixels);
  const looks: AvatarTraits[] = [];

  function addDistinctLooks(source: Iterable<AvatarTraits>, minPixelCount: number): void {
    let candidateCount = 0;
    for (const candidate of source) {
      if (looks.length === LOOK_COUNT || candidateCount++ === MAX_CANDIDATE_COUNT) return;
      const look = varyEyes(candidate, looks.length, fixedNames);
      const sprite = renderPixels(look);
      if (shownSprites.every((shown) => hasDifferingPixels(sprite, shown, minPixelCount))) {
        looks.push(look);
        shownSprites.push(sprite);
      }
    }
  }

  // A new photo's likeliest look may differ from an earlier result by as little as its glasses.
  if (!corrections) addDistinctLooks(candidates.slice(0, 1), NOTICEABLE_PIXEL_COUNT);
  for (const minPixelCount of [DISTINCT_PIXEL_COUNT, NOTICEABLE_PIXEL_COUNT]) {
    addDistinctLooks(candidates, minPixelCount);
    if (looks.length < LOOK_COUNT) {
      addDistinctLooks(iterateVariations(candidates[0], fixedNames), minPixelCount);
    }
  }
  if (looks.length < LOOK_COUNT) {
    const message = `${looks.length} looks differ from all ${rejectedTraits.length} rejectedTraits`;
    throw new AppError('aiFailed', message);
  }
  return looks;
}
