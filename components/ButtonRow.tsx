import React from 'react';
import { StyleSheet, View } from 'react-native';

interface ButtonRowProps {
  children: React.ReactNode;
}

/** Lays buttons side by side, and stacks them when large text leaves no room. */
export const ButtonRow: React.FC<ButtonRowProps> = ({ children }) => (
  <View style={styles.row}>
    {React.Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
