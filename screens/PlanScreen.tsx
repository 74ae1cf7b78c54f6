import React from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Header } from '../components/Header';
import { InlineMessage } from '../components/InlineMessage';
import { Screen } from '../components/Screen';
import { TokenBalancePill } from '../components/TokenBalancePill';
import { ERROR_MESSAGES } from '../constants/errorMessages';
import { useStartTrial } from '../hooks/billing/useStartTrial';
import { useAccount } from '../hooks/useAccount';
import type { ScreenProps } from '../types/navigation';
import { formatTokenCount } from '../utils/format';

export const PlanScreen: React.FC<ScreenProps<'Plan'>> = ({ navigation, route }) => {
  const { account, balance, totalTokens, isPlanActive } = useAccount();
  const trial = useStartTrial();
  return (
    <Screen
      isScrollable
      header={
        <Header title="Plan and Tokens" onClose={() => navigation.goBack()}>
          <TokenBalancePill tokenCount={totalTokens} />
        </Header>
      }
    >
      {route.params?.reason === 'avatar' && !isPlanActive && (
        <InlineMessage tone="info" message={ERROR_MESSAGES.planRequired} />
      )}
      {!account.trialUsed && !isPlanActive && (
        <Button label="Start my free week" onPress={trial.run} isBusy={trial.isRunning} />
      )}
      <AppText>
        {`${formatTokenCount(balance.planTokens)} plan · ${formatTokenCount(balance.permanentTokens)} permanent`}
      </AppText>
    </Screen>
  );
};
