import decodeQrCode from 'jsqr';
import { useEffect, useEffectEvent } from 'react';
import { fitImageSize } from '../../utils/fitImageSize';
import { drawOnCanvas, loadImage } from './canvasImages';

const SCAN_INTERVAL_MS = 100;
const MAX_SCAN_SIZE_PX = 1200;

async function readQrCode(imageUri: string): Promise<string | undefined> {
  const image = await loadImage(imageUri).catch(() => null);
  if (!image) return undefined;
  const { width, height } = fitImageSize(image, MAX_SCAN_SIZE_PX);
  const { data } = drawOnCanvas(image, { width, height }).getImageData(0, 0, width, height);
  return decodeQrCode(data, width, height)?.data;
}

/** Calls `onQrCode` repeatedly while the image at `imageUri` shows a QR code. */
export function useQrScanner(imageUri?: string, onQrCode?: (text: string) => void): void {
  const isScanning = onQrCode !== undefined;
  const handleQrCode = useEffectEvent((text: string) => onQrCode?.(text));

  useEffect(() => {
    if (!isScanning || !imageUri) return;
    let qrText: string | undefined;
    void readQrCode(imageUri).then((text) => (qrText = text));
    const timer = setInterval(() => qrText && handleQrCode(qrText), SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScanning, imageUri]);
}
