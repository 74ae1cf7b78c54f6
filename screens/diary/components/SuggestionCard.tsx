import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import type { Theme } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Look } from '../../../utils/diary/dayLooks';
import type { Reason } from '../../../utils/diary/suggestions/describeSuggestion';
import { useThemedStyles } from '../../../utils/theme';
import { LookPreview } from './LookPreview';

interface SuggestionCardProps {
  look: Look;
  reason: Reason;
  index: number;
  cardCount: number;
  width: number;
  spriteScale: number;
}

/** Opens its items in Dress-Up. */
export const SuggestionCard: React.FC<SuggestionCardProps> = ({
  look,
  reason,
  index,
  cardCount,
  width,
  spriteScale,
}) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const itemIds = look.items.map(({ id }) => id);
  const itemNames = look.items.map(({ name }) => name).join(', ');

  return (
    <Card
      padding={4}
      label={`Look ${index + 1} of ${cardCount}. ${reason.title}. ${itemNames}. Open in Dress-Up`}
      onPress={() => navigation.navigate('Tabs', { screen: 'DressUp', params: { itemIds } })}
      style={{ width }}
    >
      <LookPreview look={look} scale={spriteScale} />
      {!look.outfit?.spriteConfig && <Badge icon="pencil" label="Sketch" style={styles.badge} />}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="label" style={styles.title}>
            {reason.title}
          </AppText>
          {cardCount > 1 &&
            Array.from({ length: cardCount }, (_dot, dotIndex) => (
              <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.currentDot]} />
            ))}
        </View>
        <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
          {reason.detail}
        </AppText>
      </View>
    </Card>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: spacing.md,
      right: spacing.md,
      backgroundColor: colors.surface,
    },
    texts: { gap: 2, padding: spacing.sm, paddingTop: spacing.md },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    title: { flex: 1 },
    dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
    currentDot: { width: 16, backgroundColor: colors.primary },
  });
