import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../components/SectionHeader';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Outfit } from '../../../types/records';
import { OutfitTileGrid } from './RecordTileGrids';

const INITIAL_TILE_COUNT = 6;

interface ItemOutfitsProps {
  outfits: Outfit[];
}

export const ItemOutfits: React.FC<ItemOutfitsProps> = ({ outfits }) => {
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOutfits = isExpanded ? outfits : outfits.slice(0, INITIAL_TILE_COUNT);
  const expandAction = { label: `See all ${outfits.length}`, onPress: () => setIsExpanded(true) };
  return (
    <View style={styles.section}>
      <SectionHeader
        title={outfits.length === 1 ? 'In this outfit' : 'In these outfits'}
        action={visibleOutfits.length < outfits.length ? expandAction : undefined}
      />
      <OutfitTileGrid
        outfits={visibleOutfits}
        onPress={(outfit) => navigation.navigate('OutfitDetail', { outfitId: outfit.id })}
      />
    </View>
  );
};

const styles = StyleSheet.create({ section: { gap: 8, marginTop: 4 } });
