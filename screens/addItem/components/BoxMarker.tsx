import React, { useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Box } from '../../../common/aiJobs';
import { AppImage } from '../../../components/AppImage';
import { Badge } from '../../../components/Badge';
import { Chip } from '../../../components/Chip';
import { MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import {
  centerBox,
  dragBox,
  listCorners,
  WHOLE_PHOTO_BOX,
  type Point,
} from '../../../utils/addItem/markedBox';
import { useThemedStyles } from '../../../utils/theme';

const HANDLE_SIZE = 20;

interface BoxMarkerProps {
  photoUri: string | null;
  aspectRatio: number;
  box: Box | null;
  onChange: (box: Box) => void;
}

/** A photo on which a tap places a box, and a drag draws, moves or resizes it. It fills its parent. */
export const BoxMarker: React.FC<BoxMarkerProps> = ({ photoUri, aspectRatio, box, onChange }) => {
  const styles = useThemedStyles(createStyles);
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [dragStart, setDragStart] = useState<Point>({ x: 0, y: 0 });
  const [draggedBox, setDraggedBox] = useState<Box | null>(null);
  const width = Math.min(area.width, area.height * aspectRatio);
  const height = width / aspectRatio;
  const shownBox = draggedBox ?? box;

  const toFractions = ({ x, y }: Point): Point => ({ x: x / width, y: y / height });
  const tolerance = toFractions({ x: MIN_TOUCH_TARGET / 2, y: MIN_TOUCH_TARGET / 2 });
  const dragTo = (point: Point): Box => dragBox(box, dragStart, toFractions(point), tolerance);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onBegin((event) => setDragStart(toFractions(event)))
    .onUpdate((event) => setDraggedBox(dragTo(event)))
    .onEnd((event) => onChange(dragTo(event)))
    .onFinalize(() => setDraggedBox(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event) => onChange(centerBox(box, toFractions(event))));

  const getPosition = ({ x, y }: Point): ViewStyle => ({ left: x * width, top: y * height });

  return (
    <View style={styles.container}>
      <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        <GestureDetector gesture={Gesture.Race(pan, tap)}>
          <View
            accessible
            role="img"
            aria-label={box ? 'Your photo, with the item marked' : 'Your photo'}
            style={{ width, height }}
          >
            <AppImage source={photoUri} contentFit="fill" style={styles.photo} />
            {shownBox ? (
              <>
                <View
                  style={[
                    styles.box,
                    getPosition(shownBox),
                    { width: shownBox.width * width, height: shownBox.height * height },
                  ]}
                />
                {listCorners(shownBox).map((corner, index) => (
                  <View key={index} style={[styles.handle, getPosition(corner)]} />
                ))}
              </>
            ) : (
              <Badge tone="overlay" icon="hand-left" label="Tap the item" style={styles.hint} />
            )}
          </View>
        </GestureDetector>
      </View>
      <Chip
        role="button"
        icon="scan-outline"
        label="Use the whole photo"
        onPress={() => onChange(WHOLE_PHOTO_BOX)}
      />
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    container: { flex: 1, alignItems: 'center', gap: spacing.sm },
    area: {
      flex: 1,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.tile,
      backgroundColor: colors.surfaceMuted,
    },
    photo: { ...StyleSheet.absoluteFill, borderRadius: radii.tile, pointerEvents: 'none' },
    hint: { alignSelf: 'center', marginTop: spacing.md },
    box: {
      position: 'absolute',
      borderWidth: 3,
      borderColor: colors.primary,
      backgroundColor: '#FFFFFF26',
    },
    handle: {
      position: 'absolute',
      width: HANDLE_SIZE,
      height: HANDLE_SIZE,
      margin: -HANDLE_SIZE / 2,
      borderRadius: radii.pill,
      borderWidth: 3,
      borderColor: colors.onFill,
      backgroundColor: colors.primary,
    },
  });
