import React, { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FilmSceneName } from '../../../common/film/filmPlace';
import { getCoverScale } from '../../../components/pixelScale';
import { RecyclingList } from '../../../components/RecyclingList';
import { SelectableTile } from '../../../components/SelectableTile';
import { SCENE_LABELS } from '../../../constants/sceneLabels';
import type { Theme } from '../../../constants/theme';
import type { FilmScene } from '../../../utils/diary/filmPictures';
import { useThemedStyles } from '../../../utils/theme';
import { FilmSceneView, getSceneWidth } from './FilmSceneView';

const THUMBNAIL_SIZE = { width: 80, height: 52 };

/** A scene is drawn after the urgent update, which shows the film itself. */
const SceneThumbnail: React.FC<{ scene: FilmScene }> = ({ scene }) => {
  const styles = useThemedStyles(createStyles);
  const drawnScene = useDeferredValue<FilmScene | null>(scene, null);
  return (
    <View style={styles.thumbnail}>
      {drawnScene && (
        <FilmSceneView
          scene={drawnScene}
          scale={getCoverScale(THUMBNAIL_SIZE.width, getSceneWidth(drawnScene))}
        />
      )}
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
              style={styles.tile}
            >
              <SceneThumbnail key={scene.name} scene={scene} />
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
    tile: { minWidth: THUMBNAIL_SIZE.width },
    thumbnail: {
      ...THUMBNAIL_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.surfaceMuted,
    },
  });
