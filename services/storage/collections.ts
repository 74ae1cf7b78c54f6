import {
  avatarSchema,
  itemSchema,
  outfitSchema,
  snapSchema,
  stickerSchema,
  type Avatar,
  type Item,
  type Outfit,
  type Snap,
  type Sticker,
} from '../../types/records';
import type { CollectionDefinition } from './RecordRepository';

export const ITEM_COLLECTION: CollectionDefinition<Item> = {
  name: 'items',
  schema: itemSchema,
  getFilePaths: (item) => [
    item.imagePath,
    item.thumbnailPath,
    item.sourcePhotoPath,
    item.uneditedImage?.imagePath ?? null,
  ],
};

export const OUTFIT_COLLECTION: CollectionDefinition<Outfit> = {
  name: 'outfits',
  schema: outfitSchema,
  getFilePaths: (outfit) => [outfit.renderPath, outfit.sourcePhotoPath],
};

export const AVATAR_COLLECTION: CollectionDefinition<Avatar> = {
  name: 'avatars',
  schema: avatarSchema,
  getFilePaths: (avatar) => [avatar.facePhotoPath],
};

export const SNAP_COLLECTION: CollectionDefinition<Snap> = {
  name: 'snaps',
  schema: snapSchema,
  getFilePaths: (snap) => [snap.mediaPath, snap.thumbnailPath],
  serverFields: ['visibility', 'remoteKey', 'likeCount'],
};

export const STICKER_COLLECTION: CollectionDefinition<Sticker> = {
  name: 'stickers',
  schema: stickerSchema,
  getFilePaths: (sticker) => [sticker.pngPath],
};
