import { useEffect, useMemo } from 'react';
import { Gesture, State, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Trace } from '../../utils/addItem/editor/strokes';
import { clampViewport, type Viewport } from '../../utils/addItem/editor/viewport';
import type { ImageSize } from '../../utils/fitImageSize';

/** As a factor of the initial zoom. */
const MAX_ZOOM = 6;

interface BrushGestures {
  gesture: ComposedGesture;
  viewport: SharedValue<Viewport>;
  /** The stroke in progress, from the centre of the canvas. */
  livePoints: SharedValue<Point[]>;
}

/**
 * One finger paints; two, or one without `canPaint`, pan and zoom. All of it runs on the UI thread,
 * and `onTrace` receives a stroke when its finger lifts. A new `initialViewport` resets the zoom.
 */
export function useBrushGestures(
  canvasSize: ImageSize,
  initialViewport: Viewport,
  canPaint: boolean,
  onTrace: (trace: Trace) => void,
): BrushGestures {
  const viewport = useSharedValue(initialViewport);
  const livePoints = useSharedValue<Point[]>([]);
  const maxScale = initialViewport.scale * MAX_ZOOM;

  useEffect(() => viewport.set(initialViewport), [initialViewport, viewport]);

  return useMemo(() => {
    const getOffsetFromCenter = (x: number, y: number): Point => {
      'worklet';
      return { x: x - canvasSize.width / 2, y: y - canvasSize.height / 2 };
    };
    const setViewport = (nextViewport: Viewport): void => {
      'worklet';
      viewport.set(clampViewport(nextViewport, canvasSize));
    };

    const panGesture = Gesture.Pan()
      .withTestId('cutout-pan')
      .minDistance(1)
      .averageTouches(true)
      // iOS reports two fingers that land together before it begins the gesture.
      .onBegin(({ x, y, numberOfPointers }) =>
        livePoints.set(canPaint && numberOfPointers <= 1 ? [getOffsetFromCenter(x, y)] : []),
      )
      .onTouchesDown(({ numberOfTouches }) => {
        if (numberOfTouches > 1) livePoints.set([]);
      })
      .onChange(({ x, y, changeX, changeY }) => {
        const points = livePoints.get();
        const current = viewport.get();
        if (points.length > 0) livePoints.set([...points, getOffsetFromCenter(x, y)]);
        else setViewport({ scale: current.scale, x: current.x + changeX, y: current.y + changeY });
      })
      .onFinalize(({ state }) => {
        const points = livePoints.get();
        livePoints.set([]);
        // A tap ends as failed. The system cancels a touch that becomes its back gesture.
        if (points.length === 0 || state === State.CANCELLED) return;
        scheduleOnRN(onTrace, { points, viewport: viewport.get() });
      });
    const pinchGesture = Gesture.Pinch()
      .withTestId('cutout-pinch')
      .onStart(() => livePoints.set([]))
      .onChange(({ scaleChange, focalX, focalY }) => {
        const current = viewport.get();
        const focus = getOffsetFromCenter(focalX, focalY);
        const scale = clamp(current.scale * scaleChange, 1, maxScale);
        setViewport({
          scale,
          x: focus.x + ((current.x - focus.x) * scale) / current.scale,
          y: focus.y + ((current.y - focus.y) * scale) / current.scale,
        });
      });

    return { gesture: Gesture.Simultaneous(panGesture, pinchGesture), viewport, livePoints };
  }, [canPaint, canvasSize, livePoints, maxScale, onTrace, viewport]);
}
