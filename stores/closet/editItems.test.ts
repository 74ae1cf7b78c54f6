import { buildItem, buildOutfit, buildSnap } from '../../tests/support/app/builders';
import { createTestPhone } from '../../tests/support/app/createTestPhone';
import { deleteItems, setItemsArchived, updateItem } from './editItems';

function createPhoneWithOutfit() {
  return createTestPhone({
    items: [buildItem({ id: 'tee' }), buildItem({ id: 'jeans' }), buildItem({ id: 'cap' })],
    outfits: [buildOutfit({ itemIds: ['tee', 'jeans', 'cap'] })],
    snaps: [buildSnap({ itemIds: ['tee', 'jeans'] })],
  });
}

describe('updateItem', () => {
  it('adapts the appearance to a new category', async () => {
    const phone = createTestPhone({ items: [buildItem({ id: 'tee' })] });

    await updateItem(phone.startSession(), 'tee', { category: 'shoes' });

    expect(phone.listRecords('items')[0].appearance).toEqual({
      silhouette: 'sneaker',
      baseColor: '#f0c636',
    });
  });

  it('keeps both of two concurrent edits', async () => {
    const phone = createTestPhone({ items: [buildItem({ id: 'tee' })] });
    const session = phone.startSession();

    await Promise.all([
      updateItem(session, 'tee', { name: 'Sun tee' }),
      updateItem(session, 'tee', { price: 12 }),
    ]);

    expect(phone.listRecords('items')).toMatchObject([{ name: 'Sun tee', price: 12 }]);
  });
});

describe('setItemsArchived', () => {
  it('leaves an archived item in its outfits', async () => {
    const phone = createPhoneWithOutfit();

    await setItemsArchived(phone.startSession(), ['tee'], true);

    expect(phone.listRecords('items').map((item) => item.isArchived)).toEqual([true, false, false]);
    expect(phone.listRecords('outfits')[0].itemIds).toEqual(['tee', 'jeans', 'cap']);
  });
});

describe('deleteItems', () => {
  it('removes the items from their outfits', async () => {
    const phone = createPhoneWithOutfit();

    await deleteItems(phone.startSession(), ['tee', 'cap']);

    expect(phone.listRecords('items').map((item) => item.id)).toEqual(['jeans']);
    expect(phone.listRecords('outfits')[0].itemIds).toEqual(['jeans']);
  });

  it('leaves the snaps unchanged', async () => {
    const phone = createPhoneWithOutfit();

    await deleteItems(phone.startSession(), ['tee']);

    expect(phone.listRecords('snaps')).toEqual([buildSnap({ itemIds: ['tee', 'jeans'] })]);
  });

  it('keeps an item in its outfits when its deletion fails', async () => {
    const phone = createPhoneWithOutfit();
    jest.spyOn(phone.services.keyValueStore, 'deleteKeys').mockRejectedValue(new Error('Locked'));

    await expect(deleteItems(phone.startSession(), ['tee'])).rejects.toThrow('Locked');

    expect(phone.listRecords('outfits')[0].itemIds).toEqual(['tee', 'jeans', 'cap']);
  });

  it('completes an interrupted deletion when it is repeated', async () => {
    const phone = createPhoneWithOutfit();
    phone.disk.isFull = true;
    await expect(deleteItems(phone.startSession(), ['tee'])).rejects.toThrow('full');
    phone.disk.isFull = false;

    await deleteItems(phone.startSession(), ['tee']);

    expect(phone.listRecords('outfits')[0].itemIds).toEqual(['jeans', 'cap']);
  });
});
