import React from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { StateView } from '../../components/StateView';
import { useBackupRestore } from '../../hooks/account/useBackups';
import type { ScreenProps } from '../../types/navigation';
import { describeRestore } from '../../utils/account/describeRestore';
import { AvatarChoiceSheet } from './components/AvatarChoiceSheet';
import { BackupTaskFrame } from './components/BackupTaskFrame';

export const RestoreBackupScreen: React.FC<ScreenProps<'RestoreBackup'>> = ({ navigation }) => {
  const { avatarQuestion, ...task } = useBackupRestore();
  const openCloset = (): void => navigation.popTo('Tabs', { screen: 'Closet' });
  return (
    <>
      <BackupTaskFrame
        title="Restore"
        task={task}
        startLabel="Choose a backup"
        startIcon="folder-open-outline"
        progressTitle="Unpacking your closet"
        renderResult={(summary) => ({
          content: <StateView isAlert illustration="empty-outfits" {...describeRestore(summary)} />,
          actions:
            summary.missingPartNumbers.length > 0 ? (
              <>
                <Button
                  icon="folder-open-outline"
                  label="Choose another part"
                  isBusy={task.isRunning}
                  onPress={task.startTask}
                />
                <Button variant="text" label="Finish later" onPress={openCloset} />
              </>
            ) : (
              <Button label="Open my closet" onPress={openCloset} />
            ),
        })}
      >
        <StateView
          size="section"
          illustration="empty-closet"
          title="Bring your closet back"
          message="Choose a ZIP file that you exported from Pixdrobe. Parts can come in any order."
        />
        <ListGroup>
          <ListRow
            icon="add-circle-outline"
            title="It adds what’s missing"
            subtitle="If both have something, the newer edit stays"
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
      {avatarQuestion && <AvatarChoiceSheet question={avatarQuestion} onCancel={task.cancelTask} />}
    </>
  );
};
