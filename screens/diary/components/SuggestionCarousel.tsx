import React, { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useIsWindowShort } from '../../../components/useIsWindowShort';
import type { Theme } from '../../../constants/theme';
import { useSuggestions } from '../../../hooks/diary/useSuggestions';
import { useLogToday } from '../../../hooks/diary/useWearToday';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getLookName, type DayLooks } from '../../../utils/diary/dayLooks';
import {
  getSuggestedLook,
  SUGGESTION_COUNT,
} from '../../../utils/diary/suggestions/suggestOutfits';
import { isSameWornOutfit } from '../../../utils/diary/wornOutfits';
import { useTheme, useThemedStyles } from '../../../utils/theme';
import { NoSuggestionsCard } from './NoSuggestionsCard';
import { SuggestionCard } from './SuggestionCard';

/** The part of the next card that shows at the edge. */
const PEEK_WIDTH = 20;
const MIN_LARGE_SPRITE_CARD_WIDTH = 320;

interface SuggestionCarouselProps {
  todayDate: string;
  dayLooks: DayLooks;
}

/** Today's plan and the suggestions, with a button that logs the one in view. */
export const SuggestionCarousel: React.FC<SuggestionCarouselProps> = ({ todayDate, dayLooks }) => {
  const styles = useThemedStyles(createStyles);
  const { spacing } = useTheme();
  const navigation = useAppNavigation();
  const windowWidth = useWindowDimensions().width;
  const isWindowShort = useIsWindowShort();
  const suggestions = useSuggestions(todayDate, dayLooks);
  const logToday = useLogToday();
  const [scrolledIndex, setScrolledIndex] = useState(0);

  const plan = dayLooks.get(todayDate);
  const suggestedCards = suggestions
    .map((suggestion) => ({ look: getSuggestedLook(suggestion), reason: suggestion.reason }))
    .filter(({ look }) => !plan || !isSameWornOutfit(look.wornOutfit, plan.wornOutfit));
  const planCards = plan
    ? [{ look: plan, reason: { title: 'Your plan for today', detail: getLookName(plan) } }]
    : [];
  const cards = [...planCards, ...suggestedCards].slice(0, SUGGESTION_COUNT);
  if (cards.length === 0) return <NoSuggestionsCard />;

  const currentCard = cards[Math.min(Math.max(scrolledIndex, 0), cards.length - 1)];
  const cardWidth = windowWidth - 2 * spacing.lg - (cards.length > 1 ? PEEK_WIDTH : 0);
  const pageWidth = cardWidth + spacing.md;
  const spriteScale = isWindowShort || cardWidth < MIN_LARGE_SPRITE_CARD_WIDTH ? 2 : 3;

  return (
    <View>
      <ScrollView
        horizontal
        disableIntervalMomentum
        testID="suggestion-carousel"
        decelerationRate="fast"
        snapToInterval={pageWidth}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
        contentContainerStyle={styles.cards}
      >
        {cards.map((card, index) => (
          <SuggestionCard
            key={index}
            {...card}
            index={index}
            cardCount={cards.length}
            width={cardWidth}
            spriteScale={spriteScale}
          />
        ))}
      </ScrollView>
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="camera"
            label="Snap"
            onPress={() => navigation.navigate('SnapCamera')}
          />
          <Button
            icon="checkmark"
            label="Wear this"
            accessibilityLabel={`Wear this: ${getLookName(currentCard.look)}`}
            isBusy={logToday.isRunning}
            onPress={() => logToday.runAction(currentCard.look.wornOutfit)}
          />
        </ButtonRow>
      </View>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    actions: { paddingHorizontal: spacing.lg },
  });
