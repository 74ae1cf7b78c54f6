import React, { useCallback, useMemo, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Badge } from '../../../../components/Badge';
import { CheckeredPanel } from '../../../../components/CheckeredPanel';
import { useBrushGestures } from '../../../../hooks/addItem/useBrushGestures';
import type { EditorScene } from '../../../../hooks/addItem/useEditorScene';
import { rotateBox, rotateSize } from '../../../../utils/addItem/editor/cutoutGeometry';
import type { CutoutEdit, CutoutEditAction } from '../../../../utils/addItem/editor/editHistory';
import { createStroke, type BrushMode, type Trace } from '../../../../utils/addItem/editor/strokes';
import { focusViewport } from '../../../../utils/addItem/editor/viewport';
import type { ImageSize } from '../../../../utils/fitImageSize';
import { CutoutPicture } from './CutoutPicture';
import { LiveStroke } from './LiveStroke';

interface CutoutCanvasProps {
  scene: EditorScene;
  edit: CutoutEdit;
  /** Null while another tool is chosen. */
  brushMode: BrushMode | null;
  brushSize: number;
  pictureRef: RefObject<View | null>;
  dispatch: React.Dispatch<CutoutEditAction>;
}

export const CutoutCanvas: React.FC<CutoutCanvasProps> = ({
  scene,
  edit,
  brushMode,
  brushSize,
  pictureRef,
  dispatch,
}) => {
  const { rotationDegrees } = edit;
  const [canvasSize, setCanvasSize] = useState<ImageSize>({ width: 0, height: 0 });
  const pictureSize = useMemo(() => {
    const { width, height } = rotateSize(scene.area.sizePx, rotationDegrees);
    const scale = Math.min(canvasSize.width / width, canvasSize.height / height);
    return { width: width * scale, height: height * scale };
  }, [canvasSize, rotationDegrees, scene]);
  const initialViewport = useMemo(
    () => focusViewport(rotateBox(scene.area.imageBox, rotationDegrees), pictureSize, canvasSize),
    [canvasSize, pictureSize, rotationDegrees, scene],
  );

  const handleTrace = useCallback(
    (trace: Trace) => {
      if (!brushMode) return;
      const brush = { mode: brushMode, size: brushSize };
      dispatch({ type: 'paint', stroke: createStroke(trace, brush, pictureSize, rotationDegrees) });
    },
    [brushMode, brushSize, dispatch, pictureSize, rotationDegrees],
  );
  const { gesture, viewport, livePoints } = useBrushGestures(
    canvasSize,
    initialViewport,
    brushMode !== null,
    handleTrace,
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <CheckeredPanel style={styles.panel}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Cut-out canvas"
          onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
          style={styles.canvas}
        >
          <Animated.View style={[styles.content, zoomStyle]}>
            <CutoutPicture
              scene={scene}
              edit={edit}
              width={pictureSize.width}
              isSourceVisible={brushMode === 'restore'}
              pictureRef={pictureRef}
            />
          </Animated.View>
          {brushMode && (
            <LiveStroke
              points={livePoints}
              mode={brushMode}
              brushSize={brushSize}
              canvasSize={canvasSize}
            />
          )}
        </View>
      </GestureDetector>
      <Badge tone="overlay" icon="expand-outline" label="Pinch to zoom" style={styles.hint} />
    </CheckeredPanel>
  );
};

const styles = StyleSheet.create({
  panel: { flex: 1 },
  canvas: { flex: 1, pointerEvents: 'box-only' },
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  hint: { position: 'absolute', left: 8, bottom: 8, pointerEvents: 'none' },
});
