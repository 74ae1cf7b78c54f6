import React from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { StateView } from '../../components/StateView';
import { useBackupRestore } from '../../hooks/account/useBackups';
import type { ScreenProps } from '../../types/navigation';
import { formatRecordCounts } from '../../utils/account/describeBackup';
import { formatCount } from '../../utils/format';
import { BackupTaskFrame } from './components/BackupTaskFrame';

export const RestoreBackupScreen: React.FC<ScreenProps<'RestoreBackup'>> = ({ navigation }) => {
  const task = useBackupRestore();
  return (
    <BackupTaskFrame
      title="Restore"
      task={task}
      startLabel="Choose a backup"
      startIcon="folder-open-outline"
      progressTitle="Unpacking your closet"
      renderResult={({ recordCounts, fileCount }) => {
        const additions =
          formatRecordCounts(recordCounts) ??
          (fileCount > 0 ? formatCount(fileCount, 'missing picture') : null);
        return {
          content: (
            <StateView
              isAlert
              illustration="empty-outfits"
              title={additions ? 'Your closet is back' : 'Nothing to add'}
              message={
                additions
                  ? `We added ${additions}.`
                  : 'Everything in that backup is already on this phone.'
              }
            />
          ),
          actions: (
            <Button
              label="Open my closet"
              onPress={() => navigation.popTo('Tabs', { screen: 'Closet' })}
            />
          ),
        };
      }}
    >
      <StateView
        size="section"
        illustration="empty-closet"
        title="Bring your closet back"
        message="Choose a ZIP file that you exported from Pixdrobe, up to 4&nbsp;GB."
      />
      <ListGroup>
        <ListRow
          icon="add-circle-outline"
          title="It only adds"
          subtitle="Nothing on this phone is replaced or removed"
        />
        <ListRow
          icon="lock-closed-outline"
          title="It shares nothing"
          subtitle="Snaps come back private, unless this account still shares them"
        />
        <ListRow
          icon="diamond-outline"
          title="No tokens or plan"
          subtitle="Those stay with your account, as do your friends"
        />
      </ListGroup>
    </BackupTaskFrame>
  );
};
