import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIGURE_HEIGHT } from '../../../common/film/composeFilm';
import type { SpriteConfig } from '../../../common/sprite/schemas';
import { Badge } from '../../../components/Badge';
import { getImageAccessibilityProps } from '../../../components/imageAccessibility';
import { getCoverScale, snapToDevicePixels } from '../../../components/pixelScale';
import type { Theme } from '../../../constants/theme';
import { getFilmLayout, type FilmScene } from '../../../utils/diary/filmPictures';
import { FILM_ASPECT_RATIO } from '../../../utils/snapMedia';
import { useThemedStyles } from '../../../utils/theme';
import { FilmPicture } from './FilmPicture';
import { FilmSceneView, getSceneWidth } from './FilmSceneView';

/** With the row of buttons below it, this keeps the picture large on a short screen. */
const MIN_HEIGHT = 220;

interface FilmPreviewProps {
  scene: FilmScene;
  spriteConfig: SpriteConfig;
}

/** Fills the review's media area with the part of the film that holds the avatar. */
export const FilmPreview: React.FC<FilmPreviewProps> = ({ scene, spriteConfig }) => {
  const styles = useThemedStyles(createStyles);
  const [frame, setFrame] = useState({ width: MIN_HEIGHT, height: MIN_HEIGHT });
  const sceneWidth = getSceneWidth(scene);
  const layout = getFilmLayout(scene);
  const spriteScale = sceneWidth / layout.sceneWidth;
  const coverScale = Math.max(
    getCoverScale(frame.width, sceneWidth),
    getCoverScale(frame.height, sceneWidth / FILM_ASPECT_RATIO),
  );
  const scale = Math.min(
    coverScale,
    snapToDevicePixels(frame.height / FIGURE_HEIGHT / spriteScale),
  );
  // The ground below the avatar is cropped before its head is.
  const groundHeight = layout.sceneWidth / FILM_ASPECT_RATIO - layout.figureTop - FIGURE_HEIGHT;
  const remainingHeight = Math.max(frame.height - FIGURE_HEIGHT * spriteScale * scale, 0);
  const bottom = Math.min(Math.round(remainingHeight / 2 - groundHeight * spriteScale * scale), 0);

  return (
    <>
      <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        <View {...getImageAccessibilityProps('Your film')} style={styles.picture}>
          {scale < coverScale && (
            <View style={[styles.layer, styles.backdrop]}>
              <FilmSceneView scene={scene} scale={coverScale} />
            </View>
          )}
          <FilmPicture
            scene={scene}
            spriteConfig={spriteConfig}
            scale={scale}
            style={[styles.layer, { bottom }]}
          />
        </View>
        <Badge tone="ai" icon="sparkles" label="AI Film" style={styles.badge} />
      </View>
      <View style={styles.spacer} />
    </>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    frame: {
      ...StyleSheet.absoluteFill,
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.surfaceMuted,
    },
    picture: { ...StyleSheet.absoluteFill, alignItems: 'center' },
    layer: { position: 'absolute', bottom: 0 },
    backdrop: { opacity: 0.3 },
    badge: { position: 'absolute', top: spacing.md, right: spacing.md },
    spacer: { height: MIN_HEIGHT, pointerEvents: 'none' },
  });
