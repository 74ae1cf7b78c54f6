import React, { useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { ExportRequest } from '../../../hooks/stickers/useStickerExport';
import { getPlacementSize, getViewTransform } from '../../../utils/stickers/placementGeometry';
import { CanvasPhoto } from './CanvasPhoto';
import { StickerArtView } from './StickerArtView';

/**
 * The picture that is exported, without handles. It covers one device pixel per photo pixel,
 * because Android captures a view at the screen's density. Mount it behind an opaque screen.
 */
export const ExportView: React.FC<ExportRequest> = ({
  content: { photo, placements },
  viewRef,
  onReady,
  onError,
}) => {
  const displayedIds = useRef(new Set<string>());
  const handleImageDisplay = (imageId: string): void => {
    displayedIds.current.add(imageId);
    if (displayedIds.current.size > placements.length) onReady();
  };
  const canvas = { width: photo.width / PixelRatio.get(), height: photo.height / PixelRatio.get() };
  return (
    <View aria-hidden style={styles.container}>
      <View ref={viewRef} testID="export-view" collapsable={false} style={[styles.canvas, canvas]}>
        <CanvasPhoto
          uri={photo.uri}
          onDisplay={() => handleImageDisplay('photo')}
          onError={onError}
        />
        {placements.map((placement) => {
          const size = getPlacementSize(placement, canvas);
          const transform = getViewTransform(placement, size, canvas);
          return (
            <View key={placement.id} style={[styles.sticker, size, { transform }]}>
              <StickerArtView
                art={placement.art}
                size={size}
                isFlipped={placement.isFlipped}
                onDisplay={() => handleImageDisplay(placement.id)}
                onError={onError}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  canvas: { overflow: 'hidden' },
  sticker: { position: 'absolute', top: 0, left: 0 },
});
