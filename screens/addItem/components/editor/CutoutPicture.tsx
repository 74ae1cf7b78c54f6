import React, { type RefObject } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { EditorScene } from '../../../../hooks/addItem/useEditorScene';
import { rotateSize } from '../../../../utils/addItem/editor/cutoutGeometry';
import type { CutoutEdit } from '../../../../utils/addItem/editor/editHistory';
import { CutoutLayers, SourcePhotoLayer } from './CutoutLayers';

interface CutoutPictureProps {
  scene: EditorScene;
  edit: CutoutEdit;
  /** The width on the screen. */
  width: number;
  /** Shows faintly what Restore can bring back. It is not part of the view at `pictureRef`. */
  isSourceVisible: boolean;
  pictureRef: RefObject<View | null>;
}

/**
 * It is laid out at one device pixel per image pixel and then scaled to `width`, so that it stays
 * sharp when zoomed and a capture of `pictureRef` has the image's resolution.
 */
export const CutoutPicture = React.memo(function CutoutPicture({
  scene,
  edit,
  width,
  isSourceVisible,
  pictureRef,
}: CutoutPictureProps) {
  const { sizePx } = scene.area;
  const size = { width: sizePx.width / PixelRatio.get(), height: sizePx.height / PixelRatio.get() };
  // Svg truncates its size to whole points, which would cut up to three pixels off two edges.
  const svgSize = { width: Math.ceil(size.width), height: Math.ceil(size.height) };
  const turnedSize = rotateSize(size, edit.rotationDegrees);
  const layerStyle = [
    styles.layer,
    size,
    { transform: [{ rotate: `${edit.rotationDegrees}deg` }] },
  ];
  return (
    <View style={[styles.center, turnedSize, { transform: [{ scale: width / turnedSize.width }] }]}>
      {isSourceVisible && (
        <View style={[layerStyle, styles.faint]}>
          <Svg {...svgSize}>
            <SourcePhotoLayer scene={scene} size={size} />
          </Svg>
        </View>
      )}
      <View ref={pictureRef} collapsable={false} style={[styles.center, turnedSize]}>
        <View style={layerStyle}>
          <Svg {...svgSize} testID="cutout-picture">
            <CutoutLayers scene={scene} edit={edit} size={size} />
          </Svg>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  faint: { opacity: 0.35 },
});
