import { render, screen } from '@testing-library/react-native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { DeviceVideoPlayer } from './DeviceVideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

const source = { uri: 'https://example.test/video', headers: { Authorization: 'Bearer token' } };

function renderPlayer(onError?: () => void) {
  const player = {
    muted: false,
    play: jest.fn(),
    pause: jest.fn(),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  jest.mocked(useVideoPlayer).mockReturnValue(player as never);
  render(<DeviceVideoPlayer source={source} isPlaying isMuted onError={onError} />);
  return player;
}

it('passes the source with its headers', () => {
  renderPlayer();

  expect(jest.mocked(useVideoPlayer).mock.lastCall?.[0]).toEqual(source);
});

it('shows the video uncropped', () => {
  renderPlayer();

  expect(screen.UNSAFE_getByType(VideoView).props.contentFit).toBe('contain');
});

it('follows isPlaying and isMuted', () => {
  const player = renderPlayer();
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(player.muted).toBe(true);

  screen.rerender(<DeviceVideoPlayer source={source} isPlaying={false} isMuted={false} />);

  expect(player.pause).toHaveBeenCalledTimes(1);
  expect(player.muted).toBe(false);
});

it('reports a playback error', () => {
  const onError = jest.fn();
  const [, emitStatusChange] = renderPlayer(onError).addListener.mock.lastCall;

  emitStatusChange({ status: 'error' });

  expect(onError).toHaveBeenCalledTimes(1);
});
