import { act, render, screen } from '@testing-library/react-native';
import { CameraView, type CameraViewProps } from 'expo-camera';
import { createRef, useEffect, useImperativeHandle, type Ref } from 'react';
import { Platform } from 'react-native';
import type { CameraHandle, CameraPreviewProps } from '../Camera';
import { DeviceCameraPreview } from './DeviceCameraPreview';

jest.mock('expo-camera', () => ({ CameraView: jest.fn() }));

const REBIND_DELAY_MS = 200;
const nativeView = {
  takePictureAsync: jest.fn(),
  recordAsync: jest.fn(),
  stopRecording: jest.fn(),
};
const getViewProps = () => jest.mocked(CameraView).mock.lastCall?.[0] as CameraViewProps;
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Only Android emits onCameraReady after a mode switch. */
function MockCameraView({ ref, mode }: CameraViewProps & { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => nativeView, []);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const timer = setTimeout(() => getViewProps().onCameraReady?.(), REBIND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [mode]);
  return null;
}

function renderCamera(props?: Partial<CameraPreviewProps>) {
  const ref = createRef<CameraHandle>();
  render(<DeviceCameraPreview ref={ref} facing="back" {...props} />);
  return ref.current!;
}

/** `outcome` resolves to the video, null or the error. */
function startRecording() {
  const camera = renderCamera();
  const onStart = jest.fn();
  let outcome!: Promise<unknown>;
  act(() => {
    outcome = camera.recordVideo({ maxDurationSeconds: 15, onStart }).catch((error) => error);
  });
  return { camera, onStart, outcome };
}

async function stopRecordingAfter(camera: CameraHandle, durationMs: number) {
  await advanceTime(durationMs);
  camera.stopRecording();
  await advanceTime(10_000);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(CameraView).mockImplementation(MockCameraView as never);
  nativeView.takePictureAsync.mockResolvedValue({ uri: 'file:///a.jpg', width: 3, height: 4 });
  nativeView.stopRecording.mockReset();
  nativeView.recordAsync.mockReset().mockImplementation(
    ({ maxDuration }) =>
      new Promise((resolve) => {
        const finishRecording = () => resolve({ uri: 'file:///video' });
        nativeView.stopRecording.mockImplementation(finishRecording);
        setTimeout(finishRecording, maxDuration * 1000);
      }),
  );
});

afterEach(() => jest.useRealTimers());

it('takes a JPEG photo', async () => {
  expect(await renderCamera().takePhoto()).toEqual({
    uri: 'file:///a.jpg',
    width: 3,
    height: 4,
    mimeType: 'image/jpeg',
  });
});

it('reports a failed photo as cameraFailed', async () => {
  nativeView.takePictureAsync.mockRejectedValue(new Error('Image could not be captured'));

  await expect(renderCamera().takePhoto()).rejects.toMatchObject({ code: 'cameraFailed' });
});

it('asks expo-camera for 15 s at a bitrate that stays under 8 MB', async () => {
  startRecording();

  await advanceTime(1000);

  expect(nativeView.recordAsync.mock.calls).toEqual([
    [{ maxDuration: 15, maxFileSize: 7_800_000, codec: 'avc1' }],
  ]);
  expect(getViewProps()).toMatchObject({ mode: 'video', videoBitrate: 3_000_000 });
});

it('resolves at the maximum duration and returns to picture mode', async () => {
  const { outcome } = startRecording();

  await advanceTime(20_000);

  expect(await outcome).toEqual({
    uri: 'file:///video',
    durationMs: 15_000,
    mimeType: Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4',
  });
  expect(getViewProps().mode).toBe('picture');
});

it('resolves to null when stopped before the switch to video, and can take a photo', async () => {
  const { camera, onStart, outcome } = startRecording();

  await stopRecordingAfter(camera, 50);

  expect(await outcome).toBeNull();
  expect(nativeView.recordAsync).not.toHaveBeenCalled();
  expect(onStart).not.toHaveBeenCalled();
  expect(await camera.takePhoto()).toMatchObject({ uri: 'file:///a.jpg' });
});

it('retries until the video output exists, and calls onStart once', async () => {
  const notReadyError = new Error('Camera is not ready yet');
  nativeView.recordAsync.mockRejectedValueOnce(notReadyError).mockRejectedValueOnce(notReadyError);
  const { camera, onStart, outcome } = startRecording();

  await stopRecordingAfter(camera, 2000);

  expect(await outcome).toMatchObject({ uri: 'file:///video' });
  expect(onStart).toHaveBeenCalledTimes(1);
});

it('reports a recording that never starts as cameraFailed', async () => {
  nativeView.recordAsync.mockRejectedValue(new Error('Camera is not ready yet'));
  const { outcome } = startRecording();

  await advanceTime(10_000);

  expect(await outcome).toMatchObject({ code: 'cameraFailed' });
});

it('repeats a stop request that the camera ignored', async () => {
  nativeView.stopRecording.mockImplementationOnce(() => undefined);
  const { camera, outcome } = startRecording();

  await stopRecordingAfter(camera, 1000);

  expect(await outcome).toMatchObject({ uri: 'file:///video' });
  expect(nativeView.stopRecording).toHaveBeenCalledTimes(2);
});

it('resolves to null when stopped before the first frame', async () => {
  nativeView.recordAsync.mockImplementation(
    () =>
      new Promise((_resolve, reject) =>
        nativeView.stopRecording.mockImplementation(() => reject(new Error('No valid data'))),
      ),
  );
  const { camera, outcome } = startRecording();

  await stopRecordingAfter(camera, 500);

  expect(await outcome).toBeNull();
});

it('resolves to null when unmounted and the native recording never settles', async () => {
  nativeView.recordAsync.mockReturnValue(new Promise(() => undefined));
  const { outcome } = startRecording();
  await advanceTime(2000);

  screen.unmount();
  await advanceTime(10_000);

  expect(await outcome).toBeNull();
});

it('passes the text of a scanned QR code', () => {
  const onQrCode = jest.fn();
  renderCamera({ onQrCode });

  getViewProps().onBarcodeScanned?.({ data: 'pixdrobe://add/mia' } as never);

  expect(onQrCode).toHaveBeenCalledWith('pixdrobe://add/mia');
});
