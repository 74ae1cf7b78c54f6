import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { MIN_TOUCH_TARGET } from '../../../constants/theme';

interface StatisticCardProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children: React.ReactNode;
}

export const StatisticCard: React.FC<StatisticCardProps> = ({ title, action, children }) => {
  const isTextLarge = useIsTextLarge();
  return (
    <Card padding={4}>
      <View style={[styles.header, isTextLarge && styles.largeHeader]}>
        <SectionHeader title={title} action={action} />
      </View>
      <View style={styles.content}>{children}</View>
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 12 },
  largeHeader: { paddingVertical: 8 },
  content: { gap: 8, paddingHorizontal: 12, paddingBottom: 12 },
});
