import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceKeyValueStore as store } from './deviceKeyValueStore';

beforeEach(async () => {
  await AsyncStorage.clear();
  await store.writeValue('mia/1', 'one');
  await store.writeValue('theo/1', 'other');
});

it('lists only the keys with the prefix', async () => {
  expect(await store.listKeys('mia/')).toEqual(['mia/1']);
});

it('reads values in key order, with null for a deleted key', async () => {
  await store.deleteKeys(['theo/1']);

  expect(await store.readValues(['theo/1', 'mia/1'])).toEqual([null, 'one']);
});

it('reports a full database as diskFull', async () => {
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error('database or disk is full (code 13 SQLITE_FULL)'));

  await expect(store.writeValue('mia/2', 'two')).rejects.toMatchObject({ code: 'diskFull' });
});
