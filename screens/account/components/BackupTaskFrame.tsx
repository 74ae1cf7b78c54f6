import React from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { Header } from '../../../components/Header';
import type { IconName } from '../../../components/Icon';
import { InlineMessage } from '../../../components/InlineMessage';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { StateView } from '../../../components/StateView';
import type { BackupTask } from '../../../hooks/account/useBackupTask';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';

const RUNNING_TASK_PROMPT = {
  title: 'Stop and leave?',
  message: 'You can start again any time.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep going',
};
const UNSAVED_RESULT_PROMPT = {
  title: 'Leave without saving?',
  confirmLabel: 'Leave anyway',
  cancelLabel: 'Stay',
  isDestructive: true,
};

interface BackupStep {
  content: React.ReactNode;
  actions: React.ReactNode;
}

interface BackupTaskFrameProps<Result> {
  title: string;
  task: BackupTask<Result>;
  /** Set while leaving would lose the result: says what is not saved yet. */
  unsavedMessage?: string | null;
  startLabel: string;
  startIcon: IconName;
  progressTitle: string;
  /** Shown until the task starts. */
  banner?: React.ReactNode;
  renderResult: (result: Result) => BackupStep;
  /** The introduction. */
  children: React.ReactNode;
}

/** The three steps of an export or a restore: introduction, progress and result. */
export function BackupTaskFrame<Result>({
  title,
  task,
  unsavedMessage,
  startLabel,
  startIcon,
  progressTitle,
  banner,
  renderResult,
  children,
}: BackupTaskFrameProps<Result>): React.ReactElement {
  const navigation = useAppNavigation();
  const leaveGuard = useLeaveGuard(task.progress !== null || Boolean(unsavedMessage));

  function renderStep(): BackupStep {
    if (task.progress !== null) {
      return {
        content: (
          <StateView
            isAlert
            illustration="empty-closet"
            title={progressTitle}
            message="Keep Pixdrobe open until it’s done."
          >
            <ProgressBar label={progressTitle} progress={task.progress} />
            <AppText variant="label" color="textSecondary" align="center">
              {Math.round(task.progress * 100)}%
            </AppText>
          </StateView>
        ),
        actions: <Button variant="text" label="Cancel" onPress={task.cancelTask} />,
      };
    }
    if (task.result) return renderResult(task.result);
    return {
      content: children,
      actions: (
        <Button
          icon={startIcon}
          label={startLabel}
          isBusy={task.isRunning}
          onPress={task.startTask}
        />
      ),
    };
  }

  const { content, actions } = renderStep();
  return (
    <Screen
      isScrollable
      header={<Header title={title} onBack={() => navigation.goBack()} />}
      banner={!task.result && task.progress === null && banner}
      footer={
        <>
          {task.errorMessage && <InlineMessage message={task.errorMessage} style={styles.error} />}
          {actions}
        </>
      }
    >
      {content}
      <ConfirmationSheet
        {...(unsavedMessage
          ? { ...UNSAVED_RESULT_PROMPT, message: unsavedMessage }
          : RUNNING_TASK_PROMPT)}
        isVisible={leaveGuard.isConfirming}
        onConfirm={leaveGuard.confirmLeave}
        onCancel={leaveGuard.cancelLeave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ error: { marginBottom: 8 } });
