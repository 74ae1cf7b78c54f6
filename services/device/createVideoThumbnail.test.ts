import { createVideoPlayer } from 'expo-video';
import { createVideoThumbnail } from './createVideoThumbnail';
import type { encodeImage } from './encodeImage';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('./encodeImage', () => ({
  encodeImage: async (...[, , getTargetSize]: Parameters<typeof encodeImage>) =>
    getTargetSize({ width: 720, height: 1280 }),
}));

/** Like the iOS player, generates no frame before its status is 'readyToPlay'. */
function mockPlayer(finalStatus: string) {
  const frame = { release: jest.fn() };
  const player = {
    status: 'loading',
    addListener: (_eventName: string, listener: (event: object) => void) =>
      setImmediate(() => listener({ status: (player.status = finalStatus) })),
    generateThumbnailsAsync: async () => (player.status === 'readyToPlay' ? [frame] : []),
    release: jest.fn(),
  };
  jest.mocked(createVideoPlayer).mockReturnValue(player as never);
  return { player, frame };
}

it('scales the first frame once the video has loaded', async () => {
  mockPlayer('readyToPlay');

  expect(await createVideoThumbnail('file:///a.mov', 320)).toEqual({ width: 180, height: 320 });
});

it('releases the player and the frame', async () => {
  const { player, frame } = mockPlayer('readyToPlay');

  await createVideoThumbnail('file:///a.mov', 320);

  expect(player.release).toHaveBeenCalled();
  expect(frame.release).toHaveBeenCalled();
});

it('rejects a video that does not load', async () => {
  mockPlayer('error');

  await expect(createVideoThumbnail('file:///a.mov', 320)).rejects.toMatchObject({
    code: 'unsupportedMedia',
  });
});
