import React from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { COMPACT_FONT_SCALE_LIMIT, type ColorToken } from '../../../constants/theme';
import type { WornOutfit } from '../../../types/records';
import { describeWornOutfit, NO_WORN_OUTFIT } from '../../../utils/diary/wornOutfits';
import { useTheme } from '../../../utils/theme';
import { WornOutfitRow } from './WornOutfitRow';

interface OutfitChoiceCardProps {
  /** Null until the user has chosen. */
  wornOutfit: WornOutfit | null;
  /** The subtitle while `wornOutfit` is null. */
  hint?: string;
  /** Replaces the texts and the picture of `wornOutfit`. */
  content?: { title: string; subtitle: string; thumbnail: React.ReactNode };
  /** Without it the card only displays the outfit. */
  onPress?: () => void;
  isDisabled?: boolean;
  color?: ColorToken;
}

export const OutfitChoiceCard: React.FC<OutfitChoiceCardProps> = ({
  wornOutfit,
  hint = 'For your avatar',
  content,
  onPress,
  isDisabled,
  color,
}) => {
  const { spacing } = useTheme();
  const texts =
    content ??
    (wornOutfit ? describeWornOutfit(wornOutfit) : { title: 'Add your outfit', subtitle: hint });

  return (
    <Card
      color={color}
      padding={spacing.sm}
      label={wornOutfit ? `${texts.title}, change outfit` : 'Choose an outfit'}
      isDisabled={isDisabled}
      onPress={onPress}
    >
      <WornOutfitRow wornOutfit={wornOutfit ?? NO_WORN_OUTFIT} {...texts}>
        {onPress && (
          <AppText
            variant="label"
            color="primaryText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {wornOutfit ? 'Change' : 'Choose'}
          </AppText>
        )}
      </WornOutfitRow>
    </Card>
  );
};
