import React from 'react';
import { TokenBalancePill } from '../../components/TokenBalancePill';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** The live token balance for a header. It opens the Plan screen. */
export const BalanceButton: React.FC = () => {
  const navigation = useAppNavigation();
  const { totalTokens } = useAccount();
  return <TokenBalancePill tokenCount={totalTokens} onPress={() => navigation.navigate('Plan')} />;
};
