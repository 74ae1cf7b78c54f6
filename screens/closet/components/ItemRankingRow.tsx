import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ItemTile } from '../../../components/ItemTile';
import { PressableScale } from '../../../components/PressableScale';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFileUri } from '../../../hooks/useRecords';
import type { Item } from '../../../types/records';

interface ItemRankingRowProps {
  item: Item;
  value: string;
  /** Content under the name. */
  children: React.ReactNode;
}

export const ItemRankingRow: React.FC<ItemRankingRowProps> = ({ item, value, children }) => {
  const navigation = useAppNavigation();
  const getFileUri = useFileUri();
  const name = item.isArchived ? `${item.name} (archived)` : item.name;
  return (
    <PressableScale
      aria-label={`${name}, ${value}`}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      style={styles.row}
    >
      <ItemTile category={item.category} imageUri={getFileUri(item.thumbnailPath)} size={44} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {value}
          </AppText>
        </View>
        {children}
      </View>
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1, gap: 4 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: { flexShrink: 1 },
});
