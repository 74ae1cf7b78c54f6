import React, { useState } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { StateView } from '../../components/StateView';
import { useBackupExport, useRecordCounts } from '../../hooks/account/useBackups';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { BackupPart } from '../../utils/account/backupFormat';
import { formatRecordCounts } from '../../utils/account/describeBackup';
import { BackupTaskFrame } from './components/BackupTaskFrame';
import { ExportedPart } from './components/ExportedPart';

function describeUnsavedParts({ number, count }: BackupPart, hasShared: boolean): string | null {
  const savedCount = hasShared ? number : number - 1;
  if (savedCount === count) return null;
  return count === 1
    ? 'Your backup isn’t saved anywhere yet. Tap Save or share to keep it.'
    : `You’ve saved ${savedCount} of ${count} parts. Without the rest, your backup is incomplete.`;
}

export const ExportDataScreen: React.FC = () => {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { share, hasShared, ...task } = useBackupExport();
  // Starting the next part deletes this one's file.
  const [replacedUri, setReplacedUri] = useState<string | null>(null);
  const recordSummary = formatRecordCounts(useRecordCounts());
  return (
    <BackupTaskFrame
      title="Export all data"
      task={task}
      unsavedMessage={task.result && describeUnsavedParts(task.result.part, hasShared)}
      startLabel="Make a backup"
      startIcon="download-outline"
      progressTitle="Packing your closet"
      banner={!isOnline && <OfflineBanner message="Account details will be left out." />}
      renderResult={(backup) => ({
        content: <ExportedPart backup={backup} />,
        actions:
          hasShared && backup.part.number < backup.part.count ? (
            <>
              <Button
                icon="download-outline"
                label={`Make part ${backup.part.number + 1}`}
                onPress={() => {
                  setReplacedUri(backup.uri);
                  task.startTask();
                }}
              />
              {replacedUri !== backup.uri && (
                <Button
                  variant="text"
                  label="Save this part again"
                  onPress={() => share.runAction(backup.uri)}
                />
              )}
            </>
          ) : (
            <>
              <Button
                icon="share-outline"
                label="Save or share"
                isBusy={share.isRunning}
                onPress={() => share.runAction(backup.uri)}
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
        message="A ZIP file to keep safe or to open on a new phone. A big closet comes in parts of 2&nbsp;GB."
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
