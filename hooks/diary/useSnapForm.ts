import { useState } from 'react';
import { editSnap, type SnapDetails } from '../../stores/diary/editSnap';
import type { Snap } from '../../types/records';
import { isSameWornOutfit } from '../../utils/diary/wornOutfits';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useLeaveGuard, type LeaveGuard } from '../useLeaveGuard';
import { useSession } from '../useSession';
import { useLookResolver } from './useDayLooks';
import { useMoveToDay } from './useOutfitOfDay';

interface SnapForm {
  details: SnapDetails;
  changeDetails: (changes: Partial<SnapDetails>) => void;
  changeDate: (date: string) => void;
  save: AsyncAction<[]>;
  leaveGuard: LeaveGuard;
}

/** The unsaved edits of a stored snap. Saving them closes the screen. */
export function useSnapForm(snap: Snap): SnapForm {
  const session = useSession();
  const navigation = useAppNavigation();
  const moveToDay = useMoveToDay(snap.id);
  const { wornOutfit } = useLookResolver()(snap);
  const [details, setDetails] = useState<SnapDetails>({
    date: snap.date,
    wornOutfit,
    caption: snap.caption,
  });
  const leaveGuard = useLeaveGuard(
    details.date !== snap.date ||
      (details.caption ?? '') !== (snap.caption ?? '') ||
      !isSameWornOutfit(details.wornOutfit, snap),
  );
  const save = useAsyncAction(async () => {
    await editSnap(session, snap.id, details);
    leaveGuard.allowLeave();
    navigation.goBack();
  }, 'inline');
  const changeDetails = (changes: Partial<SnapDetails>): void =>
    setDetails({ ...details, ...changes });

  return {
    details,
    changeDetails,
    changeDate: (date) => changeDetails(moveToDay(details, date)),
    save,
    leaveGuard,
  };
}
