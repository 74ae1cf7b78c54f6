import React, { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import { useStatistics } from '../../hooks/closet/useStatistics';
import type { ScreenProps } from '../../types/navigation';
import { LoadFailureState } from '../components/LoadFailureState';
import { ScrollableState } from '../components/ScrollableState';
import { UnreadableNotice } from '../components/UnreadableNotice';
import { ClosetValueCard } from './components/ClosetValueCard';
import { ColorsCard } from './components/ColorsCard';
import { CostPerWearCard } from './components/CostPerWearCard';
import { MostWornCard } from './components/MostWornCard';
import { NeverWornCard } from './components/NeverWornCard';
import { StatisticsSkeleton } from './components/StatisticsSkeleton';
import { SummaryTiles } from './components/SummaryTiles';
import { TopOutfitsCard } from './components/TopOutfitsCard';

const PERIODS = {
  month: { dayCount: 30, wornLabel: 'worn in 30 days' },
  year: { dayCount: 365, wornLabel: 'worn in a year' },
  all: { dayCount: null, wornLabel: 'worn so far' },
};
type Period = keyof typeof PERIODS;

const PERIOD_OPTIONS: SegmentOption<Period>[] = [
  { value: 'month', label: '30 days' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All time' },
];

export const StatisticsScreen: React.FC<ScreenProps<'Statistics'>> = ({ navigation }) => {
  const [period, setPeriod] = useState<Period>('all');
  const { loadState, statistics } = useStatistics(PERIODS[period].dayCount);
  const {
    itemCount,
    outfitCount,
    streakDayCount,
    mostWornItems,
    mostWornOutfits,
    neverWornItems,
    itemCosts,
    colorCounts,
  } = statistics;
  const isReady = loadState.status === 'ready';
  const isEmpty =
    period === 'all' && itemCount + outfitCount + streakDayCount + mostWornItems.length === 0;

  return (
    <Screen isPadded={false} header={<Header title="Stats" onBack={() => navigation.goBack()} />}>
      {loadState.status === 'loading' && <StatisticsSkeleton />}
      {loadState.status === 'failed' && (
        <LoadFailureState subject="your stats" onRetry={loadState.retryLoad} />
      )}
      <UnreadableNotice unreadableCount={loadState.unreadableCount} recordName="saved record" />
      {isReady && isEmpty && (
        <ScrollableState
          illustration="empty-closet"
          title="Nothing to count yet"
          message="Add your clothes and snap what you wear. Your favourites will show up here."
        >
          <Button label="Add an item" icon="add" onPress={() => navigation.navigate('AddItem')} />
        </ScrollableState>
      )}
      {isReady && !isEmpty && (
        <ScrollView contentContainerStyle={styles.content}>
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
          />
          <SummaryTiles statistics={statistics} wornLabel={PERIODS[period].wornLabel} />
          <MostWornCard rankings={mostWornItems} />
          {neverWornItems.length > 0 && <NeverWornCard items={neverWornItems} />}
          {colorCounts.length > 0 && <ColorsCard colorCounts={colorCounts} />}
          {mostWornOutfits.length > 0 && <TopOutfitsCard rankings={mostWornOutfits} />}
          {statistics.pricedItemCount > 0 && <ClosetValueCard {...statistics} />}
          <CostPerWearCard itemCosts={itemCosts} />
        </ScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: 12, padding: 16, paddingTop: 4 } });
