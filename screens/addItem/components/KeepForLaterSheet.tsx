import React from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import type { LeaveGuard } from '../../../hooks/useLeaveGuard';

interface KeepForLaterSheetProps {
  guard: LeaveGuard;
  title: string;
  message: string;
  discardLabel: string;
  onDiscard: () => void;
}

/** Asks what becomes of undecided work when the user leaves it. */
export const KeepForLaterSheet: React.FC<KeepForLaterSheetProps> = ({
  guard,
  title,
  message,
  discardLabel,
  onDiscard,
}) => (
  <Sheet
    isVisible={guard.isConfirming}
    label={title}
    hasTitleBar
    onClose={guard.cancelLeave}
    footer={
      <>
        <Button label="Decide later" onPress={guard.confirmLeave} />
        <Button variant="text" label={discardLabel} onPress={onDiscard} />
      </>
    }
  >
    <AppText color="textSecondary">{message}</AppText>
  </Sheet>
);
