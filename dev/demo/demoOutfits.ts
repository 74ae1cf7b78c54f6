import type { Backdrop } from '../../common/scenes/backdrops';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../../common/sprite/defaultAvatar';
import type { Expression, Pose, SpriteConfig } from '../../common/sprite/schemas';
import { getDemoGarment } from './demoGarments';

export interface DemoOutfit {
  id: string;
  name: string;
  itemIds: string[];
  pose: Pose;
  expression: Expression;
  backdrop?: Backdrop;
  isFavorite?: boolean;
}

/** Newest first. */
export const DEMO_OUTFITS: DemoOutfit[] = [
  {
    id: 'gallery-day',
    name: 'Gallery day',
    itemIds: ['striped-tee', 'gold-pleated-skirt', 'black-loafers', 'tan-leather-bag', 'red-beret'],
    pose: 'peace',
    expression: 'wink',
    isFavorite: true,
  },
  {
    id: 'weekend-errands',
    name: 'Weekend errands',
    itemIds: ['lilac-hoodie', 'blue-jeans', 'white-trainers', 'canvas-tote'],
    pose: 'wave',
    expression: 'smile',
  },
  {
    id: 'gig-night',
    name: 'Gig night',
    itemIds: ['graphic-tee', 'cherry-bomber', 'black-wide-trousers', 'white-trainers'],
    pose: 'hips',
    expression: 'cool',
    isFavorite: true,
  },
  {
    id: 'sunday-brunch',
    name: 'Sunday brunch',
    itemIds: ['olive-tea-dress', 'brown-boots', 'tan-leather-bag'],
    pose: 'heart',
    expression: 'laugh',
    backdrop: 'townhouse',
  },
  {
    id: 'office-monday',
    name: 'Office Monday',
    itemIds: ['white-shirt', 'camel-coat', 'black-wide-trousers', 'black-loafers'],
    pose: 'stand',
    expression: 'sleepy',
  },
  {
    id: 'park-picnic',
    name: 'Park picnic',
    itemIds: ['yellow-tee', 'beige-shorts', 'white-trainers', 'blue-cap'],
    pose: 'cheer',
    expression: 'laugh',
    backdrop: 'green-park',
  },
  {
    id: 'autumn-library',
    name: 'Autumn library',
    itemIds: ['red-cable-knit', 'checked-skirt', 'brown-boots', 'canvas-tote'],
    pose: 'stand',
    expression: 'smile',
    isFavorite: true,
  },
  {
    id: 'dinner-date',
    name: 'Dinner date',
    itemIds: ['navy-dotted-dress', 'green-cardigan', 'black-loafers'],
    pose: 'wave',
    expression: 'surprised',
  },
];

/** Saved without generating. Newest first. */
export const DEMO_COMBINATIONS: Pick<DemoOutfit, 'id' | 'name' | 'itemIds'>[] = [
  {
    id: 'coffee-run',
    name: 'Coffee run',
    itemIds: ['cherry-bomber', 'striped-tee', 'blue-jeans', 'canvas-tote', 'white-trainers'],
  },
  {
    id: 'red-and-gold',
    name: 'Red and gold',
    itemIds: [
      'white-shirt',
      'red-cable-knit',
      'gold-pleated-skirt',
      'tan-leather-bag',
      'brown-boots',
    ],
  },
];

export function getDemoSpriteConfig({ itemIds, pose, expression }: DemoOutfit): SpriteConfig {
  return {
    avatarTraits: DEFAULT_AVATAR_TRAITS,
    bodyShape: DEFAULT_BODY_SHAPE,
    pose,
    expression,
    garments: itemIds
      .map(getDemoGarment)
      .map(({ category, appearance }) => ({ category, appearance })),
  };
}
