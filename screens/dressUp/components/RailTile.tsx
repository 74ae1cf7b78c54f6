import React from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { ItemTile } from '../../../components/ItemTile';
import { PressableScale } from '../../../components/PressableScale';
import { SelectableTile } from '../../../components/SelectableTile';
import { MIN_TOUCH_TARGET } from '../../../constants/theme';
import { useFileUri } from '../../../hooks/useRecords';
import type { Item } from '../../../types/records';

interface RailTileProps {
  item: Item;
  size: number;
  isWorn: boolean;
  onPress: () => void;
  /** Adds the Shuffle lock. */
  lock?: { isLocked: boolean; onToggle: () => void };
}

export const RailTile: React.FC<RailTileProps> = ({ item, size, isWorn, onPress, lock }) => {
  const getFileUri = useFileUri();
  return (
    <View style={[styles.cell, { height: size }]}>
      <SelectableTile
        hasCheckMark
        role={item.category === 'accessory' ? 'checkbox' : 'radio'}
        label={item.name}
        isSelected={isWorn}
        onPress={onPress}
      >
        <ItemTile category={item.category} imageUri={getFileUri(item.thumbnailPath)} size={size} />
      </SelectableTile>
      {lock && (
        <PressableScale
          role="checkbox"
          aria-label={`Lock ${item.name}`}
          aria-checked={lock.isLocked}
          haptic="selection"
          onPress={lock.onToggle}
          style={styles.lock}
        >
          <IconCircle
            icon={lock.isLocked ? 'lock-closed' : 'lock-open-outline'}
            tone={lock.isLocked ? 'primary' : 'neutral'}
            size={26}
          />
        </PressableScale>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { marginLeft: 8 },
  lock: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    justifyContent: 'flex-end',
    padding: 5,
  },
});
