import type React from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Photo } from '../types/media';

/** A local file, or a server URL with the headers that authorise it. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface VideoPlayerProps {
  source: MediaSource;
  isPlaying: boolean;
  isMuted: boolean;
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface Video {
  /** Loops, fits uncropped within its bounds and shows no controls. */
  Player: React.ComponentType<VideoPlayerProps>;
  /** Writes the video's first frame to a temporary JPEG. */
  createThumbnail(videoUri: string, maxSizePx: number): Promise<Photo>;
}
