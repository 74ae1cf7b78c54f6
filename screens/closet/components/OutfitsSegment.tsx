import React from 'react';
import { Button } from '../../../components/Button';
import type { ClosetList } from '../../../hooks/closet/useClosetLists';
import { useNextPlanDates } from '../../../hooks/closet/useNextPlanDates';
import { useWearIndex } from '../../../hooks/closet/useWearIndex';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useItemLookup } from '../../../hooks/useRecords';
import { useTodayDate } from '../../../hooks/useTodayDate';
import type { Outfit } from '../../../types/records';
import { EMPTY_FILTER, isWearOrder } from '../../../utils/closet/closetQuery';
import {
  formatNextPlan,
  formatRecentWear,
  formatWearCount,
} from '../../../utils/closet/closetTexts';
import { LoadFailureState } from '../../components/LoadFailureState';
import { ScrollableState } from '../../components/ScrollableState';
import { UnreadableNotice } from '../../components/UnreadableNotice';
import { ClosetGrid } from './ClosetGrid';
import { OUTFIT_TILE_ASPECT_RATIO } from './GridCard';
import { GridSkeleton } from './GridSkeleton';
import { NoMatchesState } from './NoMatchesState';
import { OutfitCard } from './OutfitCard';
import { OutfitFilterChips } from './OutfitFilterChips';

interface OutfitsSegmentProps {
  outfitList: ClosetList<Outfit>;
}

export const OutfitsSegment: React.FC<OutfitsSegmentProps> = ({ outfitList }) => {
  const navigation = useAppNavigation();
  const findItems = useItemLookup();
  const wearIndex = useWearIndex();
  const todayDate = useTodayDate();
  const nextPlanDates = useNextPlanDates(todayDate);
  const { loadState, allRecords, matchingRecords, query, updateQuery } = outfitList;

  if (loadState.status === 'loading')
    return <GridSkeleton tileAspectRatio={OUTFIT_TILE_ASPECT_RATIO} />;
  if (loadState.status === 'failed') {
    return <LoadFailureState subject="your outfits" onRetry={loadState.retryLoad} />;
  }

  const notice = (
    <UnreadableNotice unreadableCount={loadState.unreadableCount} recordName="outfit" />
  );
  if (allRecords.length === 0) {
    return (
      <>
        {notice}
        <ScrollableState
          illustration="empty-outfits"
          title="Make your first outfit"
          message="Dress your pixel self in your own clothes. The looks you save live here."
        >
          <Button
            label="Dress up"
            icon="color-wand"
            onPress={() => navigation.navigate('Tabs', { screen: 'DressUp' })}
          />
        </ScrollableState>
      </>
    );
  }

  const getSubtitle = (outfit: Outfit): string => {
    if (!wearIndex) return 'Outfit';
    const wearSummary = wearIndex.byOutfitId.get(outfit.id);
    if (isWearOrder(query.sortOrder)) return formatWearCount(wearSummary);
    const planDate = nextPlanDates.get(outfit.id);
    return planDate
      ? formatNextPlan(planDate, todayDate)
      : formatRecentWear(wearSummary, todayDate);
  };

  return (
    <>
      {notice}
      <OutfitFilterChips outfitList={outfitList} />
      {matchingRecords.length === 0 ? (
        <NoMatchesState onClearFilters={() => updateQuery(EMPTY_FILTER)} />
      ) : (
        <ClosetGrid
          records={matchingRecords}
          scrollResetKey={outfitList.scrollResetKey}
          renderCard={(outfit) => (
            <OutfitCard
              outfit={outfit}
              items={findItems(outfit.itemIds)}
              subtitle={getSubtitle(outfit)}
            />
          )}
        />
      )}
    </>
  );
};
