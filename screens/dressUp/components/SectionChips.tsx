import React, { useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { Chip } from '../../../components/Chip';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import type { Theme } from '../../../constants/theme';
import type { RailSection } from '../../../utils/dressUp/railSections';
import { useThemedStyles } from '../../../utils/theme';

interface SectionChipsProps {
  sections: RailSection[];
  value: RailSection;
  onChange: (section: RailSection) => void;
}

/** The rail's sections. The selected one scrolls to the middle, also when the stage selects it. */
export const SectionChips: React.FC<SectionChipsProps> = ({ sections, value, onChange }) => {
  const styles = useThemedStyles(createStyles);
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutsRef = useRef(new Map<RailSection, LayoutRectangle>());

  useEffect(() => {
    const layout = layoutsRef.current.get(value);
    if (!layout) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, layout.x - (windowWidth - layout.width) / 2),
    });
  }, [value, windowWidth]);

  return (
    <View role="radiogroup" aria-label="Category" style={styles.row}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {sections.map((section) => (
          <View
            key={section}
            onLayout={({ nativeEvent }) => layoutsRef.current.set(section, nativeEvent.layout)}
          >
            <Chip
              {...(section === 'undershirt'
                ? { label: 'Under', icon: 'layers-outline' }
                : {
                    label: CATEGORY_DETAILS[section].pluralLabel,
                    illustration: CATEGORY_DETAILS[section].illustration,
                  })}
              isSelected={section === value}
              onPress={() => onChange(section)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { marginHorizontal: -spacing.lg },
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  });
