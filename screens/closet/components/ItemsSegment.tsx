import React from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import type { ClosetItemList } from '../../../hooks/closet/useClosetLists';
import type { ItemSelection } from '../../../hooks/closet/useItemSelection';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePreferences } from '../../../hooks/usePreferences';
import { EMPTY_FILTER } from '../../../utils/closet/closetQuery';
import { formatCount } from '../../../utils/format';
import { GettingStartedCard } from '../../components/GettingStartedCard';
import { LoadFailureState } from '../../components/LoadFailureState';
import { UnreadableNotice } from '../../components/UnreadableNotice';
import { BackupReminder } from './BackupReminder';
import { EmptyCloset } from './EmptyCloset';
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
  const { isClosetDense } = usePreferences();
  const { loadState, allRecords, matchingRecords, archivedCount } = itemList;

  if (loadState.status === 'loading') return <GridSkeleton hasChips />;
  if (loadState.status === 'failed') {
    return <LoadFailureState subject="your closet" onRetry={loadState.retryLoad} />;
  }

  const isBrowsing = matchingRecords.length === allRecords.length;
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
        <EmptyCloset isFirstItem={isFirstItem} archiveLink={archiveLink} />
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
          header={
            isBrowsing ? (
              <>
                <GettingStartedCard style={styles.card} />
                <BackupReminder />
              </>
            ) : undefined
          }
          footer={archiveLink}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ card: { marginBottom: 6 } });
