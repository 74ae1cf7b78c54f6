import { getErrorMessage } from '../../constants/errorMessages';
import { deleteTrip, removeExtra, saveExtras, togglePacked } from '../../stores/diary/editTrips';
import type { PackingEntry } from '../../utils/diary/trips';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

interface PackingActions {
  toggleEntry: (entry: PackingEntry) => void;
  removeEntry: (entry: PackingEntry) => void;
}

/** These are no `AsyncAction`s, which would drop a tick made while the previous one is written. */
export function usePackingActions(tripId: string): PackingActions {
  const session = useSession();
  const showToast = useToast();
  const showError = (error: unknown): void =>
    showToast({ message: getErrorMessage(error), tone: 'error' });
  return {
    toggleEntry: ({ key }) => void togglePacked(session, tripId, key).catch(showError),
    removeEntry: (entry) => void removeExtra(session, tripId, entry).catch(showError),
  };
}

export function useSaveExtras(
  tripId: string,
  onSaved: () => void,
): AsyncAction<[itemIds: string[], text: string]> {
  const session = useSession();
  return useAsyncAction(async (itemIds: string[], text: string) => {
    await saveExtras(session, tripId, itemIds, text);
    onSaved();
  }, 'inline');
}

export function useDeleteTrip(tripId: string, onDeleted: () => void): AsyncAction<[]> {
  const session = useSession();
  return useAsyncAction(async () => {
    await deleteTrip(session, tripId);
    onDeleted();
  }, 'inline');
}
