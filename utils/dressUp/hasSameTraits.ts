import { avatarTraitsSchema, type AvatarTraits } from '../../common/sprite/schemas';

const TRAIT_NAMES = avatarTraitsSchema.keyof().options;

export function hasSameTraits(first: AvatarTraits, second: AvatarTraits): boolean {
  return TRAIT_NAMES.every((name) => first[name] === second[name]);
}
