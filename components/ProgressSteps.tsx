import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Theme } from '../constants/theme';
import { useTheme, useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface ProgressStepsProps {
  steps: readonly string[];
  /** Earlier steps are complete. `steps.length` marks all of them complete. */
  activeIndex: number;
}

/** The steps of an AI job. The active step is announced. */
export const ProgressSteps: React.FC<ProgressStepsProps> = ({ steps, activeIndex }) => {
  const { colors, spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  useAnnouncement(steps[activeIndex]);
  return (
    <Card padding={spacing.xs}>
      {steps.map((step, index) =>
        index === activeIndex ? (
          <View key={step} style={[styles.step, styles.activeStep]}>
            <ActivityIndicator aria-hidden color={colors.aiText} style={styles.spinner} />
            <AppText role="status" variant="label" color="aiText" style={styles.label}>
              {step}
            </AppText>
          </View>
        ) : (
          <View key={step} style={styles.step}>
            {index < activeIndex ? (
              <Icon name="checkmark-circle" color="success" />
            ) : (
              <Icon name="ellipse-outline" color="borderStrong" />
            )}
            <AppText color={index < activeIndex ? 'text' : 'textSecondary'} style={styles.label}>
              {step}
            </AppText>
          </View>
        ),
      )}
    </Card>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    step: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.tile,
    },
    activeStep: { backgroundColor: colors.aiTint },
    spinner: { width: 24 },
    label: { flex: 1 },
  });
