import dayjs from 'dayjs';
import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppImage, type AppImageProps } from '../../../components/AppImage';
import { ILLUSTRATIONS } from '../../../constants/illustrations';
import { THEMES } from '../../../constants/theme';
import type { ImageSize } from '../../../utils/fitImageSize';
import { layoutCaption, LINE_HEIGHT } from '../../../utils/stickers/layoutCaption';
import {
  getIllustrationName,
  LABEL_PADDING,
  type StickerArt,
} from '../../../utils/stickers/stickerArt';

/** The outline color of the designed stickers. */
const INK_COLOR = '#343A63';
const PAPER_COLOR = THEMES.light.colors.surface;

/** Fractions of the sticker's size. */
interface TextBox {
  top: number;
  width: number;
  height: number;
}

const MONTH_BOX: TextBox = { top: 0.19, width: 0.7, height: 0.22 };
const DAY_BOX: TextBox = { top: 0.42, width: 0.7, height: 0.48 };
const BUBBLE_BOX: TextBox = { top: 0.14, width: 0.78, height: 0.58 };

interface StickerArtViewProps extends Pick<AppImageProps, 'onError'> {
  art: StickerArt;
  /** In points. */
  size: ImageSize;
  /** Mirrors the text back inside a mirrored sticker, so that it stays readable. */
  isFlipped?: boolean;
  /** Called once everything is drawn. */
  onDisplay?: () => void;
}

/** Draws a sticker at `size`. Its text ignores the theme and the system's text size. */
export const StickerArtView: React.FC<StickerArtViewProps> = ({
  art,
  size,
  isFlipped = false,
  onDisplay,
  onError,
}) => {
  const renderText = (text: string, box: TextBox, color: string): React.ReactNode => {
    const { lines, width, height } = layoutCaption(text);
    const boxHeight = box.height * size.height;
    const fontSize = Math.min((box.width * size.width) / width, boxHeight / height);
    return (
      <View
        style={[
          styles.textBox,
          { top: box.top * size.height, height: boxHeight },
          isFlipped && styles.mirrored,
        ]}
      >
        <Text
          allowFontScaling={false}
          adjustsFontSizeToFit
          numberOfLines={lines.length}
          style={[styles.text, { color, fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
        >
          {lines.join('\n')}
        </Text>
      </View>
    );
  };

  if (art.kind === 'label') {
    const fontSize = size.height / (layoutCaption(art.text).height + 2 * LABEL_PADDING.vertical);
    const top = (LABEL_PADDING.vertical * fontSize) / size.height;
    return (
      <View
        aria-hidden
        onLayout={onDisplay}
        style={[styles.art, styles.label, size, { borderRadius: fontSize / 2 }]}
      >
        {renderText(art.text, { top, width: 1, height: 1 - 2 * top }, INK_COLOR)}
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.art, size]}>
      <AppImage
        testID="canvas-image"
        source={
          art.kind === 'file' ? { uri: art.uri } : ILLUSTRATIONS[getIllustrationName(art)].source
        }
        contentFit="fill"
        cachePolicy={onDisplay ? 'none' : 'memory'}
        loading="eager"
        onDisplay={onDisplay}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {art.kind === 'bubble' && renderText(art.text, BUBBLE_BOX, INK_COLOR)}
      {art.kind === 'date' && (
        <>
          {renderText(dayjs(art.date).format('MMM').toUpperCase(), MONTH_BOX, PAPER_COLOR)}
          {renderText(dayjs(art.date).format('D'), DAY_BOX, INK_COLOR)}
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  art: { pointerEvents: 'none' },
  label: { backgroundColor: PAPER_COLOR },
  textBox: { position: 'absolute', right: 0, left: 0, justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
  text: { fontWeight: '700', textAlign: 'center' },
});
