import type { RecordingOptions } from '../../services/Camera';
import type { RecordedVideo } from '../../types/media';
import { fitImageSize } from '../../utils/fitImageSize';
import { createBlobUri } from './blobs';
import { drawOnCanvas, loadImage } from './canvasImages';

const MODE_SWITCH_DELAY_MS = 300;
const FRAME_INTERVAL_MS = 100;
const MAX_FRAME_SIZE_PX = 640;
const ZOOM_PER_SECOND = 0.02;

/** Records a slow zoom into `imageUri` until `stopSignal` aborts or the maximum duration ends. */
export async function recordStillImage(
  imageUri: string,
  { maxDurationSeconds, onStart }: RecordingOptions,
  stopSignal: AbortSignal,
): Promise<RecordedVideo | null> {
  const [image] = await Promise.all([
    loadImage(imageUri),
    new Promise((resolve) => setTimeout(resolve, MODE_SWITCH_DELAY_MS)),
  ]);
  if (stopSignal.aborted) return null;

  const imageSize = fitImageSize(image, MAX_FRAME_SIZE_PX);
  // H.264 needs even dimensions.
  const width = imageSize.width + (imageSize.width % 2);
  const height = imageSize.height + (imageSize.height % 2);
  const context = drawOnCanvas(image, { width, height });
  const container = MediaRecorder.isTypeSupported('video/mp4') ? 'mp4' : 'webm';
  const mimeType = `video/${container}`;
  const recorder = new MediaRecorder(context.canvas.captureStream(), { mimeType });
  const parts: Blob[] = [];
  recorder.ondataavailable = ({ data }) => parts.push(data);

  const maxDurationMs = maxDurationSeconds * 1000;
  const startTimeMs = performance.now();
  let durationMs = 0;
  // The 'start' event follows the first encoded frame.
  let hasFrame = false;
  recorder.onstart = () => (hasFrame = true);
  const frameTimer = setInterval(() => {
    durationMs = Math.min(Math.round(performance.now() - startTimeMs), maxDurationMs);
    const margin = (ZOOM_PER_SECOND * durationMs) / 2000;
    const zoom = 1 + 2 * margin;
    context.drawImage(image, -width * margin, -height * margin, width * zoom, height * zoom);
    if (durationMs === maxDurationMs || (stopSignal.aborted && hasFrame)) recorder.stop();
  }, FRAME_INTERVAL_MS);

  await new Promise((resolve) => {
    recorder.onstop = resolve;
    recorder.start();
    onStart();
  });
  clearInterval(frameTimer);

  const blob = new Blob(parts, { type: mimeType });
  if (blob.size === 0) return null;
  return { uri: createBlobUri(blob, `video.${container}`), durationMs, mimeType };
}
