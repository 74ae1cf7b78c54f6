import { buildItem } from '../tests/support/app/builders';
import { createTestDevice } from '../tests/support/app/createTestDevice';
import { createItemStore } from './recordStores';

describe('a record store', () => {
  it('finds a saved record at the next launch', async () => {
    const device = createTestDevice();
    await device
      .startSession()
      .getStore(createItemStore)
      .saveRecord(buildItem({ name: 'Coat' }));

    const items = await device.startSession().getStore(createItemStore).readRecords();

    expect(items.map((item) => item.name)).toEqual(['Coat']);
  });

  it('shows another account none of the records', async () => {
    const device = createTestDevice({ items: [buildItem()] });

    const otherSession = device.startSession({ uid: 'theo', email: 'theo@example.com' });

    expect(await otherSession.getStore(createItemStore).readRecords()).toEqual([]);
  });

  it('reads a file after the document directory has moved', async () => {
    const device = createTestDevice();
    const session = device.startSession();
    const item = buildItem();
    await session
      .getStore(createItemStore)
      .saveRecord(item, () => session.files.writeText(item.imagePath, 'pixels'));

    device.disk.documentUri = 'file:///moved/';
    const laterSession = device.startSession();
    const [storedItem] = await laterSession.getStore(createItemStore).readRecords();

    expect(await laterSession.files.readText(storedItem.imagePath)).toBe('pixels');
  });

  it('keeps both of two concurrent updates', async () => {
    const device = createTestDevice({ items: [buildItem({ id: 'tee' })] });
    const itemStore = device.startSession().getStore(createItemStore);

    await Promise.all([
      itemStore.updateRecord('tee', { name: 'Sunny tee' }),
      itemStore.updateRecord('tee', { notes: 'Cold wash' }),
    ]);

    expect(device.listRecords('items')).toMatchObject([{ name: 'Sunny tee', notes: 'Cold wash' }]);
  });

  it('notifies once for an update of several records', async () => {
    const device = createTestDevice({
      items: [buildItem({ id: 'tee' }), buildItem({ id: 'hat' })],
    });
    const itemStore = device.startSession().getStore(createItemStore);
    await itemStore.readRecords();
    const listener = jest.fn();
    itemStore.subscribe(listener);

    await itemStore.updateRecords(['tee', 'hat'], { isArchived: true });

    expect(listener).toHaveBeenCalledTimes(1);
    expect(device.listRecords('items')).toMatchObject([{ isArchived: true }, { isArchived: true }]);
  });

  it('leaves an unreadable record in storage and counts it', async () => {
    const device = createTestDevice({ items: [buildItem()] });
    device.disk.values.set('pixdrobe/v1/mia/items/broken', '{"id":');
    const itemStore = device.startSession().getStore(createItemStore);

    await itemStore.readRecords();

    expect(itemStore.getState()).toMatchObject({ status: 'ready', unreadableCount: 1 });
    expect(device.disk.values.get('pixdrobe/v1/mia/items/broken')).toBe('{"id":');
  });

  it('reports a failed read as a failure, not as an empty list', async () => {
    const device = createTestDevice({ items: [buildItem()] });
    device.disk.isUnreadable = true;
    const itemStore = device.startSession().getStore(createItemStore);

    await expect(itemStore.readRecords()).rejects.toMatchObject({ code: 'storageFailed' });
    expect(itemStore.getState().status).toBe('failed');
  });

  it('deletes the new files when the record cannot be written', async () => {
    const device = createTestDevice();
    const session = device.startSession();
    const item = buildItem();

    const saving = session.getStore(createItemStore).saveRecord(item, async () => {
      await session.files.writeText(item.imagePath, 'pixels');
      device.disk.isFull = true;
    });

    await expect(saving).rejects.toMatchObject({ code: 'diskFull' });
    expect([...device.disk.files.keys()]).toEqual([]);
  });

  it('keeps a file that another record still uses', async () => {
    const sourcePhotoPath = 'items/source.jpg';
    const device = createTestDevice({
      items: [buildItem({ id: 'tee', sourcePhotoPath }), buildItem({ id: 'hat', sourcePhotoPath })],
    });

    await device.startSession().getStore(createItemStore).deleteRecord('tee');

    expect([...device.disk.files.keys()].sort()).toEqual([
      'users/mia/items/hat-thumbnail.png',
      'users/mia/items/hat.png',
      'users/mia/items/source.jpg',
    ]);
  });
});
