import React from 'react';
import { Button } from '../../components/Button';
import { useStatistics } from '../../hooks/closet/useStatistics';
import type { ScreenProps } from '../../types/navigation';
import { ScrollableState } from '../components/ScrollableState';
import { ItemListPage } from './components/ItemListPage';

export const NeverWornScreen: React.FC<ScreenProps<'NeverWorn'>> = ({ navigation }) => {
  const { loadState, statistics } = useStatistics();
  return (
    <ItemListPage
      title="Never worn"
      description="Not in your diary yet. The longest wait comes first."
      items={statistics.neverWornItems}
      loadState={loadState}
      emptyState={
        <ScrollableState
          illustration="empty-outfits"
          title="Nothing left waiting"
          message="Everything in your closet has had its day."
        >
          <Button label="Back to Stats" variant="secondary" onPress={() => navigation.goBack()} />
        </ScrollableState>
      }
    />
  );
};
