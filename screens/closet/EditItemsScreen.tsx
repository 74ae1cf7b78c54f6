import React from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useItemLookup, useItems } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import { describeItems } from '../../utils/closet/closetTexts';
import { MissingRecordPage } from '../components/MissingRecordPage';
import { FavoriteItemsButton } from './components/FavoriteItemsButton';
import { SharedItemFields } from './components/SharedItemFields';

export const EditItemsScreen: React.FC<ScreenProps<'EditItems'>> = ({ navigation, route }) => {
  const loadState = useItems();
  const items = useItemLookup()(route.params.itemIds);
  if (items.length === 0) return <MissingRecordPage recordName="item" loadState={loadState} />;

  return (
    <Screen
      isScrollable
      header={
        <Header title={describeItems(items)} onBack={() => navigation.goBack()}>
          <FavoriteItemsButton items={items} />
        </Header>
      }
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <AppText color="textSecondary">
        What you change here applies to everything you selected.
      </AppText>
      <SharedItemFields items={items} />
    </Screen>
  );
};
