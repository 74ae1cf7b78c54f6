import React from 'react';
import { StyleSheet, View } from 'react-native';
import { RecyclingList } from '../../../components/RecyclingList';
import type { Theme } from '../../../constants/theme';
import type { Person } from '../../../utils/social/groupFriendships';
import { useThemedStyles } from '../../../utils/theme';

interface PersonListProps {
  people: Person[];
  renderRow: (person: Person) => React.ReactElement;
  header?: React.ReactElement;
  /** Shown under the header while `people` is empty. */
  emptyView: React.ReactElement;
}

/** A screen's scrolling list of people, drawn as one card. */
export const PersonList: React.FC<PersonListProps> = ({ people, renderRow, header, emptyView }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <RecyclingList
      data={people}
      keyExtractor={({ uid }) => uid}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      renderItem={({ item: person, index }) => (
        // The key stops a recycled cell from keeping another person's busy state.
        <View
          key={person.uid}
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === people.length - 1 && styles.lastCell,
          ]}
        >
          {index > 0 && <View style={styles.divider} />}
          {renderRow(person)}
        </View>
      )}
    />
  );
};

const createStyles = ({ colors, radii, shadow, spacing }: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.lg,
    },
    cell: { backgroundColor: colors.surface, ...shadow },
    firstCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    divider: { height: 1, marginLeft: spacing.md, backgroundColor: colors.border },
  });
