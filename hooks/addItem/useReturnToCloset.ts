import { formatCount } from '../../utils/format';
import { useAppNavigation } from '../useAppNavigation';
import { useToast } from '../useToast';

/** Returns a function that confirms the new items, and shows them if the screen is still focused. */
export function useReturnToCloset(): (addedItemCount: number) => void {
  const navigation = useAppNavigation();
  const showToast = useToast();
  return (addedItemCount) => {
    showToast({ message: `${formatCount(addedItemCount, 'item')} added`, tone: 'success' });
    if (!navigation.isFocused()) return;
    navigation.popTo('Tabs', { screen: 'Closet', params: { segment: 'items' } });
  };
}
