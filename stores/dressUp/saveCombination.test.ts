import { buildCombination, buildItem, buildOutfit } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { createOutfitStore } from '../recordStores';
import { findOutfitOfItems, saveCombination } from './saveCombination';

const items = [buildItem({ id: 'tee', name: 'Red tee' }), buildItem({ id: 'cap' })];

describe('saveCombination', () => {
  it('stores the existing items under a suggested name, without a picture', async () => {
    const device = createTestDevice({ items });

    await saveCombination(device.startSession(), ['tee', 'deleted']);

    expect(await device.startSession().getStore(createOutfitStore).readRecords()).toMatchObject([
      { name: 'Red tee look', itemIds: ['tee'], renderPath: null, spriteConfig: null },
    ]);
  });
});

describe('findOutfitOfItems', () => {
  it('prefers the generated outfit of the same items in any order', async () => {
    const outfits = [
      buildOutfit({ id: 'subset', itemIds: ['tee'] }),
      buildCombination({ id: 'combination', itemIds: ['cap', 'tee'] }),
      buildOutfit({ id: 'generated', itemIds: ['tee', 'cap'] }),
    ];
    const session = createTestDevice({ items, outfits }).startSession();

    expect((await findOutfitOfItems(session, ['cap', 'tee']))?.id).toBe('generated');
  });
});
