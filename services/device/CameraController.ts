import type { CameraMode, CameraView } from 'expo-camera';
import { Platform } from 'react-native';
import { AppError } from '../../common/errors';
import type { Photo, RecordedVideo } from '../../types/media';
import type { CameraHandle, RecordingOptions } from '../Camera';
import { waitForDelay, waitForSettlement } from './timers';

const JPEG_QUALITY = 0.9;
/** Ends the recording if an encoder ignores the requested bitrate. */
const MAX_VIDEO_BYTE_COUNT = 7_800_000;
/** Android reports the end of a mode switch with onCameraReady; iOS reports nothing. */
const ANDROID_MODE_SWITCH_TIMEOUT_MS = 3000;
const IOS_MODE_SWITCH_DELAY_MS = 350;
const POLL_INTERVAL_MS = 100;
const MAX_START_ATTEMPT_COUNT = 20;
const FINALIZE_TIMEOUT_MS = 5000;
/** A recording that is stopped this early can fail because it has no frame yet. */
const FIRST_FRAME_TIMEOUT_MS = 1000;

type NativeRecording = ReturnType<CameraView['recordAsync']>;

/** Drives one `CameraView`, which captures photos in one mode and video in the other. */
export class CameraController implements CameraHandle {
  private view: CameraView | null = null;
  private isRecording = false;
  private isStopRequested = false;
  private resolveModeSwitch?: () => void;

  constructor(private readonly setMode: (mode: CameraMode) => void) {}

  /** The ref callback of the `CameraView`; `view` is null once it has unmounted. */
  readonly attachView = (view: CameraView | null): void => {
    this.view = view;
    if (!view) this.resolveModeSwitch?.();
  };

  handleCameraReady(): void {
    this.resolveModeSwitch?.();
  }

  async takePhoto(): Promise<Photo> {
    try {
      // Android unbinds the photo output in video mode.
      if (this.isRecording) throw new Error('A recording is in progress');
      const picture = await this.view?.takePictureAsync({ quality: JPEG_QUALITY });
      if (!picture) throw new Error('The camera view is not mounted');
      const { uri, width, height } = picture;
      return { uri, width, height, mimeType: 'image/jpeg' };
    } catch (error) {
      throw new AppError('cameraFailed', 'takePhoto failed', { cause: error });
    }
  }

  async recordVideo(options: RecordingOptions): Promise<RecordedVideo | null> {
    if (this.isRecording) throw new AppError('cameraFailed', 'A recording is in progress');
    this.isRecording = true;
    this.isStopRequested = false;
    try {
      await this.switchMode('video');
      return await this.recordWithRetries(options);
    } catch (error) {
      if (!this.view) return null;
      throw new AppError('cameraFailed', 'recordVideo failed', { cause: error });
    } finally {
      await this.switchMode('picture');
      this.isRecording = false;
    }
  }

  stopRecording(): void {
    this.isStopRequested = true;
  }

  private async switchMode(mode: CameraMode): Promise<void> {
    if (!this.view) return;
    const modeSwitch = new Promise<void>((resolve) => (this.resolveModeSwitch = resolve));
    this.setMode(mode);
    await waitForSettlement(
      modeSwitch,
      Platform.OS === 'ios' ? IOS_MODE_SWITCH_DELAY_MS : ANDROID_MODE_SWITCH_TIMEOUT_MS,
    );
  }

  /** recordAsync has no start event: it rejects at once until the video output exists. */
  private async recordWithRetries(options: RecordingOptions): Promise<RecordedVideo | null> {
    for (let attemptCount = 1; this.view && !this.isStopRequested; attemptCount += 1) {
      const startTimeMs = Date.now();
      const recording = this.view.recordAsync({
        maxDuration: options.maxDurationSeconds,
        maxFileSize: MAX_VIDEO_BYTE_COUNT,
        // iOS ignores videoBitrate unless a codec is named.
        codec: 'avc1',
      });
      const hasFailedToStart = await waitForSettlement(recording, POLL_INTERVAL_MS);
      if (!hasFailedToStart) return this.completeRecording(recording, startTimeMs, options);
      if (attemptCount === MAX_START_ATTEMPT_COUNT) {
        await recording;
        throw new Error(`Recording did not start in ${attemptCount} attempts`);
      }
      await waitForDelay(POLL_INTERVAL_MS);
    }
    return null;
  }

  private async completeRecording(
    recording: NativeRecording,
    startTimeMs: number,
    { maxDurationSeconds, onStart }: RecordingOptions,
  ): Promise<RecordedVideo | null> {
    onStart();
    let hasEnded = false;
    while (!hasEnded && this.view && !this.isStopRequested) {
      hasEnded = await waitForSettlement(recording, POLL_INTERVAL_MS);
    }
    const durationMs = Math.min(Date.now() - startTimeMs, maxDurationSeconds * 1000);
    if (!hasEnded) await this.stopNativeRecording(recording);

    try {
      const result = await recording;
      const mimeType = Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4';
      return result ? { uri: result.uri, durationMs, mimeType } : null;
    } catch (error) {
      if (this.isStopRequested && durationMs < FIRST_FRAME_TIMEOUT_MS) return null;
      throw error;
    }
  }

  /** Repeats the request, because iOS ignores one that arrives before the first frame. */
  private async stopNativeRecording(recording: NativeRecording): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < FINALIZE_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
      this.view?.stopRecording();
      if (await waitForSettlement(recording, POLL_INTERVAL_MS)) return;
    }
    throw new Error(`Recording did not end within ${FINALIZE_TIMEOUT_MS} ms`);
  }
}
