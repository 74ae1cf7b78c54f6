import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OutfitSlots } from '../../../hooks/dressUp/useOutfitSlots';
import { useItems } from '../../../hooks/useRecords';
import { RAIL_SECTIONS, type RailSection } from '../../../utils/dressUp/railSections';
import { GarmentRail } from './GarmentRail';
import { PostureControls } from './PostureControls';
import { SectionChips } from './SectionChips';
import { SketchStage } from './SketchStage';
import { StageButton } from './StageButton';
import { WornItemColumn } from './WornItemColumn';

interface OutfitComposerProps {
  /** The result of `useOutfitSlots`. */
  slots: OutfitSlots;
  /** Adds Shuffle to the stage, and a lock to each worn item of the rail. */
  onShuffle?: () => void;
  /** Adds a button to an empty rail. */
  onAddItem?: () => void;
  /** Stops the avatar's idle motion. */
  isPaused?: boolean;
}

/**
 * The live sketch over the garment rail. Put it directly in a scrollable `Screen` or `Sheet`. It
 * uses no navigation hook, because sheets render outside the navigation container.
 */
export const OutfitComposer: React.FC<OutfitComposerProps> = ({
  slots,
  onShuffle,
  onAddItem,
  isPaused = false,
}) => {
  const [section, setSection] = useState<RailSection>('top');
  const tops = useItems().records.filter((item) => item.category === 'top' && !item.isArchived);
  const sections = RAIL_SECTIONS.filter((option) => option !== 'undershirt' || tops.length > 1);

  return (
    <>
      <SketchStage slots={slots} isPaused={isPaused}>
        <WornItemColumn slots={slots} section={section} onSectionChange={setSection} />
        <View style={styles.controls}>
          <View style={styles.postureControls}>
            <PostureControls
              posture={slots.posture}
              items={slots.items}
              onChange={slots.setPosture}
            />
          </View>
          {onShuffle && <StageButton icon="shuffle" label="Shuffle" onPress={onShuffle} />}
        </View>
      </SketchStage>
      <View style={styles.picker}>
        <SectionChips sections={sections} value={section} onChange={setSection} />
        <GarmentRail
          slots={slots}
          section={section}
          hasLocks={onShuffle !== undefined}
          onAddItem={onAddItem}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: 8,
    right: 8,
    bottom: 8,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  postureControls: { alignItems: 'flex-end', gap: 8 },
  picker: { gap: 6, marginTop: -4 },
});
