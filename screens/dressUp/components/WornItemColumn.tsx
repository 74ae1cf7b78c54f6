import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { ItemTile } from '../../../components/ItemTile';
import { PressableScale } from '../../../components/PressableScale';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import { MIN_TOUCH_TARGET, THEMES, type Theme } from '../../../constants/theme';
import type { OutfitSlots } from '../../../hooks/dressUp/useOutfitSlots';
import { useFileUri } from '../../../hooks/useRecords';
import { getItemSection, type RailSection } from '../../../utils/dressUp/railSections';
import { useThemedStyles } from '../../../utils/theme';

interface WornItemColumnProps {
  slots: OutfitSlots;
  section: RailSection;
  onSectionChange: (section: RailSection) => void;
}

/** The worn items beside the avatar, from head to toe. Each opens its section of the rail. */
export const WornItemColumn: React.FC<WornItemColumnProps> = ({
  slots,
  section,
  onSectionChange,
}) => {
  const styles = useThemedStyles(createStyles);
  const getFileUri = useFileUri();
  return (
    <ScrollView
      nestedScrollEnabled
      showsVerticalScrollIndicator={false}
      style={styles.column}
      contentContainerStyle={styles.content}
    >
      {slots.items.map((item) => {
        const itemSection = getItemSection(item, slots.itemsBySlot);
        const slotLabel =
          itemSection === 'undershirt' ? 'Under' : CATEGORY_DETAILS[itemSection].label;
        return (
          <PressableScale
            key={item.id}
            aria-label={`${slotLabel}: ${item.name}`}
            haptic="selection"
            onPress={() => onSectionChange(itemSection)}
          >
            <ItemTile
              category={item.category}
              imageUri={getFileUri(item.thumbnailPath)}
              size={MIN_TOUCH_TARGET}
              style={[styles.tile, itemSection === section && styles.selectedTile]}
            />
            {slots.lockedItems.includes(item) && (
              <IconCircle icon="lock-closed" size={18} style={styles.lock} />
            )}
          </PressableScale>
        );
      })}
    </ScrollView>
  );
};

const createStyles = ({ colors, radii, shadow, spacing }: Theme) =>
  StyleSheet.create({
    column: { position: 'absolute', top: 36, bottom: 0, left: 0 },
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.sm },
    // Like the paper under them, the tiles stay light in the dark theme.
    tile: {
      ...shadow,
      borderWidth: 2,
      borderRadius: radii.tile,
      borderColor: THEMES.light.colors.surface,
      backgroundColor: THEMES.light.colors.surface,
    },
    selectedTile: { borderColor: colors.primary },
    lock: { position: 'absolute', right: -spacing.xs, bottom: -2 },
  });
