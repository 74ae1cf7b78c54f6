import React from 'react';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Outfit } from '../../../types/records';
import type { WearRanking } from '../../../utils/closet/closetStatistics';
import { formatCount } from '../../../utils/format';
import { OutfitTileGrid } from './RecordTileGrids';
import { StatisticCard } from './StatisticCard';

const TILE_COUNT = 3;

interface TopOutfitsCardProps {
  rankings: WearRanking<Outfit>[];
}

export const TopOutfitsCard: React.FC<TopOutfitsCardProps> = ({ rankings }) => {
  const navigation = useAppNavigation();
  const wearCounts = new Map(
    rankings.slice(0, TILE_COUNT).map(({ record, wearCount }) => [record, wearCount]),
  );
  return (
    <StatisticCard title="Top outfits">
      <OutfitTileGrid
        outfits={[...wearCounts.keys()]}
        getDetail={(outfit) => formatCount(wearCounts.get(outfit) ?? 0, 'time')}
        onPress={(outfit) => navigation.navigate('OutfitDetail', { outfitId: outfit.id })}
      />
    </StatisticCard>
  );
};
