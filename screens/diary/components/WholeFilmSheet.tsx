import React from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { SpriteConfig } from '../../../common/sprite/schemas';
import { Sheet } from '../../../components/Sheet';
import type { Theme } from '../../../constants/theme';
import type { FilmScene } from '../../../utils/diary/filmPictures';
import { useThemedStyles } from '../../../utils/theme';
import { FilmPicture } from './FilmPicture';
import { getSceneWidth } from './FilmSceneView';

/** Leaves room for the scale being rounded up. */
const WIDTH_FRACTION = 0.8;

interface WholeFilmSheetProps {
  isVisible: boolean;
  scene: FilmScene;
  spriteConfig: SpriteConfig;
  onClose: () => void;
}

/** Shows the film uncropped, so that the user sees everything that friends would. */
export const WholeFilmSheet: React.FC<WholeFilmSheetProps> = ({ isVisible, onClose, ...film }) => {
  const styles = useThemedStyles(createStyles);
  const scale = (WIDTH_FRACTION * useWindowDimensions().width) / getSceneWidth(film.scene);
  return (
    <Sheet hasTitleBar label="The whole film" isVisible={isVisible} onClose={onClose}>
      <FilmPicture {...film} scale={scale} style={styles.picture} />
    </Sheet>
  );
};

const createStyles = ({ radii }: Theme) =>
  StyleSheet.create({
    picture: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.card },
  });
