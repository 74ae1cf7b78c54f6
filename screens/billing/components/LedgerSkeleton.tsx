import React from 'react';
import { StyleSheet, View } from 'react-native';
import { DelayedReveal } from '../../../components/DelayedReveal';
import { Skeleton } from '../../../components/Skeleton';

const ROW_COUNT = 5;

export const LedgerSkeleton: React.FC = () => (
  <DelayedReveal label="Loading your history" style={styles.container}>
    <Skeleton height={44} radius="card" />
    {Array.from({ length: ROW_COUNT }, (_, index) => (
      <View key={index} style={styles.row}>
        <Skeleton width={40} height={40} radius="pill" />
        <View style={styles.texts}>
          <Skeleton width="50%" height={14} />
          <Skeleton width="70%" height={12} />
        </View>
        <Skeleton width={48} height={18} />
      </View>
    ))}
  </DelayedReveal>
);

const styles = StyleSheet.create({
  container: { paddingHorizontal: 16, paddingTop: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1, gap: 8 },
});
