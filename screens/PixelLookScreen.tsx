import React from 'react';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { useItemLookup } from '../hooks/useRecords';
import type { ScreenProps } from '../types/navigation';
import { PixelLookEditor } from './components/dressUp/PixelLookEditor';

export const PixelLookScreen: React.FC<ScreenProps<'PixelLook'>> = ({ navigation, route }) => {
  const item = useItemLookup()([route.params.itemId]).at(0);
  const header = <Header title="Pixel look" onBack={() => navigation.goBack()} />;

  if (item) return <PixelLookEditor item={item} header={header} />;
  return (
    <Screen isScrollable header={header}>
      <StateView illustration="empty-closet" title="This item is no longer in your closet" />
    </Screen>
  );
};
