import React from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineMessage } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { TokenBalancePill } from '../../components/TokenBalancePill';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { usePlanSummary } from '../../hooks/billing/usePlanSummary';
import { usePurchase } from '../../hooks/billing/usePurchase';
import { useStartTrial } from '../../hooks/billing/useStartTrial';
import { useStorefrontProducts } from '../../hooks/billing/useStorefrontProducts';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../types/navigation';
import { canStartTrial } from '../../utils/billing/planTexts';
import { BalanceSummary } from './components/BalanceSummary';
import { InviteSection } from './components/InviteSection';
import { PlanHero } from './components/PlanHero';
import { PlanLinks } from './components/PlanLinks';
import { PurchaseNotice } from './components/PurchaseNotice';
import { StorefrontSection } from './components/StorefrontSection';

export const PlanScreen: React.FC<ScreenProps<'Plan'>> = ({ navigation, route }) => {
  const { account, totalTokens, isPlanActive } = useAccount();
  const isOnline = useIsOnline();
  const planSummary = usePlanSummary();
  const products = useStorefrontProducts();
  const purchase = usePurchase();
  const trial = useStartTrial();
  const isTrialOffered = canStartTrial(account, isPlanActive);

  return (
    <Screen
      isScrollable
      header={
        <Header title="Plan and Tokens" onClose={() => navigation.goBack()}>
          <TokenBalancePill tokenCount={totalTokens} />
        </Header>
      }
      banner={<PurchaseNotice purchase={purchase} />}
    >
      {route.params?.reason === 'avatar' && !isPlanActive && (
        <InlineMessage tone="info" message={ERROR_MESSAGES.planRequired} />
      )}
      <PlanHero {...planSummary} />
      {isTrialOffered && (
        <>
          <Button
            label="Start my free week"
            onPress={trial.runAction}
            isBusy={trial.isRunning}
            isDisabled={!isOnline}
          />
          <AppText variant="caption" color="textSecondary" align="center">
            It simply ends after 7 days, with no charge.
          </AppText>
        </>
      )}
      <BalanceSummary />
      <StorefrontSection products={products} purchase={purchase} isTrialOffered={isTrialOffered} />
      <InviteSection />
      <PlanLinks isStorefrontAvailable={Boolean(products?.length)} />
    </Screen>
  );
};
