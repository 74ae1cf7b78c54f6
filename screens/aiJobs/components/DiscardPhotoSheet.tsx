import React from 'react';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import type { LeaveGuard } from '../../../hooks/useLeaveGuard';

interface DiscardPhotoSheetProps {
  guard: LeaveGuard;
}

/** Asks before leaving a failed job that holds the only copy of its photo. */
export const DiscardPhotoSheet: React.FC<DiscardPhotoSheetProps> = ({ guard }) => (
  <ConfirmationSheet
    isDestructive
    isVisible={guard.isConfirming}
    title="Discard this photo?"
    message="If you took it in Pixdrobe, it isn’t saved anywhere else."
    confirmLabel="Discard photo"
    cancelLabel="Go back"
    onConfirm={guard.confirmLeave}
    onCancel={guard.cancelLeave}
  />
);
