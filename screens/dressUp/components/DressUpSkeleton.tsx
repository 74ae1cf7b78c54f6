import React from 'react';
import { StyleSheet, View } from 'react-native';
import { DelayedReveal } from '../../../components/DelayedReveal';
import { Skeleton } from '../../../components/Skeleton';
import { MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';

const OPTION_COUNT = 3;

export const DressUpSkeleton: React.FC = () => {
  const styles = useThemedStyles(createStyles);
  const renderOptionRow = (height: number): React.ReactNode => (
    <View style={styles.options}>
      {Array.from({ length: OPTION_COUNT }, (_, index) => (
        <Skeleton key={index} height={height} style={styles.fill} />
      ))}
    </View>
  );
  return (
    <DelayedReveal style={styles.container}>
      <Skeleton radius="pill" height={MIN_TOUCH_TARGET} />
      <Skeleton radius="card" style={styles.fill} />
      {renderOptionRow(36)}
      {renderOptionRow(104)}
      <Skeleton radius="pill" height={52} />
    </DelayedReveal>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: { flex: 1, gap: spacing.md },
    fill: { flex: 1 },
    options: { flexDirection: 'row', gap: spacing.xs },
  });
