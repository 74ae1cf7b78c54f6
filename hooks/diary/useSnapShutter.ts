import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type RefObject } from 'react';
import type { CameraHandle } from '../../services/Camera';
import type { SnapCapture } from '../../types/media';
import { MAX_VIDEO_DURATION_MS } from '../../utils/snapMedia';
import { useAsyncAction } from '../useAsyncAction';
import { useIsAppInForeground } from '../useIsAppInForeground';
import { useServices } from '../useServices';

/** A press of this duration starts a recording. */
export const HOLD_DELAY_MS = 300;
/** A shorter recording comes from a slow tap, and gives a photo instead. */
const MIN_VIDEO_DURATION_MS = 500;

export interface SnapShutterControls {
  isCapturing: boolean;
  isRecording: boolean;
  isTakingPhoto: boolean;
  takePhoto: () => void;
  startRecording: () => void;
  stopRecording: () => void;
}

/** Calls `onCapture` once per press, unless the preview unmounts before anything is captured. */
export function useSnapShutter(
  cameraRef: RefObject<CameraHandle | null>,
  onCapture: (capture: SnapCapture) => void,
): SnapShutterControls {
  const { haptics } = useServices();
  const [isRecording, setIsRecording] = useState(false);
  const [isTakingPhoto, setIsTakingPhoto] = useState(false);
  const isAppInForeground = useIsAppInForeground();
  const stopRecording = (): void => cameraRef.current?.stopRecording();

  // Closing the camera or leaving the app ends the recording, which then goes to its review.
  usePreventRemove(isRecording, stopRecording);
  useEffect(() => {
    if (!isAppInForeground) cameraRef.current?.stopRecording();
  }, [isAppInForeground, cameraRef]);

  async function captureVideo(camera: CameraHandle): Promise<SnapCapture | null> {
    try {
      const video = await camera.recordVideo({
        maxDurationSeconds: MAX_VIDEO_DURATION_MS / 1000,
        onStart: () => setIsRecording(true),
      });
      const isUsable = video && video.durationMs >= MIN_VIDEO_DURATION_MS;
      return isUsable ? { mediaType: 'video', ...video } : null;
    } finally {
      setIsRecording(false);
    }
  }

  async function takeStillPhoto(camera: CameraHandle): Promise<SnapCapture> {
    setIsTakingPhoto(true);
    const photo = await camera.takePhoto().finally(() => setIsTakingPhoto(false));
    return { mediaType: 'photo', ...photo };
  }

  const capture = useAsyncAction(async (mediaType: SnapCapture['mediaType']) => {
    if (!cameraRef.current) return;
    haptics.playEffect('medium');
    const video = mediaType === 'video' ? await captureVideo(cameraRef.current) : null;
    if (video) onCapture(video);
    else if (cameraRef.current) onCapture(await takeStillPhoto(cameraRef.current));
  });

  return {
    isCapturing: capture.isRunning,
    isRecording,
    isTakingPhoto,
    takePhoto: () => capture.runAction('photo'),
    startRecording: () => capture.runAction('video'),
    stopRecording,
  };
}
