import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FilmSceneName } from '../../../common/film/filmPlace';
import { getCoverScale } from '../../../components/pixelScale';
import { RecyclingList } from '../../../components/RecyclingList';
import { SelectableTile } from '../../../components/SelectableTile';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { SCENE_LABELS } from '../../../constants/sceneLabels';
import type { Theme } from '../../../constants/theme';
import type { FilmScene } from '../../../utils/diary/filmPictures';
import { useThemedStyles } from '../../../utils/theme';
import { FilmSceneView, getSceneWidth } from './FilmSceneView';

const THUMBNAIL_WIDTH = 80;
/** Fits the longest label at the largest text size of a tile. */
const LARGE_TEXT_THUMBNAIL_WIDTH = 104;
const THUMBNAIL_HEIGHT = 56;

/** The scene's full width. It is drawn in whole device pixels, and then reduced to fit. */
const SceneThumbnail: React.FC<{ scene: FilmScene }> = ({ scene }) => {
  const styles = useThemedStyles(createStyles);
  const width = useIsTextLarge() ? LARGE_TEXT_THUMBNAIL_WIDTH : THUMBNAIL_WIDTH;
  const scale = getCoverScale(width, getSceneWidth(scene));
  return (
    <View style={[styles.thumbnail, { width }]}>
      <View style={{ transform: [{ scale: width / (scale * getSceneWidth(scene)) }] }}>
        <FilmSceneView scene={scene} scale={scale} />
      </View>
    </View>
  );
};

interface FilmScenePickerProps {
  scenes: FilmScene[];
  selectedName: FilmSceneName;
  onSelect: (name: FilmSceneName) => void;
}

export const FilmScenePicker: React.FC<FilmScenePickerProps> = ({
  scenes,
  selectedName,
  onSelect,
}) => {
  const styles = useThemedStyles(createStyles);
  const [initialIndex] = useState(() => scenes.findIndex(({ name }) => name === selectedName));

  return (
    <View role="radiogroup" aria-label="Scene" style={styles.row}>
      <RecyclingList
        horizontal
        data={scenes}
        extraData={selectedName}
        initialScrollIndex={initialIndex > 2 ? initialIndex - 1 : undefined}
        keyExtractor={({ name }) => name}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item: scene }) => (
          <View style={styles.cell}>
            <SelectableTile
              hasCheckMark
              isLabelVisible
              label={scene.name === 'own' ? 'Your scene' : SCENE_LABELS[scene.name]}
              isSelected={scene.name === selectedName}
              onPress={() => onSelect(scene.name)}
            >
              <SceneThumbnail scene={scene} />
            </SelectableTile>
          </View>
        )}
      />
    </View>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: { marginHorizontal: -spacing.lg },
    content: { paddingHorizontal: spacing.md },
    cell: { paddingHorizontal: spacing.xs },
    thumbnail: {
      height: THUMBNAIL_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      // Reducing leaves hairlines between the rectangles, which a dark fill would show.
      backgroundColor: colors.onFill,
    },
  });
