import React from 'react';
import { PixelRatio } from 'react-native';
import { HiddenCaptureView } from '../../../components/HiddenCaptureView';
import type { StickerCaptureRequest } from '../../../hooks/stickers/useStickerDraftActions';
import { ArtworkView } from './ArtworkView';

/** A photo sticker at the size of its file. */
export const StickerCapture: React.FC<StickerCaptureRequest> = ({
  content: { artwork, outlineColor },
  viewRef,
  onReady,
  onError,
}) => (
  <HiddenCaptureView viewRef={viewRef}>
    <ArtworkView
      artwork={artwork}
      outlineColor={outlineColor}
      scale={artwork.outputScale / PixelRatio.get()}
      onPhotoDisplay={onReady}
      onPhotoError={onError}
    />
  </HiddenCaptureView>
);
