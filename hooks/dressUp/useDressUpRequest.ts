import { useNavigation, useRoute } from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent } from 'react';
import type { TabParams } from '../../types/navigation';
import type { DressUpRequest } from '../../types/routes/dressUp';

type DressUpTabProps = BottomTabScreenProps<TabParams, 'DressUp'>;

/** Passes the tab's params to `onRequest` once, as soon as `isReady`, then clears them. */
export function useDressUpRequest(
  isReady: boolean,
  onRequest: (request: DressUpRequest) => void,
): void {
  const navigation = useNavigation<DressUpTabProps['navigation']>();
  const { params } = useRoute<DressUpTabProps['route']>();
  const handleRequest = useEffectEvent(onRequest);

  useEffect(() => {
    if (!isReady || !params || Object.keys(params).length === 0) return;
    handleRequest(params);
    navigation.replaceParams({});
  }, [isReady, params, navigation]);
}
