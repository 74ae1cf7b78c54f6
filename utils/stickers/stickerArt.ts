import { ILLUSTRATIONS, type IllustrationName } from '../../constants/illustrations';
import { layoutCaption } from './layoutCaption';

/** What a sticker on a photo shows. */
export type StickerArt =
  | { kind: 'file'; uri: string }
  | { kind: 'decoration'; name: IllustrationName }
  | { kind: 'date'; date: string }
  | { kind: 'bubble'; text: string }
  | { kind: 'label'; text: string };

/** The art that ships with the app, and so needs no file. */
export type BuiltInArt = Exclude<StickerArt, { kind: 'file' }>;

/** The space around a label's text, in em. */
export const LABEL_PADDING = { horizontal: 0.5, vertical: 0.3 };

/** Returns the picture behind the text of `art`. */
export function getIllustrationName(art: Exclude<BuiltInArt, { kind: 'label' }>): IllustrationName {
  if (art.kind === 'decoration') return art.name;
  return art.kind === 'date' ? 'sticker-date-stamp' : 'sticker-bubble-blank';
}

export function getAspectRatio(art: BuiltInArt): number {
  if (art.kind === 'label') {
    const { width, height } = layoutCaption(art.text);
    return (width + 2 * LABEL_PADDING.horizontal) / (height + 2 * LABEL_PADDING.vertical);
  }
  const { width, height } = ILLUSTRATIONS[getIllustrationName(art)];
  return width / height;
}
