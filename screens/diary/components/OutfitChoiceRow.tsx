import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipRow } from '../../../components/ChipRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SelectableTile } from '../../../components/SelectableTile';
import { COMPACT_FONT_SCALE_LIMIT } from '../../../constants/theme';
import { useOutfitChoices } from '../../../hooks/diary/useOutfitChoices';
import { useOutfits } from '../../../hooks/useRecords';
import type { WornOutfit } from '../../../types/records';
import type { DayLooks } from '../../../utils/diary/dayLooks';
import { isSameWornOutfit } from '../../../utils/diary/wornOutfits';
import { useTheme } from '../../../utils/theme';
import { LookTile } from './LookTile';

const TILE_WIDTH = 98;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

interface OutfitChoiceRowProps {
  date: string;
  dayLooks: DayLooks;
  selectedOutfit: WornOutfit | undefined;
  onSelect: (wornOutfit: WornOutfit) => void;
  onSeeAll: () => void;
}

export const OutfitChoiceRow: React.FC<OutfitChoiceRowProps> = ({
  date,
  dayLooks,
  selectedOutfit,
  onSelect,
  onSeeAll,
}) => {
  const { spacing } = useTheme();
  const choices = useOutfitChoices(date, dayLooks);
  const hasOutfits = useOutfits().records.length > 0;
  if (choices.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader
        variant="label"
        title="Choose an outfit"
        action={hasOutfits ? { label: 'See all', onPress: onSeeAll } : undefined}
      />
      <ChipRow label="Outfits" parentPadding={spacing.xl}>
        {choices.map(({ look, name, note }, index) => (
          <View key={index} style={styles.choice}>
            <SelectableTile
              hasCheckMark
              label={`${name}, ${note}`}
              isSelected={!!selectedOutfit && isSameWornOutfit(look.wornOutfit, selectedOutfit)}
              onPress={() => onSelect(look.wornOutfit)}
            >
              <LookTile isCollage look={look} scale={1} style={styles.tile} />
            </SelectableTile>
            <View aria-hidden>
              <AppText variant="footnoteStrong" {...TEXT_PROPS}>
                {name}
              </AppText>
              <AppText variant="caption" color="textSecondary" {...TEXT_PROPS}>
                {note}
              </AppText>
            </View>
          </View>
        ))}
      </ChipRow>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: 4 },
  choice: { width: TILE_WIDTH, gap: 6 },
  tile: { width: TILE_WIDTH, height: 122 },
});
