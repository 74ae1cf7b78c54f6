import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { AppError } from '../../common/errors';
import type { Photo } from '../../types/media';
import { fitImageSize } from '../../utils/fitImageSize';
import { encodeImage } from './encodeImage';
import { waitForSettlement } from './timers';

const LOAD_TIMEOUT_MS = 5000;
/** iOS allows no tolerance around a time, and a recording's first frame can start after 0. */
const FRAME_TIMES_SECONDS = [0, 0.2, 1];
/** A dark grey PNG of 9 × 16 pixels, the shape of a recording. */
const BLANK_FRAME_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAkAAAAQCAIAAABLKsIUAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAE0lEQVQY02MwsXLDhRhG5Qa9HACUyGVBSVVj9AAAAABJRU5ErkJggg==';

/** On iOS a player generates no thumbnail until it has loaded its source. */
async function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  const loading = new Promise<void>((resolve) => {
    player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay' || status === 'error') resolve();
    });
    if (player.status === 'readyToPlay') resolve();
  });
  await waitForSettlement(loading, LOAD_TIMEOUT_MS);
}

async function findFirstFrame(player: VideoPlayer): Promise<VideoThumbnail | null> {
  for (const timeSeconds of FRAME_TIMES_SECONDS) {
    const [frame] = await player.generateThumbnailsAsync([timeSeconds]).catch(() => []);
    if (frame) return frame;
  }
  return null;
}

/** A video that plays but yields no frame gets a blank thumbnail, so that it can be saved. */
export async function createVideoThumbnail(videoUri: string, maxSizePx: number): Promise<Photo> {
  const player = createVideoPlayer(videoUri);
  try {
    await waitUntilLoaded(player);
    if (player.status === 'error') {
      throw new AppError('unsupportedMedia', 'videoUri could not be decoded');
    }
    const frame = await findFirstFrame(player);
    return await encodeImage(frame ?? BLANK_FRAME_URI, 'jpeg', (size) =>
      fitImageSize(size, maxSizePx),
    ).finally(() => frame?.release());
  } finally {
    player.release();
  }
}
