import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { PaidTier } from '../../../common/products';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { CheckIndicator } from '../../../components/CheckIndicator';
import { PressableScale } from '../../../components/PressableScale';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import type { Theme } from '../../../constants/theme';
import { formatTierTokens, TIER_NAMES } from '../../../utils/billing/planTexts';
import { useThemedStyles } from '../../../utils/theme';

interface PlanOptionProps {
  tier: PaidTier;
  price: string;
  isSelected: boolean;
  isSubscribed: boolean;
  onSelect: () => void;
}

export const PlanOption: React.FC<PlanOptionProps> = ({
  tier,
  price,
  isSelected,
  isSubscribed,
  onSelect,
}) => {
  const styles = useThemedStyles(createStyles);
  const isStacked = useIsTextLarge();
  const name = TIER_NAMES[tier];
  const allowance = `${formatTierTokens(tier)} a month`;
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${allowance}, ${price} a month${isSubscribed ? ', your plan' : ''}`}
      haptic="selection"
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <CheckIndicator isChecked={isSelected} />
      <View style={[styles.content, !isStacked && styles.row]}>
        <View style={[styles.description, !isStacked && styles.fill]}>
          <View style={styles.name}>
            <AppText variant="headline">{name}</AppText>
            {isSubscribed && <Badge label="Yours" tone="success" />}
          </View>
          <AppText variant="footnote" color="textSecondary">
            {allowance}
          </AppText>
        </View>
        <View style={isStacked ? styles.inlinePrice : styles.trailingPrice}>
          <AppText variant="headline">{price}</AppText>
          <AppText variant="footnote" color="textSecondary">
            a month
          </AppText>
        </View>
      </View>
    </PressableScale>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radii.card,
      borderWidth: 2,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
    fill: { flex: 1 },
    content: { flex: 1, columnGap: spacing.sm },
    row: { flexDirection: 'row' },
    description: { gap: 2 },
    name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
    inlinePrice: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
    },
    trailingPrice: { alignItems: 'flex-end', justifyContent: 'space-between' },
  });
