import React from 'react';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { BalanceButton } from './components/shared/BalanceButton';

export const MyPageScreen: React.FC = () => (
  <Screen
    isTabScreen
    header={
      <Header variant="large" title="My Page">
        <BalanceButton />
      </Header>
    }
  />
);
