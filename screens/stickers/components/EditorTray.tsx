import React, { useState, type Dispatch } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { IconButton } from '../../../components/IconButton';
import { InlineMessage } from '../../../components/InlineMessage';
import { RecyclingList } from '../../../components/RecyclingList';
import { useIsWindowShort } from '../../../components/useIsWindowShort';
import type { Theme } from '../../../constants/theme';
import { useEditorTray } from '../../../hooks/stickers/useEditorTray';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFileUri } from '../../../hooks/useRecords';
import type { EditorAction, EditorState } from '../../../utils/stickers/editorState';
import { getAspectRatio, type BuiltInArt } from '../../../utils/stickers/stickerArt';
import type { TrayEntry, TrayGroup } from '../../../utils/stickers/trayEntries';
import { useThemedStyles } from '../../../utils/theme';
import { StickerTextSheet } from './StickerTextSheet';
import { TRAY_ROW_HEIGHT, TrayTile } from './TrayTile';

const COLUMN_COUNT = 5;
const GROUP_OPTIONS: { group: TrayGroup | null; label: string }[] = [
  { group: null, label: 'All' },
  { group: 'avatar', label: 'Pixel me' },
  { group: 'cute', label: 'Cute' },
  { group: 'words', label: 'Words' },
  { group: 'saved', label: 'Mine' },
];

interface EditorTrayProps {
  /** What the date stamp shows. */
  date: string;
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
}

/** Every sticker that can go on the photo, with the actions of the selected one. */
export const EditorTray: React.FC<EditorTrayProps> = ({ date, state, dispatch }) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const getFileUri = useFileUri();
  const { entries, savedState, addArt, addAvatar } = useEditorTray(date, dispatch);
  const [group, setGroup] = useState<TrayGroup | null>(null);
  const [textKind, setTextKind] = useState<'label' | 'bubble' | null>(null);
  // A partial last row shows that the tray scrolls.
  const visibleRowCount = useIsWindowShort() ? 1.4 : 2.5;
  const selectedId = state.placements.find(({ id }) => id === state.selectedId)?.id;

  const addBuiltInArt = (label: string, art: BuiltInArt): void =>
    addArt(label, art, getAspectRatio(art));

  const handleEntryPress = (entry: TrayEntry): void => {
    switch (entry.kind) {
      case 'new':
        return navigation.push('StickerMaker');
      case 'avatar':
        return addAvatar(entry.label, entry.config);
      case 'saved': {
        const { pngPath, aspectRatio } = entry.sticker;
        return addArt(entry.label, { kind: 'file', uri: getFileUri(pngPath) }, aspectRatio);
      }
      case 'builtIn':
        return 'text' in entry.art
          ? setTextKind(entry.art.kind)
          : addBuiltInArt(entry.label, entry.art);
    }
  };

  return (
    <View>
      <View style={styles.toolbar}>
        <ChipRow label="Sticker groups" parentPadding={0} style={styles.groups}>
          {GROUP_OPTIONS.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              isSelected={option.group === group}
              onPress={() => setGroup(option.group)}
            />
          ))}
        </ChipRow>
        {selectedId && (
          <View role="group" aria-label="Selected sticker" style={styles.actions}>
            <IconButton
              variant="tint"
              icon="swap-horizontal"
              label="Flip"
              onPress={() => dispatch({ type: 'flip', id: selectedId })}
            />
            <IconButton
              variant="tint"
              icon="layers-outline"
              label="Bring to front"
              onPress={() => dispatch({ type: 'bringToFront', id: selectedId })}
            />
          </View>
        )}
      </View>
      {savedState.status === 'failed' && (
        <InlineMessage
          message="We couldn’t open your stickers."
          action={{ label: 'Try again', onPress: savedState.retryLoad }}
        />
      )}
      <View style={[styles.grid, { height: visibleRowCount * TRAY_ROW_HEIGHT }]}>
        <RecyclingList
          key={group}
          data={entries.filter((entry) => group === null || entry.group === group)}
          numColumns={COLUMN_COUNT}
          keyExtractor={({ id }) => id}
          getItemType={({ kind }) => kind}
          renderItem={({ item }) => (
            <TrayTile entry={item} onPress={() => handleEntryPress(item)} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </View>
      {textKind && (
        <StickerTextSheet
          onSubmit={(text) => addBuiltInArt(text, { kind: textKind, text })}
          onClose={() => setTextKind(null)}
        />
      )}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: -spacing.lg,
      paddingVertical: spacing.xs,
    },
    groups: { flex: 1 },
    actions: {
      flexDirection: 'row',
      gap: spacing.xs,
      paddingLeft: spacing.xs,
      paddingRight: spacing.lg,
    },
    grid: { marginHorizontal: -3 },
  });
