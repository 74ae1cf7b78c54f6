import React from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { DelayedReveal } from '../../../components/DelayedReveal';
import { InlineMessage } from '../../../components/InlineMessage';
import { SegmentedControl, type SegmentOption } from '../../../components/SegmentedControl';
import { MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import type { ArtworkResult } from '../../../hooks/stickers/useStickerArtwork';
import type { StickerSource } from '../../../hooks/stickers/useStickerSource';
import type { SpriteFraming } from '../../../utils/stickers/stickerArtwork';
import { useTheme, useThemedStyles } from '../../../utils/theme';
import { ArtworkView } from './ArtworkView';
import { CheckeredPanel } from '../../../components/CheckeredPanel';
import { FittedArea } from '../../../components/FittedArea';

const FRAMING_OPTIONS: SegmentOption<SpriteFraming>[] = [
  { value: 'figure', label: 'Whole figure', icon: 'body-outline' },
  { value: 'face', label: 'Face', icon: 'happy-outline' },
];

interface MakerPreviewProps extends ArtworkResult {
  source: StickerSource;
  outlineColor: string;
}

export const MakerPreview: React.FC<MakerPreviewProps> = ({
  source,
  artwork,
  errorMessage,
  outlineColor,
}) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <CheckeredPanel style={styles.panel}>
      {artwork && (
        <FittedArea aspectRatio={artwork.image.width / artwork.image.height} style={styles.artwork}>
          {({ width }) => (
            <ArtworkView
              artwork={artwork}
              outlineColor={outlineColor}
              scale={width / artwork.image.width}
              label={`Sticker preview: ${source.selectedOption?.name}`}
            />
          )}
        </FittedArea>
      )}
      {errorMessage ? <InlineMessage message={errorMessage} /> : null}
      {!artwork && !errorMessage && (
        <DelayedReveal label="Making your sticker">
          <ActivityIndicator aria-hidden color={colors.onTile} />
        </DelayedReveal>
      )}
      <Badge label="Free" tone="success" style={styles.badge} />
      {source.sourceType === 'avatar' && (
        <SegmentedControl
          isIconOnly
          label="Show"
          options={FRAMING_OPTIONS}
          value={source.framing}
          onChange={source.setFraming}
          style={styles.framing}
        />
      )}
    </CheckeredPanel>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    panel: { flexGrow: 1, minHeight: 168, justifyContent: 'center', padding: spacing.md },
    artwork: { margin: '3%' },
    badge: { position: 'absolute', top: spacing.md, right: spacing.md },
    framing: {
      position: 'absolute',
      bottom: spacing.sm,
      right: spacing.sm,
      flexDirection: 'column',
      borderRadius: MIN_TOUCH_TARGET / 2,
    },
  });
