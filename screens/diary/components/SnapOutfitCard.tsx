import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ItemTile } from '../../../components/ItemTile';
import { PressableScale } from '../../../components/PressableScale';
import { MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFileUri, useItemLookup, useOutfits } from '../../../hooks/useRecords';
import type { WornOutfit } from '../../../types/records';
import { describeWornOutfit, isWornOutfitEmpty } from '../../../utils/diary/wornOutfits';
import { useThemedStyles } from '../../../utils/theme';
import { WornOutfitRow } from './WornOutfitRow';

/** What a snap shows its owner wearing. The outfit and each item are links while they exist. */
export const SnapOutfitCard: React.FC<{ wornOutfit: WornOutfit }> = ({ wornOutfit }) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const getFileUri = useFileUri();
  const outfit = useOutfits().records.find(({ id }) => id === wornOutfit.outfitId);
  const items = useItemLookup()(wornOutfit.itemIds);
  if (isWornOutfitEmpty(wornOutfit)) return null;

  const { title, subtitle } = describeWornOutfit(wornOutfit);
  const deletedItemCount = wornOutfit.itemIds.length - items.length;
  const row = (
    <WornOutfitRow
      wornOutfit={wornOutfit}
      title={outfit?.name ?? title}
      subtitle={deletedItemCount > 0 ? `${subtitle} · ${deletedItemCount} since deleted` : subtitle}
    >
      {outfit && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </WornOutfitRow>
  );

  return (
    <Card padding={8} style={styles.card}>
      {outfit ? (
        <PressableScale
          aria-label={`${outfit.name}, open outfit`}
          onPress={() => navigation.navigate('OutfitDetail', { outfitId: outfit.id })}
        >
          {row}
        </PressableScale>
      ) : (
        row
      )}
      {items.length > 0 && (
        <View style={styles.items}>
          {items.map((item) => (
            <PressableScale
              key={item.id}
              aria-label={item.name}
              onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
            >
              <ItemTile
                size={MIN_TOUCH_TARGET}
                category={item.category}
                imageUri={getFileUri(item.thumbnailPath)}
              />
            </PressableScale>
          ))}
        </View>
      )}
    </Card>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.sm },
    items: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  });
