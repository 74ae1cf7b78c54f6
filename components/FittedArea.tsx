import React, { useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ImageSize } from '../utils/fitImageSize';

interface FittedAreaProps {
  /** Width divided by height. */
  aspectRatio: number;
  style?: StyleProp<ViewStyle>;
  /** Receives the largest size of `aspectRatio` that fits, once the area is measured. */
  children: (size: ImageSize) => React.ReactNode;
}

/** Fills its parent and centres its content, which does not affect the layout. */
export const FittedArea: React.FC<FittedAreaProps> = ({ aspectRatio, style, children }) => {
  const [areaSize, setAreaSize] = useState<ImageSize | null>(null);
  const width = areaSize ? Math.min(areaSize.width, areaSize.height * aspectRatio) : 0;
  const size = useMemo(() => ({ width, height: width / aspectRatio }), [width, aspectRatio]);
  return (
    <View style={[styles.area, style]}>
      <View
        testID="fitted-area"
        onLayout={({ nativeEvent }) => setAreaSize(nativeEvent.layout)}
        style={styles.content}
      >
        {width > 0 && children(size)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
