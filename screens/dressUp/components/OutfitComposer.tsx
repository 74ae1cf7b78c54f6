import React, { useState } from 'react';
import type { WornGarment } from '../../../common/sprite/schemas';
import { Sheet } from '../../../components/Sheet';
import { SpriteView } from '../../../components/SpriteView';
import type { OutfitSlots } from '../../../hooks/dressUp/useOutfitSlots';
import type { Item } from '../../../types/records';
import type { Slot } from '../../../utils/dressUp/outfitSlots';
import { FigurePickers } from './FigurePickers';
import { FittedStage } from './FittedStage';
import { SlotColumn } from './SlotColumn';
import { SlotPicker } from './SlotPicker';

const PICKER_TITLES: Record<Slot, string> = {
  top: 'Pick a top',
  bottom: 'Pick a bottom',
  shoes: 'Pick shoes',
  outer: 'Pick an outer layer',
  bag: 'Pick a bag',
  accessory: 'Pick an accessory',
};

interface OutfitComposerProps {
  /** The result of `useOutfitSlots`. */
  slots: OutfitSlots;
  /** What the avatar on the stage wears; by default its base clothes. */
  garments?: WornGarment[];
  /** Shows a Shuffle lock on each filled slot. */
  hasLocks?: boolean;
  /** Adds a button to an empty picker. It is called after the picker has closed. */
  onAddItem?: () => void;
  /** An overlay on the stage. */
  children?: React.ReactNode;
}

/**
 * The stage with its six slots, and the pose and expression pickers. Put it directly in a
 * scrollable `Screen`, whose free height the stage takes.
 */
export const OutfitComposer: React.FC<OutfitComposerProps> = ({
  slots,
  garments = [],
  hasLocks = false,
  onAddItem,
  children,
}) => {
  const [openSlot, setOpenSlot] = useState<Slot | null>(null);
  const closePicker = (): void => setOpenSlot(null);

  const handleSelect = (slot: Slot, item: Item | null): void => {
    closePicker();
    if (item) slots.wearItem(item);
    else slots.clearSlot(slot);
  };
  const handleAddItem = (): void => {
    closePicker();
    onAddItem?.();
  };
  const renderOverlay = (scale: number): React.ReactNode => {
    const columnProps = { slots, hasLocks, isCompact: scale < 3, onSlotPress: setOpenSlot };
    return (
      <>
        <SlotColumn side="left" {...columnProps} />
        <SlotColumn side="right" {...columnProps} />
        {children}
      </>
    );
  };

  return (
    <>
      <FittedStage
        maxScale={3}
        renderSprite={(scale) => (
          <SpriteView label="Your avatar" config={{ ...slots.figure, garments }} scale={scale} />
        )}
        renderOverlay={renderOverlay}
      />
      <FigurePickers slots={slots} />
      {openSlot && (
        <Sheet
          isVisible
          hasTitleBar
          layout="list"
          label={PICKER_TITLES[openSlot]}
          onClose={closePicker}
        >
          <SlotPicker
            slot={openSlot}
            selectedItem={slots.itemsBySlot[openSlot]}
            onSelect={(item) => handleSelect(openSlot, item)}
            onAddItem={onAddItem && handleAddItem}
          />
        </Sheet>
      )}
    </>
  );
};
