import React from 'react';
import { StyleSheet, View } from 'react-native';
import { DelayedReveal } from '../../../components/DelayedReveal';
import { Skeleton } from '../../../components/Skeleton';

export const StatisticsSkeleton: React.FC = () => {
  const tile = <Skeleton height={76} radius="card" style={styles.tile} />;
  return (
    <DelayedReveal style={styles.container}>
      <View style={styles.tiles}>
        {tile}
        {tile}
        {tile}
        {tile}
      </View>
      <Skeleton height={210} radius="card" />
      <Skeleton height={160} radius="card" />
    </DelayedReveal>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, gap: 12, paddingHorizontal: 16, paddingTop: 4, overflow: 'hidden' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
