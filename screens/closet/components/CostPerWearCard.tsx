import React from 'react';
import { AppText } from '../../../components/AppText';
import type { ItemCost } from '../../../utils/closet/closetStatistics';
import { splitRanking } from '../../../utils/closet/splitRanking';
import { formatCount } from '../../../utils/format';
import { formatMoney } from '../../../utils/regionalFormats';
import { ItemRankingRow } from './ItemRankingRow';
import { StatisticCard } from './StatisticCard';

/** The row count at each end of the ranking. */
const ROW_COUNT = 3;

interface CostPerWearCardProps {
  /** The lowest cost first. */
  itemCosts: ItemCost[];
}

export const CostPerWearCard: React.FC<CostPerWearCardProps> = ({ itemCosts }) => {
  const { best, worst } = splitRanking(itemCosts, ROW_COUNT);
  const groups = [
    { title: worst.length > 0 ? 'Best value' : 'So far', costs: best },
    { title: 'Worth wearing more', costs: worst },
  ].filter(({ costs }) => costs.length > 0);

  return (
    <StatisticCard title="Cost per wear">
      {groups.map(({ title, costs }) => (
        <React.Fragment key={title}>
          <AppText variant="footnoteStrong" color="textSecondary">
            {title}
          </AppText>
          {costs.map(({ record, wearCount, costPerWear }) => (
            <ItemRankingRow
              key={record.id}
              item={record}
              value={`${formatMoney(costPerWear)} a wear`}
            >
              <AppText variant="caption" color="textSecondary">
                {formatMoney(record.price ?? 0)} over {formatCount(wearCount, 'wear')}
              </AppText>
            </ItemRankingRow>
          ))}
        </React.Fragment>
      ))}
      {groups.length === 0 && (
        <AppText color="textSecondary">
          Add a price to something you’ve worn, and see what each wear has cost you.
        </AppText>
      )}
    </StatisticCard>
  );
};
