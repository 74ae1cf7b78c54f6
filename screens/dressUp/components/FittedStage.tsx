import React, { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Stage } from '../../../components/Stage';

const MIN_SCALE = 2;
const MIN_HEIGHT = 228;
/** The art rows that the sprite and its podium need, and the rows that the backdrop has. */
const REQUIRED_ROW_COUNT = 108;
const BACKDROP_ROW_COUNT = 160;
/** The window width per step of scale at which the sprite leaves room beside it. */
const WINDOW_WIDTH_PER_SCALE = { 3: 120, 4: 90 };

interface FittedStageProps {
  variant?: 'blue' | 'lilac' | 'pink';
  hasProps?: boolean;
  maxScale: 3 | 4;
  renderSprite: (scale: number) => React.ReactNode;
  renderOverlay?: (scale: number) => React.ReactNode;
}

/** A stage that takes its column's free height and draws at the largest scale that fits. */
export const FittedStage: React.FC<FittedStageProps> = ({
  variant,
  hasProps,
  maxScale,
  renderSprite,
  renderOverlay,
}) => {
  const { width: windowWidth } = useWindowDimensions();
  const [height, setHeight] = useState<number | null>(null);
  const clampScale = (scale: number, limit: number): number =>
    Math.max(MIN_SCALE, Math.min(limit, Math.floor(scale)));
  const scaleLimit = clampScale(windowWidth / WINDOW_WIDTH_PER_SCALE[maxScale], maxScale);
  const scale = height === null ? scaleLimit : clampScale(height / REQUIRED_ROW_COUNT, scaleLimit);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.area, { maxHeight: BACKDROP_ROW_COUNT * scaleLimit }]}
    >
      <Stage
        variant={variant}
        hasProps={hasProps}
        scale={scale}
        sprite={renderSprite(scale)}
        style={[styles.stage, { maxHeight: BACKDROP_ROW_COUNT * scale }]}
      >
        {renderOverlay?.(scale)}
      </Stage>
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flexGrow: 1, flexBasis: MIN_HEIGHT, minHeight: MIN_HEIGHT },
  stage: { ...StyleSheet.absoluteFill, height: 'auto' },
});
