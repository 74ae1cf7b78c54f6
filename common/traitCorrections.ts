import { z } from 'zod';
import { avatarTraitsSchema, type AvatarTraits } from './sprite/schemas';

const traitNameSchema = avatarTraitsSchema.keyof();
export type TraitName = z.infer<typeof traitNameSchema>;

/** The traits that a user chose. A listed name that `traits` lacks is a trait that they removed. */
export const traitCorrectionsSchema = z.object({
  names: z.array(traitNameSchema).max(traitNameSchema.options.length),
  traits: avatarTraitsSchema,
});
export type TraitCorrections = z.infer<typeof traitCorrectionsSchema>;

/** An absent flag equals false. */
export function listDifferingTraits(first: AvatarTraits, second: AvatarTraits): TraitName[] {
  return traitNameSchema.options.filter(
    (name) => (first[name] ?? false) !== (second[name] ?? false),
  );
}

export function hasSameTraits(first: AvatarTraits, second: AvatarTraits): boolean {
  return listDifferingTraits(first, second).length === 0;
}

/** Returns `traits` with `changes`. An undefined value removes its key, since Firestore refuses it. */
export function changeTraits(traits: AvatarTraits, changes: Partial<AvatarTraits>): AvatarTraits {
  const entries = Object.entries({ ...traits, ...changes });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as AvatarTraits;
}

export function applyCorrections(look: AvatarTraits, corrections: TraitCorrections): AvatarTraits {
  const { names, traits } = corrections;
  return changeTraits(look, Object.fromEntries(names.map((name) => [name, traits[name]])));
}
