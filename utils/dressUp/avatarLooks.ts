import type { AiJobResultOf } from '../../common/aiJobs';
import type { AvatarTraits } from '../../common/sprite/schemas';
import {
  applyCorrections,
  listDifferingTraits,
  type TraitCorrections,
} from '../../common/traitCorrections';
import type { TouchUps } from '../../types/aiJobRecords';

export function listResultLooks({ looks, spriteConfig }: AiJobResultOf<'avatar'>): AvatarTraits[] {
  return looks ?? [spriteConfig.avatarTraits];
}

/**
 * Returns `touchUps` with `traits` as its selected look. A change of a trait that all of
 * `resultLooks` share, such as the skin tone, applies to the other looks too.
 */
export function touchUpLook(
  resultLooks: AvatarTraits[],
  { looks, lookIndex }: TouchUps,
  traits: AvatarTraits,
): TouchUps {
  const variedNames = resultLooks.flatMap((look) => listDifferingTraits(resultLooks[0], look));
  const names = listDifferingTraits(looks[lookIndex], traits).filter(
    (name) => !variedNames.includes(name),
  );
  return {
    lookIndex,
    looks: looks.map((look, index) =>
      index === lookIndex ? traits : applyCorrections(look, { names, traits }),
    ),
  };
}

/**
 * Returns what a Retry keeps: `earlierCorrections` and the touch-ups of every look. Where two looks
 * disagree, the selected one takes precedence.
 */
export function collectCorrections(
  resultLooks: AvatarTraits[],
  { looks, lookIndex }: TouchUps,
  earlierCorrections: TraitCorrections | undefined,
): TraitCorrections {
  const listChangedNames = (index: number): TraitCorrections['names'] =>
    listDifferingTraits(resultLooks[index], looks[index]);
  const names = new Set([...(earlierCorrections?.names ?? []), ...listChangedNames(lookIndex)]);
  let traits = looks[lookIndex];
  for (const [index, look] of looks.entries()) {
    const addedNames = listChangedNames(index).filter((name) => !names.has(name));
    traits = applyCorrections(traits, { names: addedNames, traits: look });
    for (const name of addedNames) names.add(name);
  }
  return { names: [...names], traits };
}
