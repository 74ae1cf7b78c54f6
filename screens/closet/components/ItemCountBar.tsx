import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { usePreferences } from '../../../hooks/usePreferences';
import { formatCount } from '../../../utils/format';

interface ItemCountBarProps {
  matchingCount: number;
  totalCount: number;
}

/** The number of items shown, and the switch between cards and the dense view. */
export const ItemCountBar: React.FC<ItemCountBarProps> = ({ matchingCount, totalCount }) => {
  const { isClosetDense, updatePreferences } = usePreferences();
  const total = formatCount(totalCount, 'item');
  return (
    <View style={styles.row}>
      <AppText variant="footnote" color="textSecondary" style={styles.count}>
        {matchingCount === totalCount ? total : `${matchingCount} of ${total}`}
      </AppText>
      <IconButton
        icon={isClosetDense ? 'grid-outline' : 'apps'}
        label={isClosetDense ? 'Show cards' : 'Show more at once'}
        color="textSecondary"
        onPress={() => updatePreferences({ isClosetDense: !isClosetDense })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 6,
    marginVertical: -2,
  },
  count: { flex: 1 },
});
