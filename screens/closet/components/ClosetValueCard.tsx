import React from 'react';
import { AppText } from '../../../components/AppText';
import { formatCount } from '../../../utils/format';
import { formatMoney } from '../../../utils/regionalFormats';
import { StatisticCard } from './StatisticCard';

interface ClosetValueCardProps {
  totalPrice: number;
  pricedItemCount: number;
  itemCount: number;
}

export const ClosetValueCard: React.FC<ClosetValueCardProps> = ({
  totalPrice,
  pricedItemCount,
  itemCount,
}) => (
  <StatisticCard title="Closet value">
    <AppText variant="title">{formatMoney(totalPrice)}</AppText>
    <AppText variant="footnote" color="textSecondary">
      {pricedItemCount === itemCount
        ? `What you paid for ${formatCount(itemCount, 'item')}`
        : `${pricedItemCount} of ${formatCount(itemCount, 'item')} priced so far`}
    </AppText>
  </StatisticCard>
);
