import type { Sticker } from '../../types/records';

const SOURCE_LABELS: Record<Sticker['sourceType'], string> = {
  avatar: 'Avatar',
  outfit: 'Outfit',
  item: 'Item',
  received: 'Received',
};

export interface LabeledSticker extends Sticker {
  /** The accessible name, such as "Outfit sticker 3". */
  label: string;
}

/** Numbers the stickers from the oldest, and returns them newest first. */
export function labelStickers(stickers: Sticker[]): LabeledSticker[] {
  return [...stickers]
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((sticker, index) => ({
      ...sticker,
      label: `${SOURCE_LABELS[sticker.sourceType]} sticker ${index + 1}`,
    }))
    .reverse();
}
