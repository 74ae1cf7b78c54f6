import type { Avatar } from '../types/records';

/** A restored backup can leave several avatars marked current; the newest of them counts. */
export function findCurrentAvatar(avatars: Avatar[]): Avatar | null {
  const currentAvatars = avatars.filter((avatar) => avatar.isCurrent);
  return currentAvatars.sort((first, second) => second.createdAt - first.createdAt)[0] ?? null;
}
