import React from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';

interface DiscardChangesSheetProps {
  guard: LeaveGuard;
}

export const DiscardChangesSheet: React.FC<DiscardChangesSheetProps> = ({ guard }) => (
  <ConfirmationSheet
    isDestructive
    isVisible={guard.isConfirming}
    title="Discard your changes?"
    message="They aren’t saved yet."
    confirmLabel="Discard changes"
    cancelLabel="Keep editing"
    onConfirm={guard.confirmLeave}
    onCancel={guard.cancelLeave}
  />
);
