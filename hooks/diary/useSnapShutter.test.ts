import { act, renderHook } from '@testing-library/react-native';
import type { CameraView } from 'expo-camera';
import { createElement, type ReactNode } from 'react';
import type { CameraHandle } from '../../services/Camera';
import { CameraController } from '../../services/device/CameraController';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { ServicesContext } from '../useServices';
import { ToastContext } from '../useToast';
import { HOLD_DELAY_MS, useSnapShutter } from './useSnapShutter';

jest.mock('@react-navigation/native', () => ({ usePreventRemove: jest.fn() }));
/** The phone's camera adapter, on a stand-in for expo-camera's view. */
function createCamera() {
  let endRecording: (() => void) | undefined;
  const view = {
    takePictureAsync: async () => ({ uri: 'file:///photo.jpg', width: 3, height: 4 }),
    recordAsync: ({ maxDuration }: { maxDuration: number }) =>
      new Promise((resolve) => {
        endRecording = () => resolve({ uri: 'file:///video.mov' });
        setTimeout(endRecording, maxDuration * 1000);
      }),
    stopRecording: () => endRecording?.(),
  };
  const controller = new CameraController(() => undefined);
  controller.attachView(view as unknown as CameraView);
  return controller;
}

function renderShutter() {
  const { services } = createTestDevice();
  const camera = createCamera();
  const cameraRef: { current: CameraHandle | null } = { current: camera };
  const onCapture = jest.fn();
  const showToast = jest.fn();
  const wrapper = ({ children }: { children: ReactNode }) =>
    createElement(
      ServicesContext,
      { value: services },
      createElement(ToastContext, { value: showToast }, children),
    );
  const { result } = renderHook(() => useSnapShutter(cameraRef, onCapture), { wrapper });
  const listMediaTypes = () => onCapture.mock.calls.map(([capture]) => capture.mediaType);
  return { result, camera, cameraRef, onCapture, showToast, listMediaTypes };
}

function advanceClock(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function holdShutter({ result }: ReturnType<typeof renderShutter>, holdDurationMs: number) {
  act(() => result.current.startRecording());
  await advanceClock(holdDurationMs - HOLD_DELAY_MS);
  act(() => result.current.stopRecording());
  await advanceClock(10_000);
}

beforeEach(() => jest.useFakeTimers());

describe('useSnapShutter', () => {
  it.each([
    [400, 'photo'],
    [1000, 'photo'],
    [2000, 'video'],
    [20_000, 'video'],
  ])('turns a hold of %i ms into exactly one %s', async (holdDurationMs, mediaType) => {
    const shutter = renderShutter();

    await holdShutter(shutter, holdDurationMs);

    expect(shutter.listMediaTypes()).toEqual([mediaType]);
  });

  it('ends a hold of 20 s at 15 s', async () => {
    const shutter = renderShutter();

    await holdShutter(shutter, 20_000);

    expect(shutter.onCapture.mock.calls[0][0].durationMs).toBe(15_000);
  });

  it('ignores a second tap while a photo is being taken', async () => {
    const { result, listMediaTypes } = renderShutter();

    act(() => {
      result.current.takePhoto();
      result.current.takePhoto();
    });
    await advanceClock(0);

    expect(listMediaTypes()).toEqual(['photo']);
  });

  it.each([100, 3000])(
    'works again after the preview unmounts %i ms into a hold',
    async (delayMs) => {
      const { result, camera, cameraRef, listMediaTypes } = renderShutter();
      act(() => result.current.startRecording());
      await advanceClock(delayMs);
      camera.attachView(null);
      cameraRef.current = null;
      await advanceClock(6000);

      cameraRef.current = createCamera();
      act(() => result.current.takePhoto());
      await advanceClock(0);

      expect(listMediaTypes()).toEqual(['photo']);
      expect(result.current).toMatchObject({ isCapturing: false, isRecording: false });
    },
  );

  it('names a failed recording and unlocks', async () => {
    const shutter = renderShutter();
    shutter.camera.attachView({
      recordAsync: () => Promise.reject(new Error('No video output')),
    } as unknown as CameraView);

    await holdShutter(shutter, 20_000);

    expect(shutter.showToast).toHaveBeenCalledWith({
      message: 'The camera didn’t respond. Try again.',
      tone: 'error',
    });
    expect(shutter.result.current.isCapturing).toBe(false);
  });
});
