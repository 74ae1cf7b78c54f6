import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Trace, Viewport } from '../../utils/addItem/editor/strokes';
import type { ImageSize } from '../../utils/fitImageSize';

const MAX_ZOOM = 6;

interface BrushGestures {
  gesture: ComposedGesture;
  viewport: SharedValue<Viewport>;
  /** The stroke in progress, from the centre of the canvas. */
  livePoints: SharedValue<Point[]>;
}

/**
 * One finger paints; two, or one without `canPaint`, pan and zoom. All of it runs on the UI thread,
 * and `onTrace` receives a stroke when its finger lifts.
 */
export function useBrushGestures(
  canvasSize: ImageSize,
  canPaint: boolean,
  onTrace: (trace: Trace) => void,
): BrushGestures {
  const viewport = useSharedValue<Viewport>({ scale: 1, x: 0, y: 0 });
  const livePoints = useSharedValue<Point[]>([]);

  return useMemo(() => {
    const getOffsetFromCenter = (x: number, y: number): Point => {
      'worklet';
      return { x: x - canvasSize.width / 2, y: y - canvasSize.height / 2 };
    };
    const setViewport = ({ scale, x, y }: Viewport): void => {
      'worklet';
      const maxX = (canvasSize.width * (scale - 1)) / 2;
      const maxY = (canvasSize.height * (scale - 1)) / 2;
      viewport.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
    };

    const panGesture = Gesture.Pan()
      .withTestId('cutout-pan')
      .minDistance(1)
      .averageTouches(true)
      .onBegin(({ x, y }) => livePoints.set(canPaint ? [getOffsetFromCenter(x, y)] : []))
      .onTouchesDown(({ numberOfTouches }) => {
        if (numberOfTouches > 1) livePoints.set([]);
      })
      .onChange(({ x, y, changeX, changeY }) => {
        const points = livePoints.get();
        const current = viewport.get();
        if (points.length > 0) livePoints.set([...points, getOffsetFromCenter(x, y)]);
        else setViewport({ scale: current.scale, x: current.x + changeX, y: current.y + changeY });
      })
      .onFinalize(() => {
        const points = livePoints.get();
        livePoints.set([]);
        if (points.length > 0) scheduleOnRN(onTrace, { points, viewport: viewport.get() });
      });
    const pinchGesture = Gesture.Pinch()
      .withTestId('cutout-pinch')
      .onStart(() => livePoints.set([]))
      .onChange(({ scaleChange, focalX, focalY }) => {
        const current = viewport.get();
        const focus = getOffsetFromCenter(focalX, focalY);
        const scale = clamp(current.scale * scaleChange, 1, MAX_ZOOM);
        setViewport({
          scale,
          x: focus.x + ((current.x - focus.x) * scale) / current.scale,
          y: focus.y + ((current.y - focus.y) * scale) / current.scale,
        });
      });

    return { gesture: Gesture.Simultaneous(panGesture, pinchGesture), viewport, livePoints };
  }, [canPaint, canvasSize, livePoints, onTrace, viewport]);
}
