import React, { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import type { RgbaImage } from '../../../common/rgbaImage';
import { convertToPixelPaths } from '../../../common/sprite/pixelPaths';
import { HiddenCaptureView } from '../../../components/HiddenCaptureView';
import { PixelPathsView } from '../../../components/PixelPathsView';
import type { CaptureRequest } from '../../../hooks/useHiddenCapture';
import { PICTURE_SCALE } from '../../../utils/dressUp/outfitExport';

export const OutfitPictureCapture: React.FC<CaptureRequest<RgbaImage>> = ({
  content: picture,
  viewRef,
  onReady,
}) => {
  const paths = useMemo(() => convertToPixelPaths(picture), [picture]);
  return (
    <HiddenCaptureView viewRef={viewRef} onLayout={onReady}>
      <PixelPathsView
        paths={paths}
        width={picture.width}
        height={picture.height}
        scale={PICTURE_SCALE / PixelRatio.get()}
      />
    </HiddenCaptureView>
  );
};
