import React, { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineMessage } from '../../components/InlineMessage';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useRecordCounts } from '../../hooks/account/useBackups';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../types/navigation';
import { formatRecordCounts } from '../../utils/account/describeBackup';
import { formatCount } from '../../utils/format';
import { DeletionSheet } from './components/DeletionSheet';

export const DeleteAccountScreen: React.FC<ScreenProps<'DeleteAccount'>> = ({ navigation }) => {
  const { account, totalTokens } = useAccount();
  const isOnline = useIsOnline();
  const recordSummary = formatRecordCounts(useRecordCounts());
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      isScrollable
      hasFooterBar
      header={<Header title="Delete all data" onBack={() => navigation.goBack()} />}
      banner={!isOnline && <OfflineBanner message="Deleting needs a connection." />}
      footer={
        <>
          <Button
            variant="destructive"
            label="Delete my account"
            isDisabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
          <Button
            variant="text"
            label="Make a backup first"
            onPress={() => navigation.navigate('ExportData')}
          />
        </>
      }
    >
      <InlineMessage
        tone="warning"
        title="A paid plan keeps renewing."
        message="If you have one, cancel it in the App Store or Google Play, or restore it to a new account."
      />
      <ListGroup title="Deleted for good">
        <ListRow
          icon="person-outline"
          iconColor="error"
          title="Your account"
          subtitle={`Anyone can then take @${account.handle}`}
        />
        <ListRow
          icon="shirt-outline"
          iconColor="error"
          title="Everything on this phone"
          subtitle={recordSummary ?? 'Your closet is empty so far'}
        />
        <ListRow
          icon="people-outline"
          iconColor="error"
          title="Friends and shared snaps"
          subtitle="With the likes you gave and got"
        />
        <ListRow
          icon="diamond-outline"
          iconColor="error"
          title={formatCount(totalTokens, 'token')}
          subtitle="With your token and AI history"
        />
      </ListGroup>
      <ListGroup title="What stays">
        <ListRow
          icon="finger-print-outline"
          title="A one-way code"
          subtitle="Made from your sign-in, only so that the free week and the invite reward can’t be claimed twice"
        />
        <ListRow
          icon="receipt-outline"
          title="Used receipts"
          subtitle="They stay marked as used, with no link to you"
        />
      </ListGroup>
      <AppText variant="footnote" color="textSecondary" align="center">
        We can’t reach backups you saved, or Pixdrobe’s files on your other phones. Uninstall the
        app there to remove them.
      </AppText>
      <DeletionSheet
        isVisible={isConfirming}
        title="Delete everything?"
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
};
