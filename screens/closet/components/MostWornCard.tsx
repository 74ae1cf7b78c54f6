import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Item } from '../../../types/records';
import type { WearRanking } from '../../../utils/closet/closetStatistics';
import { formatCount } from '../../../utils/format';
import { ItemRankingRow } from './ItemRankingRow';
import { StatisticCard } from './StatisticCard';

const ROW_COUNT = 3;

interface MostWornCardProps {
  rankings: WearRanking<Item>[];
}

export const MostWornCard: React.FC<MostWornCardProps> = ({ rankings }) => {
  const navigation = useAppNavigation();
  return (
    <StatisticCard title="Most worn">
      {rankings.slice(0, ROW_COUNT).map(({ record, wearCount }) => (
        <ItemRankingRow key={record.id} item={record} value={formatCount(wearCount, 'time')}>
          <View aria-hidden>
            <ProgressBar
              label={record.name}
              progress={wearCount / rankings[0].wearCount}
              height={6}
            />
          </View>
        </ItemRankingRow>
      ))}
      {rankings.length === 0 && (
        <>
          <AppText color="textSecondary">
            Add an outfit to a snap, and each of its pieces counts as worn that day.
          </AppText>
          <Button
            label="Snap today’s outfit"
            icon="camera"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('SnapCamera')}
          />
        </>
      )}
    </StatisticCard>
  );
};
