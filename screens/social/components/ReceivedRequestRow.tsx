import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { PressableScale } from '../../../components/PressableScale';
import { useFriendActions } from '../../../hooks/social/useFriendActions';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Person } from '../../../utils/social/groupFriendships';
import { useThemedStyles } from '../../../utils/theme';
import { PersonLabel } from './PersonLabel';
import { createPersonRowStyles } from './personRowStyles';

interface ReceivedRequestRowProps {
  requester: Person;
  onOpenMenu: () => void;
}

export const ReceivedRequestRow: React.FC<ReceivedRequestRowProps> = ({
  requester,
  onOpenMenu,
}) => {
  const { wrappingRow, wrappingLabel } = useThemedStyles(createPersonRowStyles);
  const { respondToRequest } = useFriendActions();
  const [isAccepting, setIsAccepting] = useState(false);
  const response = useAsyncAction(async (isAccepted: boolean) => {
    setIsAccepting(isAccepted);
    await respondToRequest(requester.uid, isAccepted);
  });

  return (
    <View style={wrappingRow}>
      <PressableScale
        accessibilityHint="Block or report"
        onPress={onOpenMenu}
        style={wrappingLabel}
      >
        <PersonLabel person={requester} />
      </PressableScale>
      <View style={styles.buttons}>
        <Button
          size="small"
          variant="textMuted"
          label="Decline"
          accessibilityLabel={`Decline ${requester.displayName}`}
          isBusy={response.isRunning && !isAccepting}
          onPress={() => response.runAction(false)}
        />
        <Button
          size="small"
          variant="secondary"
          label="Accept"
          accessibilityLabel={`Accept ${requester.displayName}`}
          isBusy={response.isRunning && isAccepting}
          onPress={() => response.runAction(true)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
});
