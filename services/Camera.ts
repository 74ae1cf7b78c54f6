import type React from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Photo, RecordedVideo } from '../types/media';

export interface RecordingOptions {
  maxDurationSeconds: number;
  /** Called when the camera starts to record, after its switch to video. */
  onStart: () => void;
}

/** Both capture methods reject with the `AppError` 'cameraFailed'. */
export interface CameraHandle {
  takePhoto(): Promise<Photo>;
  /**
   * Switches to video, records until `stopRecording` or `maxDurationSeconds`, and switches back.
   * Resolves to null when it was stopped, or the preview unmounted, before anything was recorded;
   * `takePhoto` works as soon as it settles.
   */
  recordVideo(options: RecordingOptions): Promise<RecordedVideo | null>;
  stopRecording(): void;
}

export interface CameraPreviewProps {
  ref?: React.Ref<CameraHandle>;
  facing: 'back' | 'front';
  isFlashOn?: boolean;
  /** Records without sound, which needs no microphone permission. Defaults to true. */
  isMuted?: boolean;
  onReady?: () => void;
  onError?: () => void;
  /** Turns scanning on. It is called many times a second while a QR code is in view. */
  onQrCode?: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  /** Needs the 'camera' permission. Mount one at a time. */
  Preview: React.ComponentType<CameraPreviewProps>;
}
