import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES, type Category } from '../../../common/category';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { CATEGORY_DETAILS } from '../../../constants/categories';

interface CategoryChipsProps {
  label: string;
  value: Category | null;
  onChange: (category: Category) => void;
}

export const CategoryChips: React.FC<CategoryChipsProps> = ({ label, value, onChange }) => (
  <View style={styles.field}>
    <AppText variant="footnoteStrong">{label}</AppText>
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={CATEGORY_DETAILS[category].label}
          illustration={CATEGORY_DETAILS[category].illustration}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
