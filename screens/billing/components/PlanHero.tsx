import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Illustration } from '../../../components/Illustration';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import type { Theme } from '../../../constants/theme';
import type { PlanSummary } from '../../../utils/billing/planTexts';
import { useThemedStyles } from '../../../utils/theme';

/** The card's edge crops the mascot at the waist. */
const MASCOT_HEIGHT = 136;

export const PlanHero: React.FC<PlanSummary> = ({ title, message, illustration }) => {
  const styles = useThemedStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {message}
        </AppText>
      </View>
      {!isTextLarge && (
        <View style={styles.mascot}>
          <Illustration name={illustration} scale={2} />
        </View>
      )}
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.aiTint,
    },
    texts: { flex: 1, gap: spacing.xs, paddingVertical: spacing.lg },
    mascot: { height: MASCOT_HEIGHT, alignSelf: 'flex-end', overflow: 'hidden' },
  });
