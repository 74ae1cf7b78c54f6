import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { Theme } from '../../../constants/theme';
import type { Person } from '../../../utils/social/groupFriendships';
import { useThemedStyles } from '../../../utils/theme';
import { Portrait } from './Portrait';

interface PersonLabelProps {
  person: Person;
  /** Replaces the handle under the name. */
  subtitle?: string;
}

/** A portrait and name that fill the free width of a row. */
export const PersonLabel: React.FC<PersonLabelProps> = ({ person, subtitle }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.label}>
      <Portrait person={person} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2}>
          {person.displayName}
        </AppText>
        <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
          {subtitle ?? `@${person.handle}`}
        </AppText>
      </View>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1, gap: 2 },
  });
