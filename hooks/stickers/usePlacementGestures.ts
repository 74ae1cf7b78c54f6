import { useEffect, useMemo, type Dispatch } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ImageSize } from '../../utils/fitImageSize';
import type { EditorAction, EditorState } from '../../utils/stickers/editorState';
import {
  applyHandleDrag,
  findPlacementAt,
  transformPlacement,
  type Placement,
  type PlacementTransform,
} from '../../utils/stickers/placementGeometry';

/** Points that a finger may move during a tap. */
const TAP_TOLERANCE = 4;

interface PlacementGestures {
  /** The placements as the fingers move them, ahead of the editor's state. */
  livePlacements: SharedValue<Placement[]>;
  canvasGesture: ComposedGesture;
  handleGesture: PanGesture;
}

/**
 * One finger drags the sticker under it; two also scale and rotate it, or the selected sticker if
 * they touch none. All of it runs on the UI thread and reaches `dispatch` as one undo step.
 */
export function usePlacementGestures(
  { placements, selectedId }: EditorState,
  dispatch: Dispatch<EditorAction>,
  canvas: ImageSize,
): PlacementGestures {
  const livePlacements = useSharedValue(placements);
  const liveSelectedId = useSharedValue(selectedId);
  const targetId = useSharedValue<string | null>(null);
  const activeGestureCount = useSharedValue(0);
  const handleStartPlacement = useSharedValue<Placement | null>(null);

  useEffect(() => livePlacements.set(placements), [livePlacements, placements]);
  useEffect(() => liveSelectedId.set(selectedId), [liveSelectedId, selectedId]);

  return useMemo(() => {
    const findTarget = (): Placement | undefined => {
      'worklet';
      return livePlacements.get().find(({ id }) => id === targetId.get());
    };
    const updateTarget = (getChanges: (target: Placement) => Partial<PlacementTransform>): void => {
      'worklet';
      livePlacements.set(
        livePlacements
          .get()
          .map((placement) =>
            placement.id === targetId.get()
              ? transformPlacement(placement, getChanges(placement))
              : placement,
          ),
      );
    };
    const targetPlacementAt = (x: number, y: number): void => {
      'worklet';
      const id = findPlacementAt(livePlacements.get(), { x, y }, canvas)?.id ?? null;
      targetId.set(id);
      if (id !== null) scheduleOnRN(dispatch, { type: 'select', id });
    };
    const startGesture = (): void => {
      'worklet';
      activeGestureCount.set(activeGestureCount.get() + 1);
    };
    const startGestureOnSelection = (): void => {
      'worklet';
      if (!findTarget()) targetId.set(liveSelectedId.get());
      startGesture();
    };
    const endGesture = (): void => {
      'worklet';
      activeGestureCount.set(activeGestureCount.get() - 1);
      const target = findTarget();
      if (activeGestureCount.get() > 0 || !target) return;
      const { id, x, y, size, rotation } = target;
      scheduleOnRN(dispatch, { type: 'transform', id, transform: { x, y, size, rotation } });
    };

    const panGesture = Gesture.Pan()
      .withTestId('sticker-pan')
      .minDistance(TAP_TOLERANCE)
      .averageTouches(true)
      .onBegin(({ x, y }) => targetPlacementAt(x, y))
      .onStart(startGesture)
      .onChange(({ changeX, changeY }) =>
        updateTarget(({ x, y }) => ({
          x: x + changeX / canvas.width,
          y: y + changeY / canvas.height,
        })),
      )
      .onEnd(endGesture);
    const pinchGesture = Gesture.Pinch()
      .withTestId('sticker-pinch')
      .onStart(startGestureOnSelection)
      .onChange(({ scaleChange }) => updateTarget(({ size }) => ({ size: size * scaleChange })))
      .onEnd(endGesture);
    const rotationGesture = Gesture.Rotation()
      .withTestId('sticker-rotation')
      .onStart(startGestureOnSelection)
      .onChange(({ rotationChange }) =>
        updateTarget(({ rotation }) => ({ rotation: rotation + rotationChange })),
      )
      .onEnd(endGesture);
    const deselectGesture = Gesture.Tap()
      .maxDistance(TAP_TOLERANCE)
      .onStart(() => {
        if (targetId.get() === null) scheduleOnRN(dispatch, { type: 'select', id: null });
      });

    const handleGesture = Gesture.Pan()
      .withTestId('sticker-handle')
      .minDistance(TAP_TOLERANCE)
      .onStart(() => {
        targetId.set(liveSelectedId.get());
        handleStartPlacement.set(findTarget() ?? null);
        startGesture();
      })
      .onUpdate(({ translationX, translationY }) => {
        const start = handleStartPlacement.get();
        if (!start) return;
        updateTarget(() => applyHandleDrag(start, { x: translationX, y: translationY }, canvas));
      })
      .onEnd(endGesture);

    return {
      livePlacements,
      canvasGesture: Gesture.Simultaneous(
        panGesture,
        pinchGesture,
        rotationGesture,
        deselectGesture,
      ),
      handleGesture,
    };
  }, [
    activeGestureCount,
    canvas,
    dispatch,
    handleStartPlacement,
    livePlacements,
    liveSelectedId,
    targetId,
  ]);
}
