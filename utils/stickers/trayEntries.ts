import type { Figure, SpriteConfig } from '../../common/sprite/schemas';
import type { IllustrationName } from '../../constants/illustrations';
import type { Outfit } from '../../types/records';
import { isGenerated } from '../outfitKinds';
import type { LabeledSticker } from './labelStickers';
import type { BuiltInArt } from './stickerArt';
import { AVATAR_PRESETS } from './stickerOptions';

export type TrayGroup = 'avatar' | 'cute' | 'words' | 'saved';

/** A tile of the Sticker Editor's tray. */
export type TrayEntry = { id: string; label: string; group: TrayGroup } & (
  | { kind: 'saved'; sticker: LabeledSticker }
  | { kind: 'avatar'; config: SpriteConfig }
  | { kind: 'builtIn'; art: BuiltInArt }
  | { kind: 'new' }
);

const CUTE_LABELS = {
  'sticker-heart': 'Heart',
  'sticker-hearts': 'Hearts',
  'sticker-sparkles': 'Sparkles',
  'sticker-star': 'Star',
  'sticker-cat': 'Cat',
  'sticker-bow': 'Bow',
  'sticker-flower': 'Flower',
  'sticker-cherries': 'Cherries',
  'sticker-crown': 'Crown',
  'sticker-rainbow': 'Rainbow',
} satisfies Partial<Record<IllustrationName, string>>;

function createBuiltInEntry(group: TrayGroup, label: string, art: BuiltInArt): TrayEntry {
  return { id: label, label, group, kind: 'builtIn', art };
}

/** The avatar in each expression, wearing the latest generated outfit or else its base clothes. */
export function listAvatarEntries(
  avatar: Pick<Figure, 'avatarTraits' | 'bodyShape'>,
  outfits: Outfit[],
): TrayEntry[] {
  const latestOutfit = outfits
    .filter(isGenerated)
    .sort((first, second) => second.createdAt - first.createdAt)
    .at(0);
  const garments = latestOutfit?.spriteConfig.garments ?? [];
  return AVATAR_PRESETS.map(({ id, name, pose }) => ({
    id,
    label: `Pixel me: ${name}`,
    group: 'avatar',
    kind: 'avatar',
    config: { ...avatar, pose, expression: id, garments },
  }));
}

/** `date` is what the date stamp shows. A text entry holds the sample on its tile. */
export function listBuiltInEntries(date: string): TrayEntry[] {
  return [
    createBuiltInEntry('words', 'Text', { kind: 'label', text: 'Aa' }),
    createBuiltInEntry('words', 'Date stamp', { kind: 'date', date }),
    createBuiltInEntry('words', 'OOTD', { kind: 'decoration', name: 'sticker-bubble-ootd' }),
    createBuiltInEntry('words', 'Cute!', { kind: 'decoration', name: 'sticker-bubble-cute' }),
    createBuiltInEntry('words', 'Speech bubble', { kind: 'bubble', text: '…' }),
    ...Object.entries(CUTE_LABELS).map(([name, label]) =>
      createBuiltInEntry('cute', label, { kind: 'decoration', name: name as IllustrationName }),
    ),
  ];
}

export function listSavedEntries(stickers: LabeledSticker[]): TrayEntry[] {
  return stickers.map((sticker) => {
    return { id: sticker.id, label: sticker.label, group: 'saved', kind: 'saved', sticker };
  });
}

export const NEW_STICKER_ENTRY: TrayEntry = {
  id: 'new',
  label: 'New',
  group: 'saved',
  kind: 'new',
};
