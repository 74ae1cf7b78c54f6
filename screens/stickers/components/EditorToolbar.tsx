import React, { useMemo, type Dispatch } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { InlineMessage } from '../../../components/InlineMessage';
import { RecyclingList } from '../../../components/RecyclingList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useIsWindowShort } from '../../../components/useIsWindowShort';
import { MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import { useStickerList } from '../../../hooks/stickers/useStickerList';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFileUri } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import type { EditorAction, EditorState } from '../../../utils/stickers/editorState';
import type { LabeledSticker } from '../../../utils/stickers/labelStickers';
import { useThemedStyles } from '../../../utils/theme';
import { NewStickerTile, StickerTile } from './StickerTile';

interface EditorToolbarProps {
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
}

/** The user's stickers, under a title that gives way to the actions of the selected sticker. */
export const EditorToolbar: React.FC<EditorToolbarProps> = ({ state, dispatch }) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const getFileUri = useFileUri();
  const { status, records: stickers, reload } = useStickerList();
  const cells = useMemo(() => [null, ...stickers], [stickers]);
  const { fontScale } = useWindowDimensions();
  const height = useIsWindowShort() ? 60 : 84;
  const selectedId = state.placements.find(({ id }) => id === state.selectedId)?.id;
  // In large text the hint would wrap, and selecting a sticker would then resize the canvas.
  const hasHint = status === 'ready' && fontScale <= 1;
  const hint = stickers.length > 0 ? 'Tap one to add it' : 'Make your first one';

  const addSticker = ({ label, pngPath, aspectRatio }: LabeledSticker): void =>
    dispatch({
      type: 'add',
      sticker: { id: createId(), label, uri: getFileUri(pngPath), aspectRatio },
    });

  const renderCell = ({ item }: { item: LabeledSticker | null }): React.ReactElement =>
    item ? (
      <StickerTile
        sticker={item}
        label={`Add ${item.label}`}
        onPress={() => addSticker(item)}
        style={[styles.tile, { height }]}
      />
    ) : (
      <NewStickerTile
        label="New"
        onPress={() => navigation.push('StickerMaker')}
        style={[styles.tile, { height }]}
      />
    );

  if (status === 'failed') {
    return (
      <InlineMessage
        message="We couldn’t open your stickers."
        action={{ label: 'Try again', onPress: reload }}
      />
    );
  }
  return (
    <View>
      <View style={styles.titleRow}>
        {selectedId ? (
          <ChipRow label="Selected sticker">
            <Chip
              role="button"
              icon="swap-horizontal"
              label="Flip"
              onPress={() => dispatch({ type: 'flip', id: selectedId })}
            />
            <Chip
              role="button"
              icon="layers-outline"
              label="Bring to front"
              onPress={() => dispatch({ type: 'bringToFront', id: selectedId })}
            />
          </ChipRow>
        ) : (
          <SectionHeader
            variant="label"
            title="Your stickers"
            detail={hasHint ? hint : undefined}
          />
        )}
      </View>
      <View style={[styles.strip, { height }]}>
        <RecyclingList
          horizontal
          data={cells}
          keyExtractor={(sticker) => sticker?.id ?? 'new'}
          getItemType={(sticker) => (sticker ? 'sticker' : 'new')}
          renderItem={renderCell}
          maintainVisibleContentPosition={{ disabled: true }}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.stripContent}
        />
      </View>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    titleRow: { minHeight: MIN_TOUCH_TARGET + spacing.sm, justifyContent: 'center' },
    strip: { marginHorizontal: -spacing.lg },
    stripContent: { paddingHorizontal: spacing.lg - spacing.xs },
    tile: { width: 72, marginHorizontal: spacing.xs },
  });
