import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppImage } from '../../components/AppImage';
import { Illustration } from '../../components/Illustration';
import { getImageAccessibilityProps } from '../../components/imageAccessibility';
import { useFileUri } from '../../hooks/useRecords';
import type { Item } from '../../types/records';
import { arrangeCollage } from '../../utils/dressUp/arrangeCollage';

/** The main column is wider. */
const COLUMN_WEIGHTS = [1.15, 1];

interface OutfitCollageProps {
  items: Item[];
  /** The accessible name. Without it the collage is decorative. */
  label?: string;
  /** Sets the size. */
  style?: StyleProp<ViewStyle>;
}

/** The cut-outs of `items` as a flat lay on a transparent background. */
export const OutfitCollage: React.FC<OutfitCollageProps> = ({ items, label, style }) => {
  const getFileUri = useFileUri();
  return (
    <View {...getImageAccessibilityProps(label)} style={[styles.collage, style]}>
      {items.length === 0 && <Illustration name="category-dress" scale={2} />}
      {arrangeCollage(items).map((rows, columnIndex) => (
        <View key={columnIndex} style={[styles.column, { flex: COLUMN_WEIGHTS[columnIndex] }]}>
          {rows.map((row, rowIndex) => (
            <View key={rowIndex} style={[styles.row, { flex: row.weight }]}>
              {row.items.map(({ id, thumbnailPath }) => (
                <AppImage
                  key={id}
                  source={{ uri: getFileUri(thumbnailPath) }}
                  contentFit="contain"
                  enforceEarlyResizing
                  style={styles.image}
                />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  collage: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  column: { alignSelf: 'stretch', gap: 2 },
  row: { flexDirection: 'row' },
  image: { flex: 1 },
});
