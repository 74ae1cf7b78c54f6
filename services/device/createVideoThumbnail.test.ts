import { createVideoPlayer } from 'expo-video';
import { createVideoThumbnail } from './createVideoThumbnail';
import { encodeImage } from './encodeImage';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('./encodeImage', () => ({
  encodeImage: jest.fn(async (_source, _format, getTargetSize) =>
    getTargetSize({ width: 720, height: 1280 }),
  ),
}));

/** Like the iOS player, generates no frame before its status is 'readyToPlay', nor before `firstFrameSeconds`. */
function mockPlayer(finalStatus: string, firstFrameSeconds = 0) {
  const frame = { release: jest.fn() };
  const player = {
    status: 'loading',
    addListener: (_eventName: string, listener: (event: object) => void) =>
      setImmediate(() => listener({ status: (player.status = finalStatus) })),
    generateThumbnailsAsync: async ([timeSeconds]: number[]) => {
      if (timeSeconds < firstFrameSeconds) throw new Error('Cannot Open');
      return player.status === 'readyToPlay' ? [frame] : [];
    },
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

it('uses a later frame when time 0 has none', async () => {
  const { frame } = mockPlayer('readyToPlay', 0.03);

  await createVideoThumbnail('file:///a.mov', 320);

  expect(jest.mocked(encodeImage).mock.lastCall?.[0]).toBe(frame);
});

it('uses a blank image when a playable video yields no frame', async () => {
  mockPlayer('readyToPlay', Infinity);

  await createVideoThumbnail('file:///a.mov', 320);

  expect(jest.mocked(encodeImage).mock.lastCall?.[0]).toMatch(/^data:image\/png;base64,/);
});

it('rejects a video that does not load', async () => {
  mockPlayer('error');

  await expect(createVideoThumbnail('file:///a.mov', 320)).rejects.toMatchObject({
    code: 'unsupportedMedia',
  });
});
