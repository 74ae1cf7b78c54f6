import React, { useState } from 'react';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { InlineMessage } from '../../../components/InlineMessage';
import { ListRow } from '../../../components/ListRow';
import { useUnsentChangeCount } from '../../../hooks/social/useUnsentChangeCount';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { formatCount } from '../../../utils/format';

export const SignOutRow: React.FC = () => {
  const { auth } = useServices();
  const unsentChangeCount = useUnsentChangeCount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const signOut = useAsyncAction(() => auth.signOut(), 'inline');
  return (
    <>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        hasChevron={false}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetOpen}
        title="Sign out?"
        message="Your closet and snaps stay on this phone for when you come back."
        confirmLabel={unsentChangeCount > 0 ? 'Sign out anyway' : 'Yes, sign out'}
        isBusy={signOut.isRunning}
        error={signOut.errorMessage}
        onConfirm={signOut.runAction}
        onCancel={() => setIsSheetOpen(false)}
      >
        {unsentChangeCount > 0 && (
          <InlineMessage
            tone="warning"
            title={`${formatCount(unsentChangeCount, 'change hasn’t', 'changes haven’t')} been sent.`}
            message="Until you sign in here again, friends can still see any snap you just hid or deleted, and won’t see any you just shared."
          />
        )}
      </ConfirmationSheet>
    </>
  );
};
