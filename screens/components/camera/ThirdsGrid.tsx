import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';

export const ThirdsGrid: React.FC = () => {
  const styles = useThemedStyles(createStyles);
  return (
    <>
      <View style={[styles.band, styles.middleColumn]} />
      <View style={[styles.band, styles.middleRow]} />
    </>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    band: { position: 'absolute', borderColor: colors.onFill, opacity: 0.3 },
    middleColumn: {
      left: '33.33%',
      width: '33.33%',
      height: '100%',
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    middleRow: {
      top: '33.33%',
      width: '100%',
      height: '33.33%',
      borderTopWidth: 1,
      borderBottomWidth: 1,
    },
  });
