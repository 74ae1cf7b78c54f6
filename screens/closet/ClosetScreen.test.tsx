import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { getUserKeyPrefix } from '../../services/storage/RecordRepository';
import { buildItem } from '../../tests/support/app/builders';
import { JEANS, TEE } from '../../tests/support/app/closetRecords';
import { createTestDevice, TEST_USER } from '../../tests/support/app/createTestDevice';
import { buildDayOutfit } from '../../tests/support/app/plannerBuilders';
import { enterText, launchApp, pressControl, renderApp } from '../../tests/support/app/renderApp';
import type { Item } from '../../types/records';

it('shows a failed read as an error, and recovers on a retry', async () => {
  const device = createTestDevice({ items: [TEE] });
  device.disk.isUnreadable = true;
  await launchApp(device);
  await screen.findByText('We couldn’t open your closet');
  device.disk.isUnreadable = false;

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Yellow tee, Not worn yet' })).toBeOnTheScreen();
});

it('mentions an unreadable item', async () => {
  const device = createTestDevice({ items: [TEE] });
  device.disk.values.set(`${getUserKeyPrefix(TEST_USER.uid)}items/corrupt`, '{');

  await launchApp(device);

  expect(await screen.findByText('1 item can’t be read.')).toBeOnTheScreen();
});

it('opens the camera for the first item', async () => {
  await renderApp();

  await pressControl('Take a photo');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it('starts a cut-out job for a picked photo', async () => {
  const device = await renderApp();

  await pressControl('Pick from photos');

  await waitFor(() =>
    expect(device.listRecords('aiJobs')).toMatchObject([{ context: { kind: 'cutout' } }]),
  );
});

it('opens the Stickers segment', async () => {
  await renderApp();

  await pressControl('Stickers', 'radio');

  expect(await screen.findByText('No stickers yet')).toBeOnTheScreen();
});

it('filters by color', async () => {
  await renderApp({ items: [TEE, JEANS] });

  await pressControl('Filter');
  await pressControl('Blue', 'radio');
  await pressControl('Show 1 item');

  expect(await screen.findByText('Old jeans')).toBeOnTheScreen();
  expect(screen.queryByText('Yellow tee')).not.toBeOnTheScreen();
});

it('keeps the dense view across a restart', async () => {
  const device = createTestDevice({ items: [TEE] });
  const app = await launchApp(device);
  await pressControl('Show more at once');
  await screen.findByRole('button', { name: 'Show cards' });
  app.unmount();

  await launchApp(device);

  expect(await screen.findByRole('button', { name: 'Show cards' })).toBeOnTheScreen();
});

describe('editing a selection', () => {
  async function editBothItems(items: Item[]) {
    const device = await renderApp({ items });
    await pressControl('Organise');
    await pressControl('Select items');
    await pressControl('Select all');
    await pressControl('Edit');
    return device;
  }

  it('adds a tag and keeps each item’s own', async () => {
    const device = await editBothItems([{ ...TEE, tags: ['Sport'] }, JEANS]);

    await pressControl('Work', 'checkbox');

    await screen.findByRole('checkbox', { name: 'Work', checked: true });
    expect(device.listRecords('items').map(({ tags }) => tags)).toEqual([
      ['Sport', 'Work'],
      ['Work'],
    ]);
  });

  it('sets the price of each item', async () => {
    const device = await editBothItems([{ ...TEE, price: 5 }, JEANS]);
    await pressControl('Edit Price each');

    await enterText('Price each', '19,5');

    await screen.findByRole('button', { name: 'Edit Price each: £19.50' });
    expect(device.listRecords('items').map(({ price }) => price)).toEqual([19.5, 19.5]);
  });
});

it('clears a search without matches', async () => {
  await renderApp({ items: [TEE] });
  await pressControl('Search');
  await enterText('Search items', 'tuxedo');

  await pressControl('Clear filters');

  expect(await screen.findByText('Yellow tee')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('closes the search on the back button', async () => {
    await renderApp({ items: [TEE] });
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl('Search');
    await enterText('Search items', 'tee');
    const [[, handleBackPress]] = addBackListener.mock.calls;

    act(() => void handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByRole('heading', { name: 'Closet' })).toBeOnTheScreen();
  });
}

it('archives the selected items', async () => {
  await renderApp({ items: [TEE, JEANS, buildItem({ id: 'cap', name: 'Cap' })] });
  await userEvent.longPress(await screen.findByRole('button', { name: /^Yellow tee/ }));
  await pressControl(/^Old jeans/, 'checkbox');

  await pressControl('Archive');

  expect(await screen.findByRole('button', { name: '2 archived items' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'All 1' })).toBeOnTheScreen();
});

it('deletes every item that matches the filter', async () => {
  const device = await renderApp({ items: [TEE, JEANS] });
  await userEvent.longPress(await screen.findByRole('button', { name: /^Yellow tee/ }));
  await pressControl('Tops', 'radio');
  await pressControl('Select none');
  await pressControl('Select all');

  await pressControl('Delete');
  await pressControl('Delete item');

  await waitFor(() => expect(device.listRecords('items')).toEqual([JEANS]));
});

it('offers a restore while the closet is empty', async () => {
  await renderApp();

  await pressControl('New phone? Restore a backup');

  expect(await screen.findByRole('heading', { name: /Restore/ })).toBeOnTheScreen();
});

it('hides Getting started when it is closed', async () => {
  await renderApp();

  await pressControl('Hide Getting started');

  await waitFor(() => expect(screen.queryByText('Getting started')).not.toBeOnTheScreen());
});

it('suggests a backup when only a logged day is a month old', async () => {
  await renderApp({
    items: [{ ...TEE, createdAt: Date.now() }],
    dayOutfits: [buildDayOutfit('2026-01-05', { status: 'worn', itemIds: ['tee'], createdAt: 1 })],
  });

  expect(await screen.findByText('Time for a backup?')).toBeOnTheScreen();
});

it('postpones the backup reminder', async () => {
  await renderApp({ items: [{ ...TEE, createdAt: 1 }] });

  await pressControl('Next month');

  await waitFor(() => expect(screen.queryByText('Time for a backup?')).not.toBeOnTheScreen());
});
