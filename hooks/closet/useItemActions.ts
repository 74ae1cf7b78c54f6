import {
  deleteItems,
  setItemsArchived,
  updateItems,
  type ItemEdit,
} from '../../stores/closet/editItems';
import type { Item } from '../../types/records';
import { describeItems } from '../../utils/closet/closetTexts';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';
import { useSaveEdit } from './useSaveEdit';

export function useUpdateItems(items: Item[]): (edit: ItemEdit) => void {
  const session = useSession();
  const saveEdit = useSaveEdit();
  const itemIds = items.map(({ id }) => id);
  return (edit) => saveEdit(() => updateItems(session, itemIds, edit));
}

/** Archives or restores items, and confirms it with a toast that can undo it. */
export function useSetArchived(onDone?: () => void): AsyncAction<[Item[], boolean]> {
  const session = useSession();
  const showToast = useToast();
  const saveEdit = useSaveEdit();

  return useAsyncAction(async (items: Item[], isArchived: boolean) => {
    const itemIds = items.map((item) => item.id);
    await setItemsArchived(session, itemIds, isArchived);
    onDone?.();
    showToast({
      message: `${describeItems(items)} ${isArchived ? 'archived' : 'restored'}`,
      tone: 'success',
      action: {
        label: 'Undo',
        onPress: () => saveEdit(() => setItemsArchived(session, itemIds, !isArchived)),
      },
    });
  });
}

export function useDeleteItems(onDone: () => void): AsyncAction<[Item[]]> {
  const session = useSession();
  const showToast = useToast();

  return useAsyncAction(async (items: Item[]) => {
    await deleteItems(
      session,
      items.map((item) => item.id),
    );
    onDone();
    showToast({ message: `${describeItems(items)} deleted`, tone: 'success' });
  }, 'inline');
}
