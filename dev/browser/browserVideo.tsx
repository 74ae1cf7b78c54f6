import React, { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { AppError } from '../../common/errors';
import type { Video, VideoPlayerProps } from '../../services/Video';
import type { Photo } from '../../types/media';
import { fitImageSize } from '../../utils/fitImageSize';
import { fetchBlob } from './blobs';
import { encodePhoto } from './canvasImages';

const BrowserVideoPlayer: React.FC<VideoPlayerProps> = ({
  source,
  isPlaying,
  isMuted,
  onError,
  style,
}) => {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [blobUri, setBlobUri] = useState<string>();

  // A video element cannot send headers, so the source is fetched first.
  const fetchSource = useEffectEvent(() => fetchBlob(source.uri, source.headers));
  const handleFetchError = useEffectEvent(() => onError?.());
  const sourceKey = JSON.stringify(source);
  useEffect(() => {
    let isCurrent = true;
    fetchSource().then(
      (blob) => isCurrent && setBlobUri(URL.createObjectURL(blob)),
      () => isCurrent && handleFetchError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [sourceKey]);

  useEffect(() => {
    if (!blobUri) return;
    return () => URL.revokeObjectURL(blobUri);
  }, [blobUri]);

  useEffect(() => {
    // play() rejects when a pause or a new source interrupts it; decoding errors reach onError.
    if (isPlaying && blobUri) videoRef.current?.play().catch(() => undefined);
    else videoRef.current?.pause();
  }, [isPlaying, blobUri]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={blobUri}
        muted={isMuted}
        loop
        playsInline
        onError={() => onError?.()}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
      />
    </View>
  );
};

async function createThumbnail(videoUri: string, maxSizePx: number): Promise<Photo> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    // The first frame can still be blank at 'loadeddata'; it is drawable after a seek.
    video.onloadeddata = () => (video.currentTime = 0.001);
    video.onseeked = resolve;
    video.onerror = () => reject(new AppError('unsupportedMedia', 'videoUri could not be decoded'));
    video.preload = 'auto';
    video.src = videoUri;
  });
  const frameSize = { width: video.videoWidth, height: video.videoHeight };
  return encodePhoto(video, fitImageSize(frameSize, maxSizePx), 'jpeg');
}

export const browserVideo: Video = { Player: BrowserVideoPlayer, createThumbnail };
