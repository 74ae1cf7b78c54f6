import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';

const TIPS = ['Use a plain background', 'Find some daylight', 'Leave a gap between pieces'];

export const PhotoTips: React.FC = () => (
  <Card color="warningTint" style={styles.card}>
    <View style={styles.row}>
      <Icon name="bulb" size={16} color="warning" />
      <AppText role="heading" variant="label" color="warning" style={styles.text}>
        For the best cut-outs
      </AppText>
    </View>
    {TIPS.map((tip) => (
      <View key={tip} style={styles.row}>
        <Icon name="checkmark" size={16} color="warning" />
        <AppText variant="footnote" style={styles.text}>
          {tip}
        </AppText>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
