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
  <Card padding={4}>
    <View style={styles.header}>
      <SectionHeader title={title} action={action} />
    </View>
    <View style={styles.content}>{children}</View>
  </Card>
);

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 12 },
  content: { gap: 8, paddingHorizontal: 12, paddingBottom: 12 },
});
