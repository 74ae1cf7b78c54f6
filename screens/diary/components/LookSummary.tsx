import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { getLookName, type Look } from '../../../utils/diary/dayLooks';
import { formatCount } from '../../../utils/format';

interface LookSummaryProps {
  look: Look;
  /** Content after the texts. */
  children?: React.ReactNode;
}

export const LookSummary: React.FC<LookSummaryProps> = ({ look, children }) => (
  <View style={styles.row}>
    <View style={styles.texts}>
      <AppText variant="label">{getLookName(look)}</AppText>
      {look.items.length > 0 && (
        <AppText variant="footnote" color="textSecondary">
          {formatCount(look.items.length, 'item')}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  texts: { flex: 1, minWidth: 140 },
});
