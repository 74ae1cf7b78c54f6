import React from 'react';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { LeaveGuard } from '../../../hooks/useLeaveGuard';

interface DiscardResultSheetProps {
  subject: 'outfit' | 'avatar';
  guard: LeaveGuard;
  deleteResult: () => Promise<void>;
}

/** Asks before the user leaves a paid result unsaved. */
export const DiscardResultSheet: React.FC<DiscardResultSheetProps> = ({
  subject,
  guard,
  deleteResult,
}) => {
  const discard = useAsyncAction(async () => {
    await deleteResult();
    guard.confirmLeave();
  }, 'inline');

  return (
    <ConfirmationSheet
      isDestructive
      isVisible={guard.isConfirming}
      title={`Discard this ${subject}?`}
      message={`It isn’t saved yet. A new one costs ${TOKENS_PER_IMAGE} tokens.`}
      confirmLabel={`Discard ${subject}`}
      cancelLabel="Go back"
      isBusy={discard.isRunning}
      error={discard.errorMessage}
      onConfirm={discard.runAction}
      onCancel={guard.cancelLeave}
    />
  );
};
