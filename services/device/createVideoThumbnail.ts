import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { AppError } from '../../common/errors';
import type { Photo } from '../../types/media';
import { fitImageSize } from '../../utils/fitImageSize';
import { encodeImage } from './encodeImage';
import { waitForSettlement } from './timers';

const LOAD_TIMEOUT_MS = 5000;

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

export async function createVideoThumbnail(videoUri: string, maxSizePx: number): Promise<Photo> {
  const player = createVideoPlayer(videoUri);
  try {
    await waitUntilLoaded(player);
    const [frame] = await player.generateThumbnailsAsync([0]).catch((error: unknown) => {
      throw new AppError('unsupportedMedia', 'videoUri could not be decoded', { cause: error });
    });
    if (!frame) throw new AppError('unsupportedMedia', 'videoUri has no frame at time 0');
    return await encodeImage(frame, 'jpeg', (size) => fitImageSize(size, maxSizePx)).finally(() =>
      frame.release(),
    );
  } finally {
    player.release();
  }
}
