import React from 'react';
import { Header } from '../../components/Header';
import { useItems } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import { MissingRecordPage } from '../components/MissingRecordPage';
import { PixelLookEditor } from './components/PixelLookEditor';

export const PixelLookScreen: React.FC<ScreenProps<'PixelLook'>> = ({ navigation, route }) => {
  const items = useItems();
  const item = items.records.find(({ id }) => id === route.params.itemId);
  if (!item) return <MissingRecordPage recordName="item" loadState={items} />;

  const header = <Header title="Pixel look" onBack={() => navigation.goBack()} />;
  return <PixelLookEditor item={item} header={header} />;
};
