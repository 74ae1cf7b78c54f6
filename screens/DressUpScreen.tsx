import React from 'react';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { BalanceButton } from './components/shared/BalanceButton';

export const DressUpScreen: React.FC = () => (
  <Screen
    isTabScreen
    header={
      <Header variant="large" title="Dress-Up">
        <BalanceButton />
      </Header>
    }
  />
);
