import { useNavigation, useRoute } from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent } from 'react';
import type { TabParams } from '../../types/navigation';
import type { Item } from '../../types/records';
import { useItemLookup } from '../useRecords';

type DressUpTabProps = BottomTabScreenProps<TabParams, 'DressUp'>;

/** Passes the item of the tab's `itemId` param to `onRequest` once, then clears the param. */
export function useRequestedItem(onRequest: (item: Item) => void): void {
  const navigation = useNavigation<DressUpTabProps['navigation']>();
  const itemId = useRoute<DressUpTabProps['route']>().params?.itemId;
  const item = useItemLookup()(itemId ? [itemId] : []).at(0);
  const handleRequest = useEffectEvent(onRequest);

  useEffect(() => {
    if (!item) return;
    handleRequest(item);
    navigation.setParams({ itemId: undefined });
  }, [item, navigation]);
}
