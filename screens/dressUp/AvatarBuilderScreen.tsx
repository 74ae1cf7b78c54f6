import React from 'react';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useAvatarPlanGate } from '../../hooks/dressUp/useAvatarPlanGate';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { BalanceButton } from '../components/BalanceButton';
import { AvatarForm } from './components/AvatarForm';

export const AvatarBuilderScreen: React.FC = () => {
  const navigation = useAppNavigation();
  const { isPlanActive, openPlans } = useAvatarPlanGate();
  const header = (
    <Header title="Avatar Builder" onBack={() => navigation.goBack()}>
      <BalanceButton />
    </Header>
  );

  if (isPlanActive) return <AvatarForm header={header} />;
  return (
    <Screen isScrollable header={header} footer={<Button label="See plans" onPress={openPlans} />}>
      <StateView
        illustration="empty-outfits"
        title="Avatars come with a plan"
        message="Make yours from one selfie. It stays yours after the plan ends."
      />
    </Screen>
  );
};
