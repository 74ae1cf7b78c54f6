import React, { type Dispatch } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { usePlacementGestures } from '../../../hooks/stickers/usePlacementGestures';
import type { ImageSize } from '../../../utils/fitImageSize';
import type { EditorAction, EditorState } from '../../../utils/stickers/editorState';
import { useTheme } from '../../../utils/theme';
import { CanvasPhoto } from './CanvasPhoto';
import { PlacedSticker } from './PlacedSticker';
import { SelectionFrame } from './SelectionFrame';

interface EditorCanvasProps {
  photoUri: string;
  /** In points. It must be referentially stable. */
  size: ImageSize;
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
}

export const EditorCanvas: React.FC<EditorCanvasProps> = ({ photoUri, size, state, dispatch }) => {
  const { radii } = useTheme();
  const { livePlacements, canvasGesture, handleGesture } = usePlacementGestures(
    state,
    dispatch,
    size,
  );
  const selectedPlacement = state.placements.find(({ id }) => id === state.selectedId);
  const liveProps = { livePlacements, canvas: size, dispatch };

  return (
    <View testID="editor-canvas" style={[styles.canvas, size, { borderRadius: radii.card }]}>
      <GestureDetector gesture={canvasGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <CanvasPhoto uri={photoUri} />
          {state.placements.map((placement) => (
            <PlacedSticker key={placement.id} placement={placement} {...liveProps} />
          ))}
        </View>
      </GestureDetector>
      {selectedPlacement && (
        <SelectionFrame
          key={selectedPlacement.id}
          placement={selectedPlacement}
          handleGesture={handleGesture}
          {...liveProps}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
});
