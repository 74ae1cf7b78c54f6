import React from 'react';
import { useItems } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import { MissingRecordPage } from '../components/MissingRecordPage';
import { CutoutEditor } from './components/editor/CutoutEditor';

export const CutoutEditorScreen: React.FC<ScreenProps<'CutoutEditor'>> = ({ route }) => {
  const items = useItems();
  const item = items.records.find(({ id }) => id === route.params.itemId);
  if (!item) return <MissingRecordPage recordName="item" loadState={items} />;
  return <CutoutEditor initialItem={item} />;
};
