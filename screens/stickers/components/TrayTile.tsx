import React from 'react';
import { StyleSheet } from 'react-native';
import { PressableScale } from '../../../components/PressableScale';
import { SpriteView } from '../../../components/SpriteView';
import type { Theme } from '../../../constants/theme';
import { getAspectRatio } from '../../../utils/stickers/stickerArt';
import type { TrayEntry } from '../../../utils/stickers/trayEntries';
import { useThemedStyles } from '../../../utils/theme';
import { StickerArtView } from './StickerArtView';
import { NewStickerTile, StickerTile } from './StickerTile';

const TILE_HEIGHT = 58;
const TILE_MARGIN = 3;
export const TRAY_ROW_HEIGHT = TILE_HEIGHT + 2 * TILE_MARGIN;
const ART_SIZE = 46;

interface TrayTileProps {
  entry: TrayEntry;
  onPress: () => void;
}

export const TrayTile: React.FC<TrayTileProps> = ({ entry, onPress }) => {
  const styles = useThemedStyles(createStyles);
  const label = `Add ${entry.label}`;

  if (entry.kind === 'new')
    return <NewStickerTile label={entry.label} onPress={onPress} style={styles.cell} />;
  if (entry.kind === 'saved') {
    return (
      <StickerTile sticker={entry.sticker} label={label} onPress={onPress} style={styles.cell} />
    );
  }
  const aspectRatio = entry.kind === 'builtIn' ? getAspectRatio(entry.art) : 1;
  const width = ART_SIZE * Math.min(1, aspectRatio);
  return (
    <PressableScale aria-label={label} onPress={onPress} style={[styles.cell, styles.tile]}>
      {entry.kind === 'avatar' ? (
        <SpriteView isDeferred config={entry.config} crop="bust" scale={1} style={styles.bust} />
      ) : (
        <StickerArtView art={entry.art} size={{ width, height: width / aspectRatio }} />
      )}
    </PressableScale>
  );
};

const createStyles = ({ colors, colorScheme, radii }: Theme) =>
  StyleSheet.create({
    cell: { height: TILE_HEIGHT, margin: TILE_MARGIN },
    // A sprite's dark outline needs a lighter fill than the dark theme's surface.
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.tile,
      backgroundColor: colorScheme === 'dark' ? colors.border : colors.surfaceMuted,
    },
    bust: { position: 'absolute', top: 2 },
  });
