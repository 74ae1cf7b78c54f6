import { screen } from '@testing-library/react-native';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import { buildItem } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { DRESS_UP_ITEMS, openDressUp } from '../../tests/support/app/dressUpSteps';
import { enterText, launchApp, pressControl, renderApp } from '../../tests/support/app/renderApp';

it('leaves archived items out of a picker', async () => {
  await openDressUp();

  await pressControl('Top: empty');

  expect(await screen.findByRole('radio', { name: 'Yellow tee' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Old tee' })).toBeNull();
});

it('offers no Generate while the avatar cannot be read', async () => {
  const device = createTestDevice({ items: DRESS_UP_ITEMS });
  const { keyValueStore } = device.services;
  const { listKeys } = keyValueStore;
  keyValueStore.listKeys = (prefix) =>
    prefix.endsWith('/avatars/') ? Promise.reject(new Error('Unreadable')) : listKeys(prefix);
  await launchApp(device);

  await pressControl('Dress-Up', 'tab');

  expect(await screen.findByText('We couldn’t open your avatar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Generate, 10 tokens' })).toBeNull();
});

it('searches a picker with many items', async () => {
  const tees = Array.from({ length: 11 }, (_, index) => buildItem({ id: `tee-${index}` }));
  await openDressUp([...tees, buildItem({ id: 'knit', name: 'Café knit' })]);
  await pressControl('Top: empty');

  await enterText('Search your closet', 'cafe');

  expect(await screen.findByRole('radio', { name: 'Café knit' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio', { name: 'Yellow tee' })).toEqual([]);
});

it('starts with the item of "Dress up with this" in its slot', async () => {
  await renderApp({ items: [buildItem({ name: 'Cherry bomber', category: 'outer' })] });
  await pressControl(/^Cherry bomber/);

  await pressControl('Dress up with this');

  expect(await screen.findByRole('button', { name: /^Outer: Cherry bomber/ })).toBeOnTheScreen();
});

it('keeps the item of "Dress up with this" through a shuffle', async () => {
  await renderApp({ items: [...DRESS_UP_ITEMS, buildItem({ id: 'knit', name: 'Red knit' })] });
  await pressControl(/^Red knit/);

  await pressControl('Dress up with this');
  await pressControl('Shuffle');

  expect(screen.getByRole('checkbox', { name: 'Lock Red knit' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Bottom: Blue jeans' })).toBeOnTheScreen();
});

it('starts no job while every slot is empty', async () => {
  const { services } = await openDressUp();

  await pressControl('Generate, 10 tokens');

  expect(await screen.findByText(/pick at least one piece/)).toBeOnTheScreen();
  expect(services.functions.listRequests(startAiJobCallable)).toEqual([]);
});
