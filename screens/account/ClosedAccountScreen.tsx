import React, { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useLocalDataErasure } from '../../hooks/account/useAccountDeletion';
import { useRecordCounts } from '../../hooks/account/useBackups';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession } from '../../hooks/useSession';
import { formatRecordCounts } from '../../utils/account/describeBackup';

export interface ClosedAccountScreenProps {
  /** Given once the sign-in has ended, when the phone is free for another account. */
  onDismiss?: () => void;
}

/** Offers to export or erase this phone's copy of an account that was deleted elsewhere. */
export const ClosedAccountScreen: React.FC<ClosedAccountScreenProps> = ({ onDismiss }) => {
  const navigation = useAppNavigation();
  const accountName = useSession().user.email ?? 'Your account';
  const recordSummary = formatRecordCounts(useRecordCounts());
  const erasure = useLocalDataErasure();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen isScrollable footer={onDismiss && <Button label="Decide later" onPress={onDismiss} />}>
      <StateView
        isAlert
        illustration="empty-closet"
        title="This account was deleted"
        message={`${accountName} was deleted on another phone. This phone still has its own copy of your closet and photos.`}
      />
      <ListGroup>
        <ListRow
          icon="download-outline"
          title="Export this copy"
          subtitle={recordSummary ?? 'A backup opens in any Pixdrobe account'}
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow
          icon="trash-outline"
          title="Erase this copy"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title="Erase this copy?"
        message="Your closet, snaps and face photo leave this phone for good."
        confirmLabel="Erase forever"
        isBusy={erasure.isRunning}
        onConfirm={() => erasure.runAction()}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
};
