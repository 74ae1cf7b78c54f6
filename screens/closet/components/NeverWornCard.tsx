import React from 'react';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Item } from '../../../types/records';
import { ItemTileGrid } from './RecordTileGrids';
import { StatisticCard } from './StatisticCard';

const TILE_COUNT = 4;

interface NeverWornCardProps {
  items: Item[];
}

export const NeverWornCard: React.FC<NeverWornCardProps> = ({ items }) => {
  const navigation = useAppNavigation();
  const action = {
    label: `See all ${items.length}`,
    onPress: () => navigation.navigate('NeverWorn'),
  };
  return (
    <StatisticCard title="Never worn" action={items.length > TILE_COUNT ? action : undefined}>
      <ItemTileGrid items={items.slice(0, TILE_COUNT)} />
    </StatisticCard>
  );
};
