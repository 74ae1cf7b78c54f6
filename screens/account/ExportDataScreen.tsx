import React from 'react';
import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { StateView } from '../../components/StateView';
import { useBackupExport, useRecordCounts } from '../../hooks/account/useBackups';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../types/navigation';
import { formatByteCount, formatRecordCounts } from '../../utils/account/describeBackup';
import { BackupTaskFrame } from './components/BackupTaskFrame';

export const ExportDataScreen: React.FC<ScreenProps<'ExportData'>> = ({ navigation }) => {
  const isOnline = useIsOnline();
  const { share, hasShared, ...task } = useBackupExport();
  const recordSummary = formatRecordCounts(useRecordCounts());
  return (
    <BackupTaskFrame
      title="Export all data"
      task={task}
      hasUnsavedResult={task.result !== null && !hasShared}
      startLabel="Make a backup"
      startIcon="download-outline"
      progressTitle="Packing your closet"
      banner={!isOnline && <OfflineBanner message="Account details will be left out." />}
      renderResult={({ uri, fileName, byteCount, hasServerData }) => ({
        content: (
          <>
            <StateView
              isAlert
              illustration="empty-snaps"
              title="Your backup is ready"
              message="Save it somewhere off this phone, like your cloud drive or a computer."
            />
            {!hasServerData && (
              <InlineMessage
                tone="warning"
                message="We couldn’t reach our server, so it has your closet but not your account details."
              />
            )}
            <ListGroup>
              <ListRow
                icon="archive-outline"
                title={fileName}
                subtitle={formatByteCount(byteCount)}
              />
            </ListGroup>
          </>
        ),
        actions: (
          <>
            <Button
              icon="share-outline"
              label="Save or share"
              isBusy={share.isRunning}
              onPress={() => share.run(uri)}
            />
            <Button variant="text" label="Done" onPress={() => navigation.goBack()} />
          </>
        ),
      })}
    >
      <StateView
        size="section"
        illustration="empty-closet"
        title="Take it all with you"
        message="One ZIP file, up to 4&nbsp;GB, to keep safe or to open on a new phone."
      />
      <ListGroup>
        <ListRow
          icon="shirt-outline"
          title="Everything on this phone"
          subtitle={recordSummary ?? 'Your closet is empty so far'}
        />
        <ListRow
          icon="person-outline"
          title="Your account details"
          subtitle="Token history, purchases, friends and likes"
        />
        <ListRow
          icon="lock-open-outline"
          title="Keep it private"
          subtitle="It has no password, and holds your photos, height and weight"
        />
      </ListGroup>
    </BackupTaskFrame>
  );
};
