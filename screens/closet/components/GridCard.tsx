import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import type { Theme } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
import { useThemedStyles } from '../../../utils/theme';
import { TileCheckIndicator } from '../../components/TileCheckIndicator';

export const ITEM_TILE_ASPECT_RATIO = 165 / 152;
export const OUTFIT_TILE_ASPECT_RATIO = 165 / 204;

interface GridCardProps {
  title: string;
  subtitle: string;
  /** A state that only the tile shows, appended to the accessible name. */
  stateLabel?: string;
  /** Makes the card a checkbox in this state. */
  isSelected?: boolean;
  /** Shows the tile alone. The texts remain its accessible name. */
  isDense?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  /** The tile. */
  children: React.ReactNode;
}

export const GridCard: React.FC<GridCardProps> = ({
  title,
  subtitle,
  stateLabel,
  isSelected,
  isDense = false,
  onPress,
  onLongPress,
  children,
}) => {
  const { haptics } = useServices();
  const styles = useThemedStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const isCheckbox = isSelected !== undefined;
  const handleLongPress = (): void => {
    haptics.playEffect('medium');
    onLongPress?.();
  };

  return (
    <PressableScale
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={[title, subtitle, stateLabel].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      haptic={isCheckbox ? 'selection' : 'light'}
      onPress={onPress}
      onLongPress={onLongPress && handleLongPress}
      style={[styles.card, isDense ? styles.dense : styles.raised, isSelected && styles.selected]}
    >
      {children}
      {!isDense && (
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={isTextLarge ? 4 : 2}>
            {title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      )}
      {isCheckbox && <TileCheckIndicator isChecked={isSelected} style={styles.indicator} />}
    </PressableScale>
  );
};

const createStyles = ({ colors, radii, shadow, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      borderWidth: 2,
      borderRadius: radii.card,
    },
    raised: { ...shadow, padding: 2, borderColor: colors.surface, backgroundColor: colors.surface },
    dense: { borderColor: 'transparent', borderRadius: radii.tile + 2 },
    selected: { borderColor: colors.primary },
    texts: { padding: spacing.sm, paddingBottom: 6 },
    indicator: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  });
