import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { MIN_TOUCH_TARGET } from '../../../constants/theme';

interface StatisticCardProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children: React.ReactNode;
}

export const StatisticCard: React.FC<StatisticCardProps> = ({ title, action, children }) => (
  <Card style={styles.card}>
    <View style={styles.header}>
      <SectionHeader title={title} action={action} />
    </View>
    <View style={styles.content}>{children}</View>
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingTop: 4 },
  header: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  content: { gap: 8 },
});
