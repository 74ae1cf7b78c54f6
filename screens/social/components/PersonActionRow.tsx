import React from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Person } from '../../../utils/social/groupFriendships';
import { useThemedStyles } from '../../../utils/theme';
import { PersonLabel } from './PersonLabel';
import { createPersonRowStyles } from './personRowStyles';

interface PersonActionRowProps {
  /** Known by handle only. */
  person: Person;
  subtitle: string;
  actionLabel: string;
  accessibilityLabel: string;
  onAction: () => Promise<unknown>;
}

export const PersonActionRow: React.FC<PersonActionRowProps> = ({
  person,
  subtitle,
  actionLabel,
  accessibilityLabel,
  onAction,
}) => {
  const styles = useThemedStyles(createPersonRowStyles);
  const isStacked = useIsTextLarge();
  const action = useAsyncAction(async () => void (await onAction()));
  return (
    <View style={styles.wrappingRow}>
      <View style={[styles.wrappingLabel, isStacked && { flexBasis: '100%' }]}>
        <PersonLabel person={person} subtitle={subtitle} />
      </View>
      <Button
        size="small"
        variant="secondary"
        label={actionLabel}
        accessibilityLabel={accessibilityLabel}
        isBusy={action.isRunning}
        onPress={() => action.runAction()}
      />
    </View>
  );
};
