import { useState } from 'react';
import { adaptAppearance } from '../../common/sprite/appearanceOptions';
import { createItemStore } from '../../stores/recordStores';
import type { Item } from '../../types/records';
import { applyPixelLook, getPixelLook, type PixelLook } from '../../utils/dressUp/pixelLook';
import { useSession } from '../useSession';

interface PixelLookDraft {
  look: PixelLook;
  /** The look when the screen opened. */
  originalLook: PixelLook;
  isChanged: boolean;
  setLook: (look: PixelLook) => void;
  saveLook: () => Promise<void>;
}

export function usePixelLook(item: Item): PixelLookDraft {
  const itemStore = useSession().getStore(createItemStore);
  const [originalLook] = useState(() => getPixelLook(item));
  const [look, setLook] = useState(originalLook);

  return {
    look,
    originalLook,
    // `adaptAppearance` gives both appearances the same key order.
    isChanged: JSON.stringify(look.appearance) !== JSON.stringify(originalLook.appearance),
    setLook: ({ appearance, hiddenPattern }) =>
      setLook({ appearance: adaptAppearance(appearance, item.category), hiddenPattern }),
    saveLook: () =>
      itemStore.updateRecord(item.id, (storedItem) => applyPixelLook(storedItem, look)),
  };
}
