import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import type { OutfitSlots } from '../../../hooks/dressUp/useOutfitSlots';
import { hasDress, SLOTS, type Slot } from '../../../utils/dressUp/outfitSlots';
import { useThemedStyles } from '../../../utils/theme';
import { SlotButton } from './SlotButton';

const SLOTS_BY_SIDE = { left: SLOTS.slice(0, 3), right: SLOTS.slice(3) };
/** How far a lock's touch target overlaps its slot. */
const LOCK_OVERLAP = 22;

interface SlotColumnProps {
  side: 'left' | 'right';
  slots: OutfitSlots;
  hasLocks: boolean;
  isCompact: boolean;
  onSlotPress: (slot: Slot) => void;
}

/** The three slots on one side of the stage, each with its lock towards the centre. */
export const SlotColumn: React.FC<SlotColumnProps> = ({
  side,
  slots,
  hasLocks,
  isCompact,
  onSlotPress,
}) => {
  const styles = useThemedStyles(createStyles);
  const isLeft = side === 'left';
  return (
    <View style={[styles.column, isLeft ? styles.leftColumn : styles.rightColumn]}>
      {SLOTS_BY_SIDE[side].map((slot) => {
        const item = slots.itemsBySlot[slot];
        const isLocked = item !== undefined && slots.lockedItems.includes(item);
        return (
          <View key={slot} style={isLeft ? styles.leftRow : styles.rightRow}>
            <SlotButton
              slot={slot}
              item={item}
              isDisabled={slot === 'bottom' && hasDress(slots.itemsBySlot)}
              isCompact={isCompact}
              onPress={() => onSlotPress(slot)}
            />
            {hasLocks && item && (
              <PressableScale
                role="checkbox"
                aria-label={`Lock ${item.name}`}
                aria-checked={isLocked}
                accessibilityHint="Shuffle keeps a locked piece"
                haptic="selection"
                onPress={() => slots.toggleLock(item)}
                style={[styles.lockTarget, isLeft ? styles.leftLock : styles.rightLock]}
              >
                <View style={[styles.lock, isLocked && styles.closedLock]}>
                  <Icon
                    name={isLocked ? 'lock-closed' : 'lock-open-outline'}
                    size={13}
                    color={isLocked ? 'onFill' : 'textSecondary'}
                  />
                </View>
              </PressableScale>
            )}
          </View>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    column: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center', gap: spacing.md },
    leftColumn: { left: spacing.sm },
    rightColumn: { right: spacing.sm },
    leftRow: { flexDirection: 'row' },
    rightRow: { flexDirection: 'row-reverse' },
    lockTarget: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      marginTop: -spacing.md,
      alignItems: 'center',
      justifyContent: 'center',
    },
    leftLock: { marginLeft: -LOCK_OVERLAP },
    rightLock: { marginRight: -LOCK_OVERLAP },
    lock: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    closedLock: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
