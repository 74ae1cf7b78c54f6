import { handleSchema } from '../../common/account';

const FRIEND_LINK_PATTERN = /^pixdrobe:\/\/add-friend\/([^/?#]+)\/?$/i;

export function createFriendLink(handle: string): string {
  return `pixdrobe://add-friend/${handle}`;
}

/** Returns the handle of a friend link, or null for any other text. */
export function parseFriendLink(text: string): string | null {
  return handleSchema.safeParse(FRIEND_LINK_PATTERN.exec(text.trim())?.[1]).data ?? null;
}
