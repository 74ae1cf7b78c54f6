import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PressableScale } from '../../../components/PressableScale';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';

export interface DayAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface DayActionsProps {
  actions: DayAction[];
  /** Lays the actions side by side, unless the text is large. */
  isCompact: boolean;
}

export const DayActions: React.FC<DayActionsProps> = ({ actions, isCompact }) => {
  const styles = useThemedStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  if (!isCompact || isTextLarge) {
    return (
      <ListGroup color="background">
        {actions.map(({ icon, label, onPress }) => (
          <ListRow key={label} icon={icon} title={label} onPress={onPress} />
        ))}
      </ListGroup>
    );
  }
  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, onPress }) => (
        <PressableScale key={label} aria-label={label} onPress={onPress} style={styles.tile}>
          <Icon name={icon} size={22} color="primaryText" />
          <AppText variant="footnoteStrong" align="center">
            {label}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    tile: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: 2,
      paddingVertical: spacing.md,
      borderWidth: 1,
      borderRadius: radii.tile,
      borderColor: colors.border,
    },
  });
