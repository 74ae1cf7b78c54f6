import { CameraView, type BarcodeSettings, type CameraMode } from 'expo-camera';
import React, { useImperativeHandle, useState } from 'react';
import type { CameraPreviewProps } from '../Camera';
import { CameraController } from './CameraController';

/** 15 s at this rate are 5.6 MB, plus about 0.3 MB of audio. */
const VIDEO_BITS_PER_SECOND = 3_000_000;
const QR_SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export const DeviceCameraPreview: React.FC<CameraPreviewProps> = ({
  ref,
  facing,
  isFlashOn = false,
  isMuted = true,
  onReady,
  onError,
  onQrCode,
  style,
}) => {
  const [mode, setMode] = useState<CameraMode>('picture');
  const [controller] = useState(() => new CameraController(setMode));
  useImperativeHandle(ref, () => controller, [controller]);

  const handleCameraReady = (): void => {
    controller.handleCameraReady();
    onReady?.();
  };
  const { attachView } = controller;
  const isVideoMode = mode === 'video';
  // Front cameras have no flash unit, so the display lights the photo.
  const flashMode = facing === 'front' ? 'screen' : 'on';

  return (
    <CameraView
      ref={attachView}
      mode={mode}
      facing={facing}
      flash={isFlashOn ? flashMode : 'off'}
      enableTorch={isFlashOn && isVideoMode}
      // iOS holds the microphone after a recording until the view is muted.
      mute={isMuted || !isVideoMode}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      barcodeScannerSettings={onQrCode && QR_SCANNER_SETTINGS}
      onBarcodeScanned={onQrCode && (({ data }) => onQrCode(data))}
      onCameraReady={handleCameraReady}
      onMountError={() => onError?.()}
      style={style}
    />
  );
};
