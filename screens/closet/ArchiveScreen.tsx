import React, { useMemo } from 'react';
import { Button } from '../../components/Button';
import { useItems } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import { sortRecords } from '../../utils/closet/closetQuery';
import { ScrollableState } from '../components/ScrollableState';
import { ItemListPage } from './components/ItemListPage';

export const ArchiveScreen: React.FC<ScreenProps<'Archive'>> = ({ navigation }) => {
  const items = useItems();
  const archivedItems = useMemo(
    () =>
      sortRecords(
        items.records.filter((item) => item.isArchived),
        'newest',
      ),
    [items.records],
  );
  return (
    <ItemListPage
      isArchive
      title="Archive"
      description="Out of your closet, but still in your outfits and diary."
      items={archivedItems}
      loadState={items}
      emptyState={
        <ScrollableState
          illustration="empty-closet"
          title="Nothing archived"
          message="Archive what’s out of season or given away. It keeps its history."
        >
          <Button
            label="Back to my closet"
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </ScrollableState>
      }
    />
  );
};
