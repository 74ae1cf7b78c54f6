import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { StateView } from '../../components/StateView';

/** A `StateView` for an unpadded screen that does not scroll. */
export const ScrollableState: React.FC<React.ComponentProps<typeof StateView>> = (stateProps) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
    <StateView {...stateProps} />
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 20 },
});
