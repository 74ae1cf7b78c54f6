import { hasSameTraits } from '../../common/traitCorrections';
import { redrawOutfit } from '../../stores/dressUp/saveOutfit';
import type { GeneratedOutfit } from '../../types/records';
import { hasSameBodyShape } from '../../utils/dressUp/hasSameBodyShape';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useCurrentAvatar } from '../useCurrentAvatar';
import { useSession } from '../useSession';

interface OutfitRedraw {
  /** True if the user has an avatar, and the picture shows another one. */
  isOutdated: boolean;
  redraw: AsyncAction<[]>;
}

/** Puts the current avatar into the clothes of a generated outfit, for free. */
export function useOutfitRedraw(outfit: GeneratedOutfit): OutfitRedraw {
  const session = useSession();
  const { avatar, avatarTraits, bodyShape } = useCurrentAvatar();
  const { spriteConfig } = outfit;
  const isCurrent =
    hasSameTraits(spriteConfig.avatarTraits, avatarTraits) &&
    hasSameBodyShape(spriteConfig.bodyShape, bodyShape);
  return {
    isOutdated: avatar !== null && !isCurrent,
    redraw: useAsyncAction(() =>
      redrawOutfit(session, outfit, { ...spriteConfig, avatarTraits, bodyShape }),
    ),
  };
}
