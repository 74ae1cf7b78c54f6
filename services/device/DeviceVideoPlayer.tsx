import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import React, { useEffect } from 'react';
import type { VideoPlayerProps } from '../Video';

function applyPlaybackState(player: VideoPlayer, isPlaying: boolean, isMuted: boolean): void {
  player.muted = isMuted;
  if (isPlaying) player.play();
  else player.pause();
}

export const DeviceVideoPlayer: React.FC<VideoPlayerProps> = ({
  source,
  isPlaying,
  isMuted,
  onError,
  style,
}) => {
  const player = useVideoPlayer(source, (createdPlayer) => {
    createdPlayer.loop = true;
    // Other apps' audio is interrupted only while this player is audible.
    createdPlayer.audioMixingMode = 'auto';
  });

  useEffect(() => applyPlaybackState(player, isPlaying, isMuted), [player, isPlaying, isMuted]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError?.();
  });

  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView ignores rounded corners.
      surfaceType="textureView"
      style={style}
    />
  );
};
