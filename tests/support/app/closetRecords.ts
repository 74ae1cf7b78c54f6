import { buildItem, buildOutfit } from './builders';

export const TEE = buildItem({ id: 'tee', name: 'Yellow tee' });

export const JEANS = buildItem({
  id: 'jeans',
  name: 'Old jeans',
  category: 'bottom',
  colour: 'Blue',
});

export const OUTFIT = buildOutfit({ name: 'Gallery day', itemIds: ['tee', 'jeans'] });
