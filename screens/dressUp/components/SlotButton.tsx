import React from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { Illustration } from '../../../components/Illustration';
import { ItemTile } from '../../../components/ItemTile';
import { PressableScale } from '../../../components/PressableScale';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import type { Theme } from '../../../constants/theme';
import { useFileUri } from '../../../hooks/useRecords';
import type { Item } from '../../../types/records';
import { SLOTS, type Slot } from '../../../utils/dressUp/outfitSlots';
import { useThemedStyles } from '../../../utils/theme';

const STAGGER_DELAY_MS = 40;
const FADE_IN = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 150,
  animationFillMode: 'backwards',
} as const;

interface SlotButtonProps {
  slot: Slot;
  item: Item | undefined;
  /** True for Bottom while a dress is worn. */
  isDisabled: boolean;
  isCompact: boolean;
  onPress: () => void;
}

export const SlotButton: React.FC<SlotButtonProps> = ({
  slot,
  item,
  isDisabled,
  isCompact,
  onPress,
}) => {
  const styles = useThemedStyles(createStyles);
  const getFileUri = useFileUri();
  const animationDelay = useReducedMotion() ? 0 : SLOTS.indexOf(slot) * STAGGER_DELAY_MS;
  const { label, illustration } = CATEGORY_DETAILS[slot];
  const emptyDescription = isDisabled ? 'covered by the dress' : 'empty';

  return (
    <PressableScale
      aria-label={`${label}: ${item?.name ?? emptyDescription}`}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.slot,
        isCompact && styles.compactSlot,
        item && styles.filledSlot,
        isDisabled && styles.disabledSlot,
      ]}
    >
      {item ? (
        <Animated.View key={item.id} style={[styles.fill, FADE_IN, { animationDelay }]}>
          <ItemTile
            category={item.category}
            imageUri={getFileUri(item.thumbnailPath)}
            style={styles.tile}
          />
        </Animated.View>
      ) : (
        <View style={[styles.fill, styles.placeholder]}>
          {isDisabled ? (
            <Icon name="ban-outline" color="textSecondary" />
          ) : (
            <>
              <Illustration name={illustration} scale={2} style={styles.illustration} />
              <IconCircle icon="add" size={22} style={styles.plus} />
            </>
          )}
        </View>
      )}
      <AppText
        variant="micro"
        color={item ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </PressableScale>
  );
};

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    slot: {
      width: 72,
      height: 88,
      padding: 3,
      gap: 2,
      borderRadius: radii.tile,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.borderStrong,
      backgroundColor: colors.surface,
    },
    compactSlot: { width: 68, height: 64, gap: 0 },
    filledSlot: { borderStyle: 'solid', borderColor: colors.primary },
    disabledSlot: { opacity: 0.6 },
    fill: { flex: 1 },
    tile: { flex: 1, borderRadius: radii.thumbnail },
    placeholder: { alignItems: 'center', justifyContent: 'center' },
    illustration: { opacity: 0.65 },
    plus: { position: 'absolute', right: 0, bottom: 0 },
  });
