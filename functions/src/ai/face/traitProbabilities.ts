import { greatest } from 'd3-array';

const NO_YES = ['no', 'yes'] as const;

/** In the output order of `face-traits.onnx`, which `face_labels.py` defines. */
const TRAIT_CLASSES = {
  hairLength: ['bald', 'receding', 'buzz', 'short', 'chin', 'shoulder', 'long', 'tied'],
  hairTexture: ['straight', 'wavy', 'curly', 'coily', 'braids'],
  hairFront: ['center', 'side', 'back', 'up', 'forward'],
  fringe: NO_YES,
  hairColor: ['black', 'darkBrown', 'lightBrown', 'red', 'blonde', 'grey', 'dyed'],
  facialHair: ['none', 'stubble', 'moustache', 'beard'],
  beard: ['goatee', 'short', 'full'],
  glasses: ['none', 'clear', 'sun'],
  frame: ['rimless', 'rectangular', 'round', 'thick'],
  headCovering: ['none', 'hat', 'headscarf'],
  scarf: ['draped', 'wrap'],
  grin: NO_YES,
  lipstick: NO_YES,
  wrinkles: NO_YES,
  earrings: NO_YES,
  skinTone: ['1', '2', '3', '4', '5'],
  isFace: NO_YES,
} as const;

type Trait = keyof typeof TRAIT_CLASSES;
export type TraitClass<Name extends Trait> = (typeof TRAIT_CLASSES)[Name][number];
export type TraitProbabilities = { [Name in Trait]: Record<TraitClass<Name>, number> };

export function parseTraitOutput(output: Float32Array): TraitProbabilities {
  let index = 0;
  const entries = Object.entries(TRAIT_CLASSES).map(([trait, classes]) => [
    trait,
    Object.fromEntries(classes.map((name) => [name, output[index++]])),
  ]);
  return Object.fromEntries(entries) as TraitProbabilities;
}

export function getMostProbableClass<Class extends string>(
  probabilities: Record<Class, number>,
): Class {
  const classes = Object.keys(probabilities) as Class[];
  return greatest(classes, (name) => probabilities[name]) ?? classes[0];
}
