import { buildItem } from '../tests/support/app/builders';
import { createTestPhone } from '../tests/support/app/createTestPhone';
import { createItemStore } from './recordStores';

describe('a record store', () => {
  it('finds a saved record at the next launch', async () => {
    const phone = createTestPhone();
    await phone
      .startSession()
      .getStore(createItemStore)
      .saveRecord(buildItem({ name: 'Coat' }));

    const items = await phone.startSession().getStore(createItemStore).readRecords();

    expect(items.map((item) => item.name)).toEqual(['Coat']);
  });

  it('shows another account none of the records', async () => {
    const phone = createTestPhone({ items: [buildItem()] });

    const otherSession = phone.startSession({ uid: 'theo', email: 'theo@example.com' });

    expect(await otherSession.getStore(createItemStore).readRecords()).toEqual([]);
  });

  it('reads a file after the document directory has moved', async () => {
    const phone = createTestPhone();
    const session = phone.startSession();
    const item = buildItem();
    await session
      .getStore(createItemStore)
      .saveRecord(item, () => session.files.writeText(item.imagePath, 'pixels'));

    phone.disk.documentUri = 'file:///moved/';
    const laterSession = phone.startSession();
    const [storedItem] = await laterSession.getStore(createItemStore).readRecords();

    expect(await laterSession.files.readText(storedItem.imagePath)).toBe('pixels');
  });

  it('keeps both of two concurrent updates', async () => {
    const phone = createTestPhone({ items: [buildItem({ id: 'tee' })] });
    const itemStore = phone.startSession().getStore(createItemStore);

    await Promise.all([
      itemStore.updateRecord('tee', { name: 'Sunny tee' }),
      itemStore.updateRecord('tee', { notes: 'Cold wash' }),
    ]);

    expect(phone.listRecords('items')).toMatchObject([{ name: 'Sunny tee', notes: 'Cold wash' }]);
  });

  it('notifies once for an update of several records', async () => {
    const phone = createTestPhone({ items: [buildItem({ id: 'tee' }), buildItem({ id: 'hat' })] });
    const itemStore = phone.startSession().getStore(createItemStore);
    await itemStore.readRecords();
    const listener = jest.fn();
    itemStore.subscribe(listener);

    await itemStore.updateRecords(['tee', 'hat'], { isArchived: true });

    expect(listener).toHaveBeenCalledTimes(1);
    expect(phone.listRecords('items')).toMatchObject([{ isArchived: true }, { isArchived: true }]);
  });

  it('leaves an unreadable record in storage and counts it', async () => {
    const phone = createTestPhone({ items: [buildItem()] });
    phone.disk.values.set('pixdrobe/v1/mia/items/broken', '{"id":');
    const itemStore = phone.startSession().getStore(createItemStore);

    await itemStore.readRecords();

    expect(itemStore.getState()).toMatchObject({ status: 'ready', unreadableCount: 1 });
    expect(phone.disk.values.get('pixdrobe/v1/mia/items/broken')).toBe('{"id":');
  });

  it('reports a failed read as a failure, not as an empty list', async () => {
    const phone = createTestPhone({ items: [buildItem()] });
    phone.disk.isUnreadable = true;
    const itemStore = phone.startSession().getStore(createItemStore);

    await expect(itemStore.readRecords()).rejects.toMatchObject({ code: 'storageFailed' });
    expect(itemStore.getState().status).toBe('failed');
  });

  it('deletes the new files when the record cannot be written', async () => {
    const phone = createTestPhone();
    const session = phone.startSession();
    const item = buildItem();

    const saving = session.getStore(createItemStore).saveRecord(item, async () => {
      await session.files.writeText(item.imagePath, 'pixels');
      phone.disk.isFull = true;
    });

    await expect(saving).rejects.toMatchObject({ code: 'diskFull' });
    expect([...phone.disk.files.keys()]).toEqual([]);
  });

  it('keeps a file that another record still uses', async () => {
    const sourcePhotoPath = 'items/source.jpg';
    const phone = createTestPhone({
      items: [buildItem({ id: 'tee', sourcePhotoPath }), buildItem({ id: 'hat', sourcePhotoPath })],
    });

    await phone.startSession().getStore(createItemStore).deleteRecord('tee');

    expect([...phone.disk.files.keys()].sort()).toEqual([
      'users/mia/items/hat-thumbnail.png',
      'users/mia/items/hat.png',
      'users/mia/items/source.jpg',
    ]);
  });
});
