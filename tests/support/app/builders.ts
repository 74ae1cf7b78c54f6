import { AI_CONSENT_VERSION, type Account } from '../../../common/account';
import type { AiJobResult, AiJobSnapshot } from '../../../common/aiJobs';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../../../common/sprite/defaultAvatar';
import type { Figure, SpriteConfig } from '../../../common/sprite/schemas';
import type { Avatar, GeneratedOutfit, Item, Outfit, Snap, Sticker } from '../../../types/records';

export const FIGURE: Figure = {
  avatarTraits: DEFAULT_AVATAR_TRAITS,
  bodyShape: DEFAULT_BODY_SHAPE,
  pose: 'stand',
  expression: 'smile',
};

export const SPRITE_CONFIG: SpriteConfig = { ...FIGURE, garments: [] };

export function encodeBase64(text: string): string {
  return Buffer.from(text).toString('base64');
}

/** An account with consent, no plan and 100 permanent tokens. */
export function buildAccount(fields: Partial<Account> = {}): Account {
  return {
    handle: 'mia',
    inviteCode: 'K7PX4M',
    createdAt: 0,
    aiConsentVersion: AI_CONSENT_VERSION,
    planTier: 'none',
    planRenewsAt: null,
    renewalTier: null,
    trialUsed: false,
    hasRedeemedInvite: false,
    planTokens: 0,
    permanentTokens: 100,
    ...fields,
  };
}

export function buildItem({ id = 'item-1', ...fields }: Partial<Item> = {}): Item {
  return {
    id,
    name: 'Yellow tee',
    category: 'top',
    colour: 'Yellow',
    notes: '',
    imagePath: `items/${id}.png`,
    thumbnailPath: `items/${id}-thumbnail.png`,
    sourcePhotoPath: null,
    appearance: { silhouette: 'tee', baseColor: '#f0c636' },
    isCutOut: true,
    price: null,
    isArchived: false,
    createdAt: 0,
    ...fields,
  };
}

export function buildOutfit({
  id = 'outfit-1',
  ...fields
}: Partial<GeneratedOutfit> = {}): GeneratedOutfit {
  return {
    id,
    name: 'Gallery day',
    itemIds: [],
    sourcePhotoPath: null,
    renderPath: `outfits/${id}.png`,
    spriteConfig: SPRITE_CONFIG,
    isFavorite: false,
    createdAt: 0,
    ...fields,
  };
}

export function buildAvatar({ id = 'avatar-1', ...fields }: Partial<Avatar> = {}): Avatar {
  return {
    id,
    traits: DEFAULT_AVATAR_TRAITS,
    bodyShape: DEFAULT_BODY_SHAPE,
    facePhotoPath: `avatars/${id}-face.jpg`,
    isCurrent: true,
    createdAt: 0,
    ...fields,
  };
}

export function buildCombination(overrides: Partial<Outfit> = {}): Outfit {
  return { ...buildOutfit(), renderPath: null, spriteConfig: null, ...overrides };
}

export function buildSnap({ id = 'snap-1', ...fields }: Partial<Snap> = {}): Snap {
  return {
    id,
    date: '2027-01-10',
    mode: 'normal',
    mediaType: 'photo',
    mediaPath: `snaps/${id}.jpg`,
    thumbnailPath: `snaps/${id}-thumbnail.jpg`,
    aspectRatio: 0.75,
    durationMs: null,
    outfitId: null,
    outfitName: null,
    itemIds: [],
    visibility: 'private',
    remoteKey: null,
    likeCount: 0,
    createdAt: 0,
    ...fields,
  };
}

export function buildSticker({ id = 'sticker-1', ...fields }: Partial<Sticker> = {}): Sticker {
  return {
    id,
    sourceType: 'avatar',
    sourceId: null,
    pngPath: `stickers/${id}.png`,
    aspectRatio: 1,
    createdAt: 0,
    ...fields,
  };
}

/** The server's reply for a job that produced `result`. */
export function buildResultSnapshot(result: AiJobResult): AiJobSnapshot {
  const status = result.kind === 'candidates' ? 'awaitingSelection' : 'done';
  return { status, errorCode: null, refundedTokens: 0, result };
}

export function buildFailureSnapshot(errorCode: AiJobSnapshot['errorCode']): AiJobSnapshot {
  return { status: 'failed', errorCode, refundedTokens: 10, result: null };
}
