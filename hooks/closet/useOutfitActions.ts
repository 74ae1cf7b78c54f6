import { linkOutfitItems } from '../../stores/closet/linkOutfitItems';
import { renameOutfit } from '../../stores/closet/renameOutfit';
import { createOutfitStore } from '../../stores/recordStores';
import type { Outfit } from '../../types/records';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';
import { useSaveEdit } from './useSaveEdit';

interface OutfitActions {
  setBackdrop: (backdrop: Outfit['backdrop']) => void;
  linkItems: (itemIds: string[]) => void;
  saveName: (name: string) => void;
  toggleFavorite: () => void;
  deleteOutfit: AsyncAction<[]>;
}

export function useOutfitActions({ id, name }: Outfit, onDeleted: () => void): OutfitActions {
  const session = useSession();
  const outfitStore = session.getStore(createOutfitStore);
  const showToast = useToast();
  const saveEdit = useSaveEdit();

  return {
    setBackdrop: (backdrop) => saveEdit(() => outfitStore.updateRecord(id, { backdrop })),
    linkItems: (itemIds) => saveEdit(() => linkOutfitItems(session, id, itemIds)),
    saveName: (newName) => saveEdit(() => renameOutfit(session, id, newName)),
    toggleFavorite: () =>
      saveEdit(() =>
        outfitStore.updateRecord(id, (outfit) => ({ isFavorite: !outfit.isFavorite })),
      ),
    deleteOutfit: useAsyncAction(async () => {
      await outfitStore.deleteRecord(id);
      onDeleted();
      showToast({ message: `${name} deleted`, tone: 'success' });
    }, 'inline'),
  };
}
