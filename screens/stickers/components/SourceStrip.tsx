import React from 'react';
import { StyleSheet, View } from 'react-native';
import { DelayedReveal } from '../../../components/DelayedReveal';
import { ItemTile } from '../../../components/ItemTile';
import { RecyclingList } from '../../../components/RecyclingList';
import { SelectableTile } from '../../../components/SelectableTile';
import { Skeleton } from '../../../components/Skeleton';
import { SpriteView } from '../../../components/SpriteView';
import type { Theme } from '../../../constants/theme';
import type { SourceOption, StickerSource } from '../../../hooks/stickers/useStickerSource';
import { useFileUri } from '../../../hooks/useRecords';
import { useThemedStyles } from '../../../utils/theme';

const TILE_WIDTH = 72;
const TILE_HEIGHT = 104;
const SKELETON_TILE_COUNT = 5;

interface SourceStripProps {
  source: StickerSource;
}

export const SourceStrip: React.FC<SourceStripProps> = ({ source }) => {
  const styles = useThemedStyles(createStyles);
  const getFileUri = useFileUri();

  const renderOption = ({ item: option }: { item: SourceOption }): React.ReactElement => (
    <SelectableTile
      label={option.name}
      isSelected={option === source.selectedOption}
      hasCheckMark={'item' in option}
      onPress={() => source.selectOption(option.id)}
      style={styles.tile}
    >
      {'item' in option ? (
        <ItemTile
          category={option.item.category}
          imageUri={getFileUri(option.item.thumbnailPath)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <SpriteView
          key={option.id}
          isDeferred
          config={
            option.framing === 'face'
              ? { ...option.spriteConfig, pose: 'stand' }
              : option.spriteConfig
          }
          crop={option.framing === 'face' ? 'head' : 'full'}
          scale={option.framing === 'face' ? 1.5 : 1}
        />
      )}
    </SelectableTile>
  );

  if (source.status === 'loading') {
    return (
      <View style={styles.strip}>
        <DelayedReveal style={[styles.content, styles.skeletons]}>
          {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
            <Skeleton key={index} style={styles.tile} />
          ))}
        </DelayedReveal>
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={`Choose ${source.sourceType}`} style={styles.strip}>
      <RecyclingList
        key={source.sourceType}
        horizontal
        data={source.options}
        keyExtractor={({ id }) => id}
        renderItem={renderOption}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    strip: { height: TILE_HEIGHT, marginHorizontal: -spacing.lg },
    content: { paddingHorizontal: spacing.lg - spacing.xs },
    skeletons: { flexDirection: 'row', overflow: 'hidden' },
    tile: { width: TILE_WIDTH, height: TILE_HEIGHT, marginHorizontal: spacing.xs },
  });
