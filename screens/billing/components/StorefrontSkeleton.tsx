import React from 'react';
import { StyleSheet, View } from 'react-native';
import { packProductIdSchema } from '../../../common/products';
import { DelayedReveal } from '../../../components/DelayedReveal';
import { Skeleton } from '../../../components/Skeleton';

export const StorefrontSkeleton: React.FC = () => (
  <DelayedReveal label="Loading prices" style={styles.container}>
    <Skeleton width={120} height={22} style={styles.heading} />
    <Skeleton height={70} radius="card" />
    <Skeleton height={70} radius="card" />
    <Skeleton width={120} height={22} style={styles.heading} />
    <View style={styles.packs}>
      {packProductIdSchema.options.map((productId) => (
        <Skeleton key={productId} height={130} radius="card" style={styles.pack} />
      ))}
    </View>
  </DelayedReveal>
);

const styles = StyleSheet.create({
  container: { gap: 8 },
  heading: { marginVertical: 4 },
  packs: { flexDirection: 'row', gap: 8 },
  pack: { flex: 1 },
});
