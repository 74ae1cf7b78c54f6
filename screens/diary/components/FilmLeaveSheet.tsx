import React from 'react';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { LeaveGuard } from '../../../hooks/useLeaveGuard';

interface FilmLeaveSheetProps {
  isVisible: boolean;
  leaveGuard: LeaveGuard;
  storeChoices: () => Promise<void>;
  deleteJob: () => Promise<void>;
}

/** Asks whether to discard an unsaved film or keep it. It is kept only with its choices stored. */
export const FilmLeaveSheet: React.FC<FilmLeaveSheetProps> = ({
  isVisible,
  leaveGuard,
  storeChoices,
  deleteJob,
}) => {
  const navigation = useAppNavigation();
  const discard = useAsyncAction(async () => {
    await deleteJob();
    leaveGuard.confirmLeave();
  }, 'inline');
  const keep = useAsyncAction(async () => {
    await storeChoices();
    leaveGuard.allowLeave();
    navigation.popTo('Tabs', { screen: 'MyPage' });
  }, 'inline');

  return (
    <ConfirmationSheet
      isDestructive
      isVisible={isVisible}
      isBusy={discard.isRunning}
      error={discard.errorMessage ?? keep.errorMessage}
      title="Leave without saving?"
      message={`This film cost ${TOKENS_PER_IMAGE} tokens, and discarding it won’t bring them back.`}
      confirmLabel="Discard film"
      cancelLabel="Back to my film"
      onConfirm={discard.runAction}
      onCancel={leaveGuard.cancelLeave}
    >
      <Button
        variant="secondary"
        label="Keep it for later"
        isDisabled={discard.isRunning}
        onPress={keep.runAction}
      />
    </ConfirmationSheet>
  );
};
