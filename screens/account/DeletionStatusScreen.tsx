import React from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useDeletionStatus } from '../../hooks/account/useAccountDeletion';
import { useTheme } from '../../utils/theme';

/** Replaces the app from the moment that the account is closed until the user moves on. */
export const DeletionStatusScreen: React.FC = () => {
  const { colors } = useTheme();
  const { isRunning, hasFinished, resume, dismissNotice } = useDeletionStatus();

  if (hasFinished) {
    return (
      <Screen isScrollable footer={<Button label="Done" onPress={dismissNotice} />}>
        <StateView
          isAlert
          illustration="empty-closet"
          title="Your data is deleted"
          message="Thanks for dressing up with us. If you had a paid plan, remember to cancel it in the store."
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable>
      {isRunning ? (
        <StateView
          isAlert
          illustration="empty-closet"
          title="Deleting your data"
          message="If you close the app, we’ll finish next time you open it."
        >
          <ActivityIndicator aria-hidden color={colors.primaryText} />
        </StateView>
      ) : (
        <StateView
          isAlert
          illustration="state-offline"
          title="We’re not quite finished"
          message="Your account is closed. We’ll clear this phone as soon as we can reach Pixdrobe."
        >
          <Button icon="refresh" label="Try again" onPress={resume.runAction} />
        </StateView>
      )}
    </Screen>
  );
};
