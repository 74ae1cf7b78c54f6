import { buildItem, buildOutfit, buildSnap } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { deleteItems, setItemsArchived, updateItems } from './editItems';

function createDeviceWithOutfit() {
  return createTestDevice({
    items: [buildItem({ id: 'tee' }), buildItem({ id: 'jeans' }), buildItem({ id: 'cap' })],
    outfits: [buildOutfit({ itemIds: ['tee', 'jeans', 'cap'] })],
    snaps: [buildSnap({ itemIds: ['tee', 'jeans'] })],
  });
}

describe('updateItems', () => {
  it('restores the Pixel look when the category is changed back', async () => {
    const appearance = { silhouette: 'hoodie', baseColor: '#f0c636', hemLength: 'crop' } as const;
    const device = createTestDevice({ items: [buildItem({ id: 'tee', appearance })] });
    const session = device.startSession();

    await updateItems(session, ['tee'], { category: 'shoes' });
    await updateItems(session, ['tee'], { category: 'top' });

    expect(device.listRecords('items')[0].appearance).toEqual(appearance);
  });

  it('keeps both of two concurrent edits', async () => {
    const device = createTestDevice({ items: [buildItem({ id: 'tee' })] });
    const session = device.startSession();

    await Promise.all([
      updateItems(session, ['tee'], { name: 'Sun tee' }),
      updateItems(session, ['tee'], { price: 12 }),
    ]);

    expect(device.listRecords('items')).toMatchObject([{ name: 'Sun tee', price: 12 }]);
  });
});

describe('setItemsArchived', () => {
  it('leaves an archived item in its outfits', async () => {
    const device = createDeviceWithOutfit();

    await setItemsArchived(device.startSession(), ['tee'], true);

    expect(device.listRecords('items').map((item) => item.isArchived)).toEqual([
      true,
      false,
      false,
    ]);
    expect(device.listRecords('outfits')[0].itemIds).toEqual(['tee', 'jeans', 'cap']);
  });
});

describe('deleteItems', () => {
  it('removes the items from their outfits', async () => {
    const device = createDeviceWithOutfit();

    await deleteItems(device.startSession(), ['tee', 'cap']);

    expect(device.listRecords('items').map((item) => item.id)).toEqual(['jeans']);
    expect(device.listRecords('outfits')[0].itemIds).toEqual(['jeans']);
  });

  it('leaves the snaps unchanged', async () => {
    const device = createDeviceWithOutfit();

    await deleteItems(device.startSession(), ['tee']);

    expect(device.listRecords('snaps')).toEqual([buildSnap({ itemIds: ['tee', 'jeans'] })]);
  });

  it('keeps an item in its outfits when its deletion fails', async () => {
    const device = createDeviceWithOutfit();
    jest.spyOn(device.services.keyValueStore, 'deleteKeys').mockRejectedValue(new Error('Locked'));

    await expect(deleteItems(device.startSession(), ['tee'])).rejects.toThrow('Locked');

    expect(device.listRecords('outfits')[0].itemIds).toEqual(['tee', 'jeans', 'cap']);
  });

  it('removes the references that a full disk left when it is repeated', async () => {
    const device = createDeviceWithOutfit();
    device.disk.isFull = true;
    await deleteItems(device.startSession(), ['tee']);
    device.disk.isFull = false;

    await deleteItems(device.startSession(), ['tee']);

    expect(device.listRecords('outfits')[0].itemIds).toEqual(['jeans', 'cap']);
  });
});
