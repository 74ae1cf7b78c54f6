import React from 'react';
import { Button } from '../../../components/Button';
import { useAddItemActions } from '../../../hooks/addItem/useAddItemActions';
import type { ClosetItemList } from '../../../hooks/closet/useClosetLists';
import type { ItemSelection } from '../../../hooks/closet/useItemSelection';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePreferences } from '../../../hooks/usePreferences';
import { EMPTY_FILTER } from '../../../utils/closet/closetQuery';
import { formatCount } from '../../../utils/format';
import { LoadFailureState } from '../../components/LoadFailureState';
import { ScrollableState } from '../../components/ScrollableState';
import { UnreadableNotice } from '../../components/UnreadableNotice';
import { GridSkeleton } from './GridSkeleton';
import { ItemCountBar } from './ItemCountBar';
import { ItemFilterChips } from './ItemFilterChips';
import { ItemGrid } from './ItemGrid';
import { NoMatchesState } from './NoMatchesState';

interface ItemsSegmentProps {
  itemList: ClosetItemList;
  selection: ItemSelection;
}

export const ItemsSegment: React.FC<ItemsSegmentProps> = ({ itemList, selection }) => {
  const navigation = useAppNavigation();
  const { takePhotos, pickPhotos } = useAddItemActions();
  const { isClosetDense } = usePreferences();
  const { loadState, allRecords, matchingRecords, archivedCount } = itemList;

  if (loadState.status === 'loading') return <GridSkeleton hasChips />;
  if (loadState.status === 'failed') {
    return <LoadFailureState subject="your closet" onRetry={loadState.reload} />;
  }

  const notice = <UnreadableNotice unreadableCount={loadState.unreadableCount} recordName="item" />;
  const archiveLink =
    archivedCount > 0 && selection.selectedIds === null ? (
      <Button
        variant="text"
        icon="archive-outline"
        label={formatCount(archivedCount, 'archived item')}
        onPress={() => navigation.navigate('Archive')}
      />
    ) : undefined;

  if (allRecords.length === 0) {
    const isFirstItem = archivedCount + loadState.unreadableCount === 0;
    return (
      <>
        {notice}
        <ScrollableState
          illustration="empty-closet"
          title={isFirstItem ? 'Add your first item' : 'Add something new'}
          message="Take a photo of something you love to wear. We’ll hang it up for you."
        >
          <Button label="Take a photo" icon="camera" onPress={takePhotos} />
          <Button label="Pick from photos" variant="text" onPress={pickPhotos} />
          {archiveLink}
        </ScrollableState>
      </>
    );
  }

  return (
    <>
      {notice}
      <ItemFilterChips itemList={itemList} />
      <ItemCountBar matchingCount={matchingRecords.length} totalCount={allRecords.length} />
      {matchingRecords.length === 0 ? (
        <NoMatchesState onClearFilters={() => itemList.updateQuery(EMPTY_FILTER)} />
      ) : (
        <ItemGrid
          items={matchingRecords}
          selection={selection}
          isDense={isClosetDense}
          scrollResetKey={itemList.scrollResetKey}
          footer={archiveLink}
        />
      )}
    </>
  );
};
